import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText, Pill} from '../../components/index.js';
import {parseMorphCode} from '../../linguistics/morphCodes.js';
import {findAlternativeIndexes, isSameWord} from './analyses.js';
import {useGrammarLabels} from './useGrammarLabels.js';
import WordPill from './WordPill.js';
import WrappingRow from './WrappingRow.js';

/** "Could also be": the other forms and words that share the typed spelling. */
const AlternativeList = ({analyses, currentIndex, onSelect}) => {
  const {t} = useTranslation('wordDetail');
  const {getCategoryLabel, getFormLabel, getPosLabel} = useGrammarLabels();
  const current = analyses[currentIndex];
  const indexes = findAlternativeIndexes(analyses, currentIndex);

  if (indexes.length === 0) {
    return null;
  }

  // A case in the current number needs only its name: "partitive".
  function getShortFormLabel(formCode) {
    const {wordClass, number, case: caseName} = parseMorphCode(formCode);
    return wordClass === 'nominal' &&
      number === parseMorphCode(current.formCode).number
      ? getCategoryLabel(caseName)
      : getFormLabel(formCode);
  }

  // Returns null for another headword, which is named by its lemma and gloss.
  function getGrammarLabel(analysis) {
    if (isSameWord(analysis, current)) {
      return getShortFormLabel(analysis.formCode);
    }
    const isOtherUse =
      analysis.source === 'functionWord' && analysis.lemma === current.lemma;
    return isOtherUse ? getPosLabel(analysis.position ?? analysis.pos) : null;
  }

  function renderAlternative(index) {
    const analysis = analyses[index];
    const label = getGrammarLabel(analysis);
    const onPress = () => onSelect(index);
    return label ? (
      <Pill key={index} label={label} onPress={onPress} />
    ) : (
      <WordPill key={index} word={analysis} onPress={onPress} />
    );
  }

  return (
    <WrappingRow style={styles.list}>
      <AppText variant="secondary" color="secondaryText" style={styles.label}>
        {t('occurrence.alternatives')}
      </AppText>
      {indexes.map(renderAlternative)}
    </WrappingRow>
  );
};

const styles = StyleSheet.create({
  list: {marginTop: 8, rowGap: 0},
  label: {paddingLeft: 4},
});

export default AlternativeList;
