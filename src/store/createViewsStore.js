import {createUpdateWordAction} from './createUpdateWordAction.js';

/** Returns the store of view counts, unique by wordId and unordered. */
export function createViewsStore({createPersistedStore, clock}) {
  return createPersistedStore({
    name: 'views',
    version: 1,
    isSharded: true,
    initialState: {words: []},
    createActions: (set, get) => ({
      updateWord: createUpdateWordAction(set, get),

      recordView({wordId, lemma, cefr, glosses}) {
        const {words} = get();
        const previousView = words.find(word => word.wordId === wordId);
        const view = {
          wordId,
          lemma,
          cefr,
          glosses,
          count: (previousView?.count ?? 0) + 1,
          lastAt: new Date(clock.now()).toISOString(),
        };
        set({words: [...words.filter(word => word !== previousView), view]});
      },
    }),
  });
}
