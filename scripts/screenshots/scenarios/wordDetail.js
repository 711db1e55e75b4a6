import {getSampleWord} from '../../../dev/sample-dictionary/getSampleWord.js';
import {
  callFake,
  openTab,
  scrollToText,
  tapControl,
  waitForText,
} from '../actions.js';
import {openSentence, openWord} from '../searchActions.js';

const SLOW_LATENCY_MS = 6000;
const SHEET_OPENING_MS = 700;

const startsWith = text => new RegExp(`^${text}`);

/** Returns a scenario that opens word from Favorites, with nothing cached. */
function createScreenScenario(name, word, {before, after, ...options} = {}) {
  return {
    name: `word-${name}`,
    seed: ({favorites}) => favorites.getState().addFavorite(word),
    async prepare(page, t) {
      await openTab(page, t('tabs.favorites'));
      await before?.(page, t);
      await tapControl(page, startsWith(word.lemma));
      await after?.(page, t);
    },
    ...options,
  };
}

/** Returns a scenario that taps surface in the breakdown of text. */
function createSheetScenario(name, text, surface, {before, after} = {}) {
  return {
    name: `word-sheet-${name}`,
    async prepare(page, t) {
      await openSentence(page, t, text);
      await page.getByRole('button', {name: t('sentence:copy')}).waitFor();
      await before?.(page, t);
      await tapControl(page, startsWith(surface));
      await page.waitForTimeout(SHEET_OPENING_MS);
      await after?.(page, t);
    },
  };
}

const scrollToForms = (page, t) =>
  scrollToText(page, new RegExp(`^${t('wordDetail:forms.title')}$`));

const expandForms = labelKey => async (page, t) => {
  await tapControl(page, t(labelKey));
  await scrollToForms(page, t);
};
const expandCases = expandForms('wordDetail:forms.allCases');
const goOffline = page => callFake(page, 'network', 'setOnline', false);
const failRequests = page =>
  callFake(page, 'fakeEki', 'setFault', 'serverError');

// It has no level, so flashcard prefetching never caches it.
const uncachedWord = getSampleWord('pooma');
const wordWithoutGlosses = {...uncachedWord, glosses: {}};

export const scenarios = [
  createScreenScenario('noun', getSampleWord('maja')),
  createScreenScenario('noun-cases', getSampleWord('maja'), {
    after: expandCases,
  }),
  createScreenScenario('verb', getSampleWord('helistama')),
  createScreenScenario('verb-forms', getSampleWord('olema'), {
    after: (page, t) => tapControl(page, t('wordDetail:forms.allForms')),
  }),
  createScreenScenario('many-senses', getSampleWord('saama')),
  createScreenScenario('russian', getSampleWord('koer'), {
    translationLang: 'ru',
  }),
  createScreenScenario('long', getSampleWord('perearstikeskus')),
  createScreenScenario('long-cases', getSampleWord('perearstikeskus'), {
    after: expandCases,
  }),
  createScreenScenario('plural-only', getSampleWord('püksid')),
  createScreenScenario('indeclinable', getSampleWord('või', 2)),
  createScreenScenario('register', getSampleWord('tohter')),
  createScreenScenario('phrasal-verb', getSampleWord('aru saama')),
  createScreenScenario('idiom', getSampleWord('jalgu selga võtma')),
  createScreenScenario('loading', uncachedWord, {
    before: page => callFake(page, 'fakeEki', 'setLatency', SLOW_LATENCY_MS),
  }),
  createScreenScenario('error', wordWithoutGlosses, {before: failRequests}),
  createScreenScenario('error-partial', uncachedWord, {before: failRequests}),
  createScreenScenario('offline', wordWithoutGlosses, {before: goOffline}),
  createScreenScenario('removed', {
    wordId: 1,
    lemma: 'kõnetraat',
    cefr: null,
    glosses: {en: 'telephone'},
  }),
  {
    name: 'word-marked-form',
    async prepare(page, t) {
      await openWord(page, t, 'perearstikeskus', 'perearstikeskusesse');
      await scrollToForms(page, t);
    },
  },
  {
    name: 'word-inflected-search',
    async prepare(page, t) {
      await openWord(page, t, 'koer', 'koertega');
      await waitForText(page, t('wordDetail:occurrence.inSearch'));
    },
  },
  createSheetScenario('noun', 'Ta läks poodi ja võttis jalad selga.', 'poodi'),
  createSheetScenario('verb', 'Ma ei teagi, kas keegi tahab kooki.', 'teagi', {
    after: (page, t) => tapControl(page, t('wordDetail:expand')),
  }),
  createSheetScenario(
    'compound',
    'Lasteaiakohatasu tõuseb.',
    'Lasteaiakohatasu',
  ),
  createSheetScenario('derivation', 'See koerake magab.', 'koerake'),
  createSheetScenario('name', 'Helistage Olenale.', 'Olenale'),
  createSheetScenario('number', 'Üür on 600 eurot kuus.', '600'),
  createSheetScenario('unknown', 'Ta läks blorgasse.', 'blorgasse'),
  createSheetScenario('offline', 'Ta läks poodi.', 'poodi', {
    before: goOffline,
  }),
  createSheetScenario('offline-function-word', 'Mul pole aega.', 'Mul', {
    before: goOffline,
  }),
];
