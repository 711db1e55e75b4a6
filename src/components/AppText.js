import {Text} from 'react-native';
import {
  ESTONIAN_TEXT_STYLES,
  MAX_SCALED_FONT_SIZE,
  TEXT_STYLES,
  useColors,
} from '../theme/index.js';

/**
 * Text in a variant of TEXT_STYLES and a named theme color. The Estonian
 * variants also tell screen readers to pronounce the text as Estonian.
 */
const AppText = ({variant = 'body', color = 'text', style, ...props}) => {
  const colors = useColors();
  const textStyle = TEXT_STYLES[variant];

  return (
    <Text
      accessibilityLanguage={variant in ESTONIAN_TEXT_STYLES ? 'et' : undefined}
      maxFontSizeMultiplier={MAX_SCALED_FONT_SIZE / textStyle.fontSize}
      style={[textStyle, {color: colors[color]}, style]}
      {...props}
    />
  );
};

export default AppText;
