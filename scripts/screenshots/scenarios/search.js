import {getSampleWord} from '../../../dev/sample-dictionary/getSampleWord.js';
import {callFake, dragRowLeft, tapControl, waitForText} from '../actions.js';
import {typeQuery} from '../searchActions.js';

const SENTENCE = 'Ta läks poodi ja võttis jalad selga.';

function seedHistory({history}) {
  const {addWord, addSentence, updateEntry} = history.getState();
  const addLemma = lemma =>
    addWord(getSampleWord(lemma), {direction: 'et-x', lang: 'en'});

  ['kogemus', 'ilm', 'helistama', 'aru saama', 'elamisluba'].forEach(addLemma);
  updateEntry(addSentence(SENTENCE, {lang: 'en'}), {expressionCount: 1});
  addLemma('sõber');
}

async function searchText(page, t, text) {
  await typeQuery(page, t, text);
  await page.getByLabel(t('loading')).waitFor({state: 'detached'});
}

const createQueryScenario = (name, text, options) => ({
  name: `search-${name}`,
  prepare: (page, t) => searchText(page, t, text),
  ...options,
});

async function cacheWord(page, t, lemma) {
  await searchText(page, t, lemma);
  await typeQuery(page, t, '');
}

export const scenarios = [
  {name: 'search-history-empty', prepare: async () => {}},
  {name: 'search-history', seed: seedHistory, prepare: async () => {}},
  {
    name: 'search-history-swipe',
    seed: seedHistory,
    prepare: page =>
      dragRowLeft(page, 'elamisluba', {distance: 90, isReleased: false}),
  },
  {
    name: 'search-history-undo',
    seed: seedHistory,
    async prepare(page, t) {
      await dragRowLeft(page, 'elamisluba', {distance: 200, isReleased: true});
      await waitForText(page, t('undo'));
    },
  },
  createQueryScenario('homonyms', 'tee'),
  createQueryScenario('both-directions', 'house'),
  createQueryScenario('inflected', 'poodi'),
  createQueryScenario('diacritics', 'sobraga'),
  createQueryScenario('close-spellings', 'ramat'),
  createQueryScenario('compound', 'koeramaja'),
  {
    name: 'search-phrase',
    async prepare(page, t) {
      await typeQuery(page, t, 'sain aru');
      await page.getByTestId('search-result').waitFor();
    },
  },
  createQueryScenario('sentence', SENTENCE),
  createQueryScenario('truncated', `${SENTENCE} `.repeat(20)),
  createQueryScenario('other-language', 'книга'),
  createQueryScenario('russian', 'дом', {translationLang: 'ru'}),
  createQueryScenario('no-entries', 'xqzvw'),
  createQueryScenario('not-estonian', 'What is the time in this city'),
  {
    name: 'search-one-direction',
    async prepare(page, t) {
      await tapControl(page, t('search:direction.label', {direction: ''}));
      await searchText(page, t, 'friend');
    },
  },
  {
    name: 'search-loading',
    async prepare(page, t) {
      await callFake(page, 'fakeEki', 'setFault', 'timeout');
      await typeQuery(page, t, 'raamat');
    },
  },
  {
    name: 'search-timeout',
    async prepare(page, t) {
      await callFake(page, 'fakeEki', 'setFault', 'timeout');
      await searchText(page, t, 'raamat');
    },
  },
  {
    name: 'search-failure-saved',
    async prepare(page, t) {
      await cacheWord(page, t, 'sõber');
      await callFake(page, 'fakeEki', 'setFault', 'serverError');
      await searchText(page, t, 'friend');
    },
  },
  {
    name: 'search-offline-saved',
    async prepare(page, t) {
      await cacheWord(page, t, 'sõber');
      await callFake(page, 'network', 'setOnline', false);
      await searchText(page, t, 'sober');
    },
  },
  {
    name: 'search-offline-empty',
    async prepare(page, t) {
      await callFake(page, 'network', 'setOnline', false);
      await searchText(page, t, 'raamat');
    },
  },
];
