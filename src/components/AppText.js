import {StyleSheet, Text, useWindowDimensions} from 'react-native';
import {
  ESTONIAN_TEXT_STYLES,
  MAX_SCALED_FONT_SIZE,
  TEXT_STYLES,
  useColors,
} from '../theme/index.js';

/**
 * Text in a variant of TEXT_STYLES and a named theme color. The Estonian
 * variants also tell VoiceOver to pronounce the text as Estonian.
 */
const AppText = ({
  variant = 'body',
  color = 'text',
  maxFontSizeMultiplier,
  style,
  ...props
}) => {
  const colors = useColors();
  const {fontScale} = useWindowDimensions();
  const textStyle = StyleSheet.flatten([
    TEXT_STYLES[variant],
    {color: colors[color]},
    style,
  ]);
  const {fontSize, lineHeight} = textStyle;
  // Android applies Text's own maxFontSizeMultiplier to fontSize but not to lineHeight.
  const maxScale = maxFontSizeMultiplier ?? MAX_SCALED_FONT_SIZE / fontSize;
  const isCapped = fontScale > maxScale;
  const cappedSize = {
    fontSize: fontSize * maxScale,
    lineHeight: lineHeight * maxScale,
  };

  return (
    <Text
      accessibilityLanguage={variant in ESTONIAN_TEXT_STYLES ? 'et' : undefined}
      allowFontScaling={!isCapped}
      style={[textStyle, isCapped && cappedSize]}
      {...props}
    />
  );
};

export default AppText;
