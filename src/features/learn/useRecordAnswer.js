import {useServices} from '../../services/hooks/index.js';
import {scheduleReview} from '../../services/learning/reviews.js';
import {selectReview} from '../../store/learning/createLearningStores.js';
import {useStores} from '../../store/StoresContext.js';

/** Returns the function that saves the answer to a card and counts it as activity. */
export function useRecordAnswer() {
  const {levelIndex, clock} = useServices();
  const {learning, activity} = useStores();

  return function recordAnswer({word: {wordId}, gloss}, isKnown) {
    // A favorite can have a level in the dictionary without being in that level's list.
    const index = levelIndex.getSnapshot();
    const level = index?.getWord(wordId)?.cefr;
    const state = learning[level ?? 'unlisted'].getState();
    // Repeating a card that shows no meaning teaches nothing, so it always waits.
    const isPostponed = isKnown || gloss === null;

    state.recordAnswer({
      wordId,
      isKnown,
      review: scheduleReview(
        selectReview(state, wordId),
        isPostponed,
        clock.now(),
      ),
      totalWords: index?.getLevelWords(level).length,
    });
    activity.getState().recordActions();
  };
}
