import {StyleSheet} from 'react-native';
import {AppText, Pill} from '../../components/index.js';
import {ESTONIAN} from '../../linguistics/languages.js';
import {useTranslationLang} from '../../store/StoresContext.js';
import {TEXT_STYLES} from '../../theme/index.js';
import {useWordGloss} from './useWordGloss.js';

const formatGloss = (gloss, lang) =>
  gloss.lang === lang
    ? gloss.text
    : `${gloss.text} (${gloss.lang.toUpperCase()})`;

/** A button with a word's lemma and its gloss: "pooma · hang". */
const WordPill = ({word, ...props}) => {
  const lang = useTranslationLang();
  const {gloss} = useWordGloss(word);
  const hasTranslation = gloss !== null && gloss.lang !== ESTONIAN;

  return (
    <Pill
      label={
        <>
          <AppText variant="estonianSecondary" style={styles.lemma}>
            {word.lemma}
          </AppText>
          {hasTranslation && ` · ${formatGloss(gloss, lang)}`}
        </>
      }
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  lemma: {lineHeight: TEXT_STYLES.secondaryStrong.lineHeight},
});

export default WordPill;
