import {loadStores} from '../../dev/loadStores.js';
import {MAX_HISTORY_ENTRY_COUNT} from './createHistoryStore.js';

const LOOKUP = {direction: 'et-x', lang: 'en'};

let history;

const addWord = (wordId, lemma) =>
  history.getState().addWord({wordId, lemma, cefr: null, glosses: {}}, LOOKUP);
const getQueries = () => history.getState().entries.map(entry => entry.query);

beforeEach(async () => {
  let time = 0;
  ({history} = await loadStores({clock: {now: () => (time += 1000)}}));
});

test('moves a repeated word to the top instead of adding it again', () => {
  addWord(1, 'maja');
  addWord(2, 'koer');
  addWord(1, 'maja');

  expect(getQueries()).toEqual(['maja', 'koer']);
});

test('keeps homonyms as separate entries', () => {
  addWord(1, 'tee');
  addWord(2, 'tee');

  expect(getQueries()).toEqual(['tee', 'tee']);
});

test('treats a sentence in another letter case as the same entry', () => {
  history.getState().addSentence('TERE HOMMIKUST', LOOKUP);
  history.getState().addSentence('Tere hommikust', LOOKUP);

  expect(getQueries()).toEqual(['Tere hommikust']);
});

test('drops the oldest entry beyond the limit', () => {
  for (let index = 0; index <= MAX_HISTORY_ENTRY_COUNT; index += 1) {
    addWord(index, `word ${index}`);
  }

  expect(getQueries()).toHaveLength(500);
  expect(getQueries().at(-1)).toBe('word 1');
});

describe('restoreEntry', () => {
  let removedEntry;

  beforeEach(() => {
    ['üks', 'kaks', 'kolm'].forEach((lemma, index) => addWord(index, lemma));
    removedEntry = history.getState().entries[1];
    history.getState().removeEntry(removedEntry.id);
  });

  test('puts the entry back at its former index', () => {
    history.getState().restoreEntry(removedEntry);

    expect(getQueries()).toEqual(['kolm', 'kaks', 'üks']);
  });

  test('adds no duplicate of a word that was opened again', () => {
    addWord(1, 'kaks');
    history.getState().restoreEntry(removedEntry);

    expect(getQueries()).toEqual(['kaks', 'kolm', 'üks']);
  });
});
