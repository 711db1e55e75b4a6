import {getSampleWord} from '../../../dev/sample-dictionary/getSampleWord.js';
import {dragRowLeft, openTab, tapControl, waitForText} from '../actions.js';

const LEMMAS = [
  'õun',
  'tänav',
  'šokolaad',
  'maja',
  'kogemus',
  'elamisluba',
  'aru saama',
];

function seedFavorites({favorites}, setTime) {
  LEMMAS.forEach((lemma, index) => {
    setTime(Date.now() + index);
    favorites.getState().addFavorite(getSampleWord(lemma));
  });
}

const openFavorites = (page, t) => openTab(page, t('tabs.favorites'));

export const scenarios = [
  {name: 'favorites-empty', prepare: openFavorites},
  {name: 'favorites-list', seed: seedFavorites, prepare: openFavorites},
  {
    name: 'favorites-no-match',
    seed: seedFavorites,
    async prepare(page, t) {
      await openFavorites(page, t);
      await tapControl(page, 'C1', 'radio');
    },
  },
  {
    name: 'favorites-swipe',
    seed: seedFavorites,
    async prepare(page, t) {
      await openFavorites(page, t);
      await dragRowLeft(page, 'elamisluba', {distance: 100, isReleased: false});
    },
  },
  {
    name: 'favorites-undo',
    seed: seedFavorites,
    async prepare(page, t) {
      await openFavorites(page, t);
      await dragRowLeft(page, 'elamisluba', {distance: 200, isReleased: true});
      await waitForText(page, t('undo'));
    },
  },
];
