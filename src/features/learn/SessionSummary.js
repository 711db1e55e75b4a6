import {useTranslation} from 'react-i18next';
import {RoundSummary} from '../../components/index.js';
import LevelChangeList from './LevelChangeList.js';
import MissedWordList from './MissedWordList.js';

const SessionSummary = ({
  answers,
  deckLevel,
  initialProgress,
  onRepeat,
  onDone,
}) => {
  const {t} = useTranslation('learn');
  const missedCards = answers
    .filter(({isKnown}) => !isKnown)
    .map(({card}) => card);
  const missCount = missedCards.length;

  return (
    <RoundSummary
      correctCount={answers.length - missCount}
      totalCount={answers.length}
      title={t(missCount > 0 ? 'summary.title' : 'summary.allKnownTitle')}
      message={
        missCount > 0
          ? t('summary.message', {count: missCount})
          : t('summary.allKnownMessage')
      }
      repeatLabel={t('summary.repeat')}
      onRepeat={onRepeat}
      onDone={onDone}>
      <LevelChangeList
        initialProgress={initialProgress}
        deckLevel={deckLevel}
      />
      <MissedWordList misses={missedCards} />
    </RoundSummary>
  );
};

export default SessionSummary;
