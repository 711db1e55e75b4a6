import {CEFR_LEVELS} from '../../linguistics/levels.js';

// About twice the largest level, and under 500 KB of JSON.
export const MAX_REVIEW_COUNT = 10_000;

/** Returns reviews, a list of [wordId, review] pairs, with the given pair last. */
function replaceReview(reviews, wordId, review) {
  return reviews
    .filter(pair => pair[0] !== wordId)
    .concat([[wordId, review]])
    .slice(-MAX_REVIEW_COUNT);
}

function createLevelStore(level, createPersistedStore) {
  return createPersistedStore({
    name: `learning:${level}`,
    version: 1,
    initialState: {
      level,
      knownWordIds: [],
      totalWords: 0,
      placementPct: 0,
      reviews: [],
    },
    createActions: (set, get) => ({
      recordAnswer({wordId, isKnown, review, totalWords}) {
        const otherIds = get().knownWordIds.filter(id => id !== wordId);
        set({
          knownWordIds: isKnown ? otherIds.concat(wordId) : otherIds,
          reviews: replaceReview(get().reviews, wordId, review),
          totalWords,
        });
      },

      recordPlacement: ({placementPct, totalWords}) =>
        set({placementPct, totalWords}),
    }),
  });
}

function createUnlistedStore(createPersistedStore) {
  return createPersistedStore({
    name: 'learning:unlisted',
    version: 1,
    initialState: {reviews: []},
    createActions: (set, get) => ({
      recordAnswer: ({wordId, review}) =>
        set({reviews: replaceReview(get().reviews, wordId, review)}),
    }),
  });
}

/**
 * Returns the progress stores by name: one per CEFR level, and `unlisted` for
 * the reviews of favorites that are in no level list.
 */
export function createLearningStores({createPersistedStore}) {
  return {
    ...Object.fromEntries(
      CEFR_LEVELS.map(level => [
        level,
        createLevelStore(level, createPersistedStore),
      ]),
    ),
    unlisted: createUnlistedStore(createPersistedStore),
  };
}

/** Returns a Map from wordId to review. A level's review replaces an unlisted one. */
export function getAllReviews(learningStores) {
  return new Map(
    ['unlisted', ...CEFR_LEVELS].flatMap(
      name => learningStores[name].getState().reviews,
    ),
  );
}

export const selectReview = (state, wordId) =>
  state.reviews.find(pair => pair[0] === wordId)?.[1];
