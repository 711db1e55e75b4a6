import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  AppText,
  Icon,
  ListRow,
  useScreenActions,
} from '../../components/index.js';
import {useGrammarLabels} from '../word-detail/index.js';

/** One answered prompt of the summary. A tap opens the word. */
const ResultRow = ({result}) => {
  const {t} = useTranslation('formsTrainer');
  const {openWord} = useScreenActions();
  const {getFormLabel} = useGrammarLabels();
  const {wordId, lemma, glosses, formCode} = result.prompt;
  const wrongAnswer = result.isCorrect ? '' : result.answer.trim();

  return (
    <ListRow onPress={() => openWord({word: {wordId, lemma, glosses}})}>
      <View style={styles.texts}>
        <View style={styles.answers}>
          <AppText variant="estonianTitle" style={styles.answer}>
            {result.acceptedAnswers.join(', ')}
          </AppText>
          {wrongAnswer !== '' && (
            <AppText
              aria-label={t('summary.typedAnswer', {answer: wrongAnswer})}
              variant="estonianBody"
              color="error"
              style={[styles.answer, styles.wrongAnswer]}>
              {wrongAnswer}
            </AppText>
          )}
        </View>
        <AppText variant="secondary" color="secondaryText">
          <AppText variant="estonianSecondary" color="secondaryText">
            {lemma}
          </AppText>
          {` · ${getFormLabel(formCode)}`}
        </AppText>
      </View>
      <Icon name="chevron-right" size={22} color="secondaryText" />
    </ListRow>
  );
};

const styles = StyleSheet.create({
  texts: {flex: 1},
  answers: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 10,
  },
  answer: {maxWidth: '100%'},
  wrongAnswer: {textDecorationLine: 'line-through'},
});

export default ResultRow;
