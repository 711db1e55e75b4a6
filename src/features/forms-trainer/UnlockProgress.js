import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Bar} from 'react-native-progress';
import {AppText} from '../../components/index.js';
import {CEFR_LEVELS, getLevelRank} from '../../linguistics/levels.js';
import {
  ATTEMPT_WINDOW_SIZE,
  countCorrectAttempts,
  UNLOCK_CORRECT_COUNT,
} from '../../store/forms-trainer/attempts.js';
import {useFormsTrainerStore} from '../../store/StoresContext.js';
import {useColors} from '../../theme/index.js';

/** Says what unlocks the locked level and how close the learner is. */
const UnlockProgress = ({kind, level}) => {
  const {t} = useTranslation('formsTrainer');
  const colors = useColors();
  const previousLevel = CEFR_LEVELS[getLevelRank(level) - 1];
  const correctCount = useFormsTrainerStore(state =>
    countCorrectAttempts(state.attempts, {kind, level: previousLevel}),
  );
  const values = {
    correctCount,
    requiredCount: UNLOCK_CORRECT_COUNT,
    windowSize: ATTEMPT_WINDOW_SIZE,
    level: previousLevel,
  };

  return (
    <View style={styles.container}>
      <AppText variant="secondary" color="secondaryText">
        {t('unlock.rule', values)}
      </AppText>
      <View style={styles.barRow}>
        <Bar
          animated={false}
          progress={correctCount / UNLOCK_CORRECT_COUNT}
          width={null}
          height={8}
          borderWidth={0}
          color={colors.levels[level]}
          unfilledColor={colors.divider}
          style={styles.bar}
        />
        <AppText
          aria-label={t('unlock.progress', values)}
          variant="secondaryStrong">
          {correctCount}/{UNLOCK_CORRECT_COUNT}
        </AppText>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  container: {gap: 2},
  barRow: {flexDirection: 'row', alignItems: 'center', gap: 10},
  bar: {flex: 1},
});

export default UnlockProgress;
