import {createUpdateWordAction} from './createUpdateWordAction.js';

export const selectIsFavorite = (state, wordId) =>
  state.words.some(word => word.wordId === wordId);

/** Returns the store of starred words, unique by wordId and unordered. */
export function createFavoritesStore({createPersistedStore, clock}) {
  return createPersistedStore({
    name: 'favorites',
    version: 1,
    isSharded: true,
    initialState: {words: []},
    createActions: (set, get) => {
      const getOtherWords = wordId =>
        get().words.filter(word => word.wordId !== wordId);

      return {
        /** Passing a removed favorite restores it with its original addedAt. */
        addFavorite({
          wordId,
          lemma,
          cefr,
          glosses,
          addedAt = new Date(clock.now()).toISOString(),
        }) {
          const favorite = {wordId, lemma, cefr, glosses, addedAt};
          set({words: [...getOtherWords(wordId), favorite]});
        },

        updateWord: createUpdateWordAction(set, get),

        removeFavorite: wordId => set({words: getOtherWords(wordId)}),
      };
    },
  });
}
