import {screen} from '@testing-library/react-native';
import {advanceTime, launchApp, openTab, pressControl} from './launchApp.js';
import {loadStores} from '../../dev/loadStores.js';
import {openWord} from './searchActions.js';

// Longer than one window of the request rate limit.
const LOOKUP_TIME_MS = 1200;

/** Waits for a headword lookup and the entry lookup that follows it. */
export async function waitForEntry() {
  await advanceTime(LOOKUP_TIME_MS);
  await advanceTime(LOOKUP_TIME_MS);
}

/** Presses the button with accessible name and waits for the entry that it opens. */
export async function pressAndWait(name) {
  await pressControl(name);
  await waitForEntry();
}

/**
 * Launches the app with word as a favorite and opens it, with no search that
 * would cache it first. prepare(app) runs just before it opens.
 */
export async function launchWithWord(word, {prepare, ...options} = {}) {
  const app = await launchApp({
    seed: ({favorites}) => favorites.getState().addFavorite(word),
    ...options,
  });
  await openTab('Favorites');
  await prepare?.(app);
  await pressAndWait(new RegExp(`^${word.lemma}`));
  return app;
}

/** Launches the app and opens lemma from a search for query. */
export async function launchAndOpen(lemma, {query, ...options} = {}) {
  const app = await launchApp(options);
  await openWord(lemma, query);
  await waitForEntry();
  return app;
}

export function expectTexts(...texts) {
  texts.forEach(text => expect(screen.getAllByText(text)[0]).toBeOnTheScreen());
}

/** Resolves to the state of the store storeName as a relaunch would read it. */
export async function readStoredState(app, storeName) {
  await waitForEntry();
  const stores = await loadStores({storage: app.storage});
  return stores[storeName].getState();
}

export const getHeading = name => screen.getByRole('heading', {name});

export const getMarkedCells = () =>
  screen
    .queryAllByTestId('form-cell')
    .filter(cell => cell.props['aria-selected']);
