import {StyleSheet, View} from 'react-native';
import AppText from './AppText.js';
import LanguageTag from './LanguageTag.js';

/** Shows gloss ({text, lang}), with a language tag unless it is in lang. */
const GlossText = ({
  gloss,
  lang,
  variant = 'secondary',
  color = 'secondaryText',
  isCentered = false,
}) => (
  <View style={[styles.row, isCentered && styles.centeredRow]}>
    {gloss.lang !== lang && <LanguageTag lang={gloss.lang} />}
    <AppText
      accessibilityLanguage={gloss.lang}
      variant={variant}
      color={color}
      style={[styles.text, isCentered && styles.centeredText]}>
      {gloss.text}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  row: {maxWidth: '100%', flexDirection: 'row', alignItems: 'baseline', gap: 6},
  centeredRow: {justifyContent: 'center'},
  text: {flexShrink: 1, minWidth: 0},
  centeredText: {textAlign: 'center'},
});

export default GlossText;
