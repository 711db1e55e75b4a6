import {act, fireEvent, screen} from '@testing-library/react-native';
import {getSampleWord} from '../../dev/sample-dictionary/getSampleWord.js';
import {
  advanceTime,
  launchApp,
  openTab,
  pressControl,
  swipeRow,
} from '../support/launchApp.js';
import {openWord} from '../support/searchActions.js';

// In the order of saving.
const LEMMAS = ['maja', 'õun', 'kogemus', 'vesi'];

async function openFavorites() {
  const app = await launchApp({
    seed: ({favorites}, setTime) =>
      LEMMAS.forEach((lemma, index) => {
        setTime(`2027-01-0${index + 1}`);
        favorites.getState().addFavorite(getSampleWord(lemma));
      }),
  });
  await openTab('Favorites');
  return app;
}

const getListedLemmas = () =>
  screen
    .queryAllByText(new RegExp(`^(${LEMMAS.join('|')})$`))
    .map(text => text.props.children);

test('acceptance 6: the star adds a word to Favorites, and a second tap removes it', async () => {
  await launchApp();
  await openWord('maja');

  await pressControl('Add to favorites');
  await openTab('Favorites');
  expect(getListedLemmas()).toEqual(['maja']);

  await openTab('Search');
  await pressControl('Remove from favorites');
  await openTab('Favorites');
  expect(screen.getByText('No favorites yet')).toBeOnTheScreen();
});

test('lists the newest favorite first', async () => {
  await openFavorites();

  expect(getListedLemmas()).toEqual(['vesi', 'kogemus', 'õun', 'maja']);
});

test('keeps the Estonian A–Z order after a relaunch', async () => {
  const app = await openFavorites();

  await pressControl('Order: Newest');
  await app.relaunch();
  await openTab('Favorites');

  expect(getListedLemmas()).toEqual(['kogemus', 'maja', 'vesi', 'õun']);
});

test('filters by level', async () => {
  await openFavorites();

  await pressControl('B1', 'radio');

  expect(getListedLemmas()).toEqual(['kogemus']);
});

test('a filter with no match offers to show all favorites', async () => {
  await openFavorites();
  await pressControl('C1', 'radio');

  await pressControl('Show all favorites');

  expect(getListedLemmas()).toHaveLength(LEMMAS.length);
});

test('a swipe removes a favorite', async () => {
  await openFavorites();

  await swipeRow(screen.getByText('õun'));

  expect(getListedLemmas()).toEqual(['vesi', 'kogemus', 'maja']);
});

test('Undo restores a removed favorite at its former index', async () => {
  await openFavorites();
  await swipeRow(screen.getByText('õun'));

  fireEvent.press(screen.getByText('Undo'));

  expect(getListedLemmas()).toEqual(['vesi', 'kogemus', 'õun', 'maja']);
});

test("a screen reader's delete action removes a favorite", async () => {
  await openFavorites();

  fireEvent(screen.getByRole('button', {name: /õun/}), 'accessibilityAction', {
    nativeEvent: {actionName: 'delete'},
  });

  expect(getListedLemmas()).toEqual(['vesi', 'kogemus', 'maja']);
});

test('a tap opens Word Detail', async () => {
  await openFavorites();

  await pressControl(/maja/);
  await advanceTime(1000);

  expect(screen.getByRole('heading', {name: 'maja'})).toBeOnTheScreen();
});

test('a double tap opens Word Detail once', async () => {
  await openFavorites();
  const row = screen.getByRole('button', {name: /maja/});

  act(() => {
    fireEvent.press(row);
    fireEvent.press(row);
  });
  await pressControl('Back');

  expect(screen.getByRole('heading', {name: 'Favorites'})).toBeOnTheScreen();
});

test('glosses follow a change of translation language, also offline', async () => {
  const app = await openFavorites();
  act(() => app.network.setOnline(false));

  await openTab('Settings');
  await pressControl(/Translation language/);
  await pressControl('Français', 'radio');
  await openTab('Favorites');

  expect(screen.getByText('pomme')).toBeOnTheScreen();
});
