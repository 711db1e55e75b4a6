import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText, LanguageTag} from '../../components/index.js';
import {ESTONIAN} from '../../linguistics/languages.js';
import {useTranslationLang} from '../../store/StoresContext.js';

// A longer word does not fit a narrow card in the largest size.
const MAX_LARGE_WORD_LENGTH = 13;

function selectGlossVariant({text, lang}) {
  if (lang === ESTONIAN) {
    return 'estonianTitle';
  }
  const hasLongWord = text
    .split(' ')
    .some(word => word.length > MAX_LARGE_WORD_LENGTH);
  return hasLongWord ? 'heading' : 'screenTitle';
}

const renderNote = text => (
  <AppText color="secondaryText" style={styles.text}>
    {text}
  </AppText>
);

const CardMeaning = ({gloss, otherTranslations}) => {
  const {t} = useTranslation('learn');
  const lang = useTranslationLang();

  if (!gloss) {
    return renderNote(t('card.noMeaning'));
  }
  return (
    <View style={styles.meaning}>
      {gloss.lang !== lang && <LanguageTag lang={gloss.lang} />}
      <AppText
        accessibilityLanguage={gloss.lang}
        variant={selectGlossVariant(gloss)}
        style={styles.text}>
        {gloss.text}
      </AppText>
      {gloss.lang === ESTONIAN && renderNote(t('card.definitionNote'))}
      {otherTranslations.length > 0 &&
        renderNote(
          t('card.otherTranslations', {
            translations: otherTranslations.join(', '),
          }),
        )}
    </View>
  );
};

const styles = StyleSheet.create({
  meaning: {alignSelf: 'stretch', alignItems: 'center', gap: 4},
  text: {alignSelf: 'stretch', textAlign: 'center'},
});

export default CardMeaning;
