import {useTranslation} from 'react-i18next';
import {CardRow, RoundSummary, SectionLabel} from '../../components/index.js';
import ResultRow from './ResultRow.js';
import TrainerLevelCard from './TrainerLevelCard.js';
import {useIsLevelUnlocked} from './useIsLevelUnlocked.js';

/** targetLevel is the locked level that the round counted toward, if any. */
const FormsSummary = ({
  kind,
  results,
  targetLevel,
  onStartTargetLevel,
  onRepeat,
  onDone,
}) => {
  const {t} = useTranslation('formsTrainer');
  const isTargetUnlocked = useIsLevelUnlocked({kind, level: targetLevel});
  const correctResults = results.filter(result => result.isCorrect);
  const missedResults = results.filter(result => !result.isCorrect);
  const hasMisses = missedResults.length > 0;
  const scoreTitle = t(hasMisses ? 'summary.title' : 'summary.perfectTitle');

  const renderSection = (title, sectionResults) =>
    sectionResults.length > 0 && (
      <>
        <SectionLabel>{title}</SectionLabel>
        {sectionResults.map((result, index) => (
          <CardRow key={index} index={index} rowCount={sectionResults.length}>
            <ResultRow result={result} />
          </CardRow>
        ))}
      </>
    );

  return (
    <RoundSummary
      correctCount={correctResults.length}
      totalCount={results.length}
      title={
        isTargetUnlocked
          ? t('summary.unlockedTitle', {level: targetLevel})
          : scoreTitle
      }
      message={hasMisses ? t('summary.missesReturn') : undefined}
      repeatLabel={t('summary.repeat')}
      onRepeat={onRepeat}
      onDone={onDone}>
      {targetLevel && (
        <>
          <SectionLabel>{t('summary.nextLevel')}</SectionLabel>
          <TrainerLevelCard
            kind={kind}
            level={targetLevel}
            onPress={onStartTargetLevel}
          />
        </>
      )}
      {renderSection(t('summary.missed'), missedResults)}
      {renderSection(t('summary.correct'), correctResults)}
    </RoundSummary>
  );
};

export default FormsSummary;
