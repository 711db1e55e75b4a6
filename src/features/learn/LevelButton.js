import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {Touchable} from '../../components/index.js';
import {countDueReviews} from '../../services/learning/reviews.js';
import {useStores} from '../../store/StoresContext.js';
import LevelCard from './LevelCard.js';
import {useProgressLabels} from './useProgressLabels.js';

/** A level card that starts a session, with the number of words due at now (ms). */
const LevelButton = ({progress, now, onPress}) => {
  const {t} = useTranslation('learn');
  const {learning} = useStores();
  const {summaryLabel} = useProgressLabels(progress);
  const reviews = useStore(learning[progress.level], state => state.reviews);
  const dueCount = countDueReviews(reviews, now);
  const dueLabel = dueCount > 0 ? t('due', {dueCount}) : null;

  return (
    <Touchable
      aria-label={dueLabel ? `${summaryLabel}, ${dueLabel}` : summaryLabel}
      accessibilityHint={t('levelHint')}
      onPress={onPress}>
      <LevelCard progress={progress} note={dueLabel} />
    </Touchable>
  );
};

export default LevelButton;
