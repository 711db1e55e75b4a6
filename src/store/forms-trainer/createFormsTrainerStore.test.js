import {createMemoryStorage} from '../../../dev/createMemoryStorage.js';
import {loadStores} from '../../../dev/loadStores.js';
import {recordFormAttempts} from '../../../test/support/recordFormAttempts.js';
import {findMisses} from './attempts.js';

const A1_NOUNS = {kind: 'noun', level: 'A1'};

const getState = stores => stores.formsTrainer.getState();

describe('unlocking', () => {
  test('opens the next level at 24 correct of the last 30 answers', async () => {
    const stores = await loadStores();

    recordFormAttempts(stores, 6, {correct: false});
    recordFormAttempts(stores, 24);

    expect(getState(stores).unlockedLevels.noun).toBe('A2');
  });

  test('keeps the next level locked at 23 correct of the last 30', async () => {
    const stores = await loadStores();

    recordFormAttempts(stores, 20);
    recordFormAttempts(stores, 7, {correct: false});
    recordFormAttempts(stores, 23);

    expect(getState(stores).unlockedLevels.noun).toBe('A1');
  });

  test('counts nouns and verbs separately', async () => {
    const stores = await loadStores();

    recordFormAttempts(stores, 24, {kind: 'verb'});
    recordFormAttempts(stores, 1, {kind: 'noun'});

    expect(getState(stores).unlockedLevels).toEqual({noun: 'A1', verb: 'A2'});
  });

  test('never locks a level again', async () => {
    const stores = await loadStores();
    recordFormAttempts(stores, 24);

    recordFormAttempts(stores, 30, {correct: false});

    expect(getState(stores).unlockedLevels.noun).toBe('A2');
  });

  test('stops at C1', async () => {
    const stores = await loadStores();

    for (const level of ['A1', 'A2', 'B1', 'B2', 'C1']) {
      recordFormAttempts(stores, 30, {level});
    }

    expect(getState(stores).unlockedLevels.noun).toBe('C1');
  });
});

test('keeps the last 30 attempts of each kind and level', async () => {
  const stores = await loadStores();

  recordFormAttempts(stores, 5, {kind: 'verb'});
  recordFormAttempts(stores, 100);

  expect(getState(stores).attempts).toHaveLength(35);
});

test('keeps an attempt across a relaunch', async () => {
  const storage = createMemoryStorage();
  const clock = {now: () => Date.parse('2027-01-09T10:00:00Z')};
  const stores = await loadStores({storage, clock});
  const attempt = {wordId: 7, formLabel: 'SgP', answer: 'toa', correct: false};
  recordFormAttempts(stores, 1, attempt);
  await stores.userStorage.flushWrites();

  const relaunchedStores = await loadStores({storage});

  expect(getState(relaunchedStores).attempts).toEqual([
    {
      ...A1_NOUNS,
      ...attempt,
      id: expect.any(String),
      at: '2027-01-09T10:00:00.000Z',
    },
  ]);
});

test('a prompt is a miss until it is answered correctly', async () => {
  const stores = await loadStores();
  recordFormAttempts(stores, 1, {wordId: 1, formLabel: 'SgG', correct: false});
  recordFormAttempts(stores, 1, {wordId: 1, formLabel: 'SgP', correct: false});

  recordFormAttempts(stores, 1, {wordId: 1, formLabel: 'SgG'});

  expect(findMisses(getState(stores).attempts, A1_NOUNS)).toEqual([
    {wordId: 1, formCode: 'SgP'},
  ]);
});
