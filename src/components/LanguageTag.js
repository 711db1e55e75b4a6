import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useColors} from '../theme/index.js';
import AppText from './AppText.js';

/** Marks text that is in lang instead of the translation language. */
const LanguageTag = ({lang, style}) => {
  const {t} = useTranslation();
  const colors = useColors();

  return (
    <View style={[styles.tag, {backgroundColor: colors.divider}, style]}>
      <AppText
        aria-label={t(`languages.${lang}`)}
        variant="captionStrong"
        color="secondaryText"
        style={styles.code}>
        {lang.toUpperCase()}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  tag: {paddingHorizontal: 5, borderRadius: 6},
  code: {fontSize: 11},
});

export default LanguageTag;
