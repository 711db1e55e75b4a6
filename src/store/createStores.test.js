import fc from 'fast-check';
import {createMemoryStorage} from '../../dev/createMemoryStorage.js';
import {loadStores} from '../../dev/loadStores.js';

const createWord = wordId => ({wordId, lemma: 'maja', cefr: null, glosses: {}});

test('any sequence of starring and unstarring survives a relaunch', async () => {
  const changes = fc.array(fc.tuple(fc.nat(60), fc.boolean()), {
    size: 'medium',
  });

  await fc.assert(
    fc.asyncProperty(changes, async steps => {
      const storage = createMemoryStorage();
      const stores = await loadStores({storage});
      const expectedIds = new Set();
      for (const [wordId, isStarred] of steps) {
        if (isStarred) {
          stores.favorites.getState().addFavorite(createWord(wordId));
          expectedIds.add(wordId);
        } else {
          stores.favorites.getState().removeFavorite(wordId);
          expectedIds.delete(wordId);
        }
      }
      await stores.userStorage.flushWrites();

      const {words} = (await loadStores({storage})).favorites.getState();
      expect(words.map(word => word.wordId).sort()).toEqual(
        [...expectedIds].sort(),
      );
    }),
    {numRuns: 40},
  );
});

test('starring a word writes only its shard', async () => {
  const storage = createMemoryStorage();
  const {favorites, userStorage} = await loadStores({storage});
  favorites.getState().addFavorite(createWord(1));
  await userStorage.flushWrites();
  const setItem = jest.spyOn(storage, 'setItem');

  favorites.getState().addFavorite(createWord(18));
  await userStorage.flushWrites();

  expect(setItem.mock.calls.map(([key]) => key)).toEqual(['user:favorites:2']);
});

test('updateWord refreshes the level and glosses of a favorite', async () => {
  const {favorites} = await loadStores();
  const update = {wordId: 1, cefr: 'A1', glosses: {en: 'house'}};
  favorites.getState().addFavorite(createWord(1));

  favorites.getState().updateWord(update);

  expect(favorites.getState().words).toMatchObject([update]);
});

test('recordView counts the views of each word', async () => {
  const {views} = await loadStores();

  [1, 2, 1].forEach(wordId => views.getState().recordView(createWord(wordId)));

  expect(views.getState().words).toMatchObject([
    {wordId: 2, count: 1},
    {wordId: 1, count: 2},
  ]);
});

test('recordActions sums actions under the local date', async () => {
  const clock = {now: () => Date.parse('2027-01-08T22:30:00Z')};
  const {activity} = await loadStores({clock});

  activity.getState().recordActions();
  activity.getState().recordActions(2);

  expect(activity.getState().days).toEqual([{date: '2027-01-09', actions: 3}]);
});
