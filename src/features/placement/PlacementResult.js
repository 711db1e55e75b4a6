import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  AppText,
  Button,
  Card,
  InputDelayView,
  ScreenFooter,
  ScreenScrollView,
  SectionLabel,
} from '../../components/index.js';
import {recommendLevel} from '../../services/learning/placementScore.js';
import {
  LevelProgressChart,
  LevelTile,
  MissedWordList,
  useLevelProgress,
} from '../learn/index.js';

// When the time runs out, a tap meant for an option must not land on the result.
const INPUT_DELAY_MS = 700;

function toMiss({wordId, lemma, level, answer, lang}) {
  return {word: {wordId, lemma, cefr: level}, gloss: {text: answer, lang}};
}

const PlacementResult = ({items, answers, onStudy, onDone}) => {
  const {t} = useTranslation('placement');
  const level = recommendLevel(useLevelProgress());
  const missedItems = items
    .slice(0, answers.length)
    .filter((item, index) => answers[index] !== item.answer);
  const score = t('result.score', {
    correctCount: answers.length - missedItems.length,
    totalCount: items.length,
  });
  const isExpired = answers.length < items.length;

  return (
    <InputDelayView delayMs={INPUT_DELAY_MS} style={styles.container}>
      <ScreenScrollView>
        <Card style={styles.recommendation}>
          <LevelTile level={level} size={72} />
          <View style={styles.texts}>
            <AppText role="heading" variant="heading">
              {t('result.recommendation', {level})}
            </AppText>
            <AppText color="secondaryText">
              {isExpired ? `${t('result.expired')} · ${score}` : score}
            </AppText>
          </View>
        </Card>
        <SectionLabel>{t('result.title')}</SectionLabel>
        <Card style={styles.estimate}>
          <LevelProgressChart />
          <AppText variant="secondary" color="secondaryText">
            {t('result.note')}
          </AppText>
        </Card>
        <MissedWordList misses={missedItems.map(toMiss)} />
      </ScreenScrollView>
      <ScreenFooter>
        <Button
          label={t('result.study', {level})}
          onPress={() => onStudy(level)}
        />
        <Button variant="text" label={t('common:done')} onPress={onDone} />
      </ScreenFooter>
    </InputDelayView>
  );
};

const styles = StyleSheet.create({
  container: {flex: 1},
  recommendation: {flexDirection: 'row', alignItems: 'center', gap: 16},
  texts: {flex: 1, gap: 2},
  estimate: {gap: 16},
});

export default PlacementResult;
