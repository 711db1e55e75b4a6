import {scheduleReview} from '../../services/learning/reviews.js';
import {selectReview} from '../../store/learning/createLearningStores.js';

/** Saves the answer to a card and counts it as activity. */
export function recordAnswer({card, isKnown}, {levelIndex, clock}, stores) {
  const {wordId} = card.word;
  // A favorite can have a level in the dictionary without being in that level's list.
  const index = levelIndex.getSnapshot();
  const level = index?.getWord(wordId)?.cefr;
  const state = stores.learning[level ?? 'unlisted'].getState();
  // Repeating a card that shows no meaning teaches nothing, so it always waits.
  const isPostponed = isKnown || card.gloss === null;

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
  stores.activity.getState().recordActions();
}
