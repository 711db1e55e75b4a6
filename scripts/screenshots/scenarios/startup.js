import {openTab, waitForText} from '../actions.js';

// A favorite without glosses makes its row throw while rendering.
const UNRENDERABLE_FAVORITE = {wordId: 1, lemma: 'maja', glosses: null};

export const scenarios = [
  {name: 'startup-first-launch', translationLang: null},
  {name: 'startup-load-failure', rawValues: {'user:history': '{"state":'}},
  {
    name: 'startup-recovery',
    seed: ({favorites}) =>
      favorites.getState().addFavorite(UNRENDERABLE_FAVORITE),
    async prepare(page, t) {
      await openTab(page, t('tabs.favorites'));
      await waitForText(page, t('recovery.title'));
    },
  },
];
