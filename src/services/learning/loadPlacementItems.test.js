import {CEFR_LEVELS} from '../../linguistics/levels.js';
import {DictionaryError} from '../http/DictionaryError.js';
import {loadPlacementItems} from './loadPlacementItems.js';

const LEVEL_WORDS = CEFR_LEVELS.flatMap((cefr, levelRank) =>
  Array.from({length: 100}, (_, index) => ({
    wordId: 100 * levelRank + index,
    lemma: 'sõna',
    pos: 'noun',
    cefr,
  })),
);

const createSenses = ({wordId}) => [
  {translations: {en: [`translation ${wordId}`]}},
];

function loadTest(getSenses, lang = 'en') {
  const loadSenses = jest.fn(async word => getSenses(word));
  const items = loadPlacementItems({
    levelWords: LEVEL_WORDS,
    lang,
    loadSenses,
    random: () => 0,
  });
  return {items, loadSenses};
}

test('asks four rounds of A1 to C1', async () => {
  const items = await loadTest(createSenses).items;

  expect(items.map(({level}) => level)).toEqual(
    Array(4).fill(CEFR_LEVELS).flat(),
  );
});

test('looks up more words for a level where many have no translation', async () => {
  const isTranslated = ({cefr, wordId}) => cefr !== 'C1' || wordId % 3 === 0;

  const {items} = loadTest(word =>
    isTranslated(word) ? createSenses(word) : [],
  );

  expect(await items).toHaveLength(20);
});

test('does not search for words that have a sparse language', async () => {
  const {items, loadSenses} = loadTest(createSenses, 'de');
  await items;

  expect(loadSenses).toHaveBeenCalledTimes(40);
});

test('gives up after 48 lookups', async () => {
  const {items, loadSenses} = loadTest(() => []);

  expect(await items).toBeNull();
  expect(loadSenses).toHaveBeenCalledTimes(48);
});

test('tolerates a failed lookup when the other words suffice', async () => {
  const {items} = loadTest(word =>
    word.wordId === 1
      ? Promise.reject(new DictionaryError('server'))
      : createSenses(word),
  );

  expect(await items).toHaveLength(20);
});

test('rejects with the lookup error when failures leave too few words', async () => {
  const {items} = loadTest(() =>
    Promise.reject(new DictionaryError('timeout')),
  );

  await expect(items).rejects.toMatchObject({kind: 'timeout'});
});
