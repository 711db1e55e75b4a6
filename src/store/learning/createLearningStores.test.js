import {createMemoryStorage} from '../../../dev/createMemoryStorage.js';
import {loadStores} from '../../../dev/loadStores.js';
import {
  getAllReviews,
  MAX_REVIEW_COUNT,
  selectReview,
} from './createLearningStores.js';

const REVIEW = [30_000_000, 29_990_000, 8.296, 1, 2];
const LATER_REVIEW = [30_050_000, 30_000_000, 38.91, 1, 2];

function recordAnswer(store, overrides) {
  store.getState().recordAnswer({
    wordId: 1,
    isKnown: true,
    review: REVIEW,
    totalWords: 700,
    ...overrides,
  });
}

test('"Knew it" adds a word once', async () => {
  const {learning} = await loadStores();

  recordAnswer(learning.A1);
  recordAnswer(learning.A1);

  expect(learning.A1.getState().knownWordIds).toEqual([1]);
});

test('"Didn\'t" removes a known word', async () => {
  const {learning} = await loadStores();
  recordAnswer(learning.A1);

  recordAnswer(learning.A1, {isKnown: false});

  expect(learning.A1.getState().knownWordIds).toEqual([]);
});

test('keeps only the latest review of a word', async () => {
  const {learning} = await loadStores();
  recordAnswer(learning.A1);

  recordAnswer(learning.A1, {review: LATER_REVIEW});

  expect(learning.A1.getState().reviews).toEqual([[1, LATER_REVIEW]]);
});

test('a retake replaces the placement result and keeps the known words', async () => {
  const {learning} = await loadStores();
  recordAnswer(learning.A1);
  learning.A1.getState().recordPlacement({placementPct: 75, totalWords: 700});

  learning.A1.getState().recordPlacement({placementPct: 25, totalWords: 700});

  expect(learning.A1.getState()).toMatchObject({
    placementPct: 25,
    knownWordIds: [1],
  });
});

test('an answer writes only the key of its level', async () => {
  const storage = createMemoryStorage();
  const {learning, userStorage} = await loadStores({storage});

  recordAnswer(learning.B2);
  await userStorage.flushWrites();

  expect(await storage.getAllKeys()).toEqual(['user:learning:B2']);
});

test('drops the least recently answered review at the limit', async () => {
  const {learning} = await loadStores();
  const reviews = Array.from({length: MAX_REVIEW_COUNT}, (_, index) => [
    index + 1,
    REVIEW,
  ]);
  learning.unlisted.setState({reviews});

  recordAnswer(learning.unlisted, {wordId: MAX_REVIEW_COUNT + 1});

  expect(learning.unlisted.getState().reviews).toHaveLength(MAX_REVIEW_COUNT);
  expect(selectReview(learning.unlisted.getState(), 1)).toBeUndefined();
});

test("prefers a level's review to an unlisted review of the same word", async () => {
  const {learning} = await loadStores();
  recordAnswer(learning.unlisted);
  recordAnswer(learning.A1, {review: LATER_REVIEW});

  expect(getAllReviews(learning).get(1)).toEqual(LATER_REVIEW);
});
