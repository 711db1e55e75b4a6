import {fireEvent, screen, within} from '@testing-library/react-native';
import {advanceTime, pressControl} from './launchApp.js';

export const SEARCH_DEBOUNCE_MS = 300;
// Longer than one window of the request rate limit.
const LOOKUP_TIME_MS = 1200;

export const getSearchField = () => screen.getByRole('searchbox');

// Each step renders what has arrived, and those components start the next lookups.
async function waitForLookups() {
  await advanceTime(LOOKUP_TIME_MS);
  await advanceTime(LOOKUP_TIME_MS);
}

/** Replaces the text of the search field and waits for the rows and their glosses. */
export async function typeQuery(text) {
  fireEvent.changeText(getSearchField(), text);
  await advanceTime(SEARCH_DEBOUNCE_MS);
  await waitForLookups();
}

/** Searches for query and opens the first row whose headword is lemma. */
export async function openWord(lemma, query = lemma) {
  await typeQuery(query);
  const titlePattern = new RegExp(`^${lemma}[¹²³]?$`);
  const rows = await screen.findAllByTestId('search-result');
  const row = rows.find(
    item => within(item).queryAllByText(titlePattern).length > 0,
  );
  if (!row) throw new Error(`No row for query "${query}" has lemma "${lemma}"`);
  fireEvent.press(row);
  await waitForLookups();
}

/** Types text and opens its breakdown. The interface must be in English. */
export async function openSentence(text) {
  await typeQuery(text);
  await pressControl('Translate sentence');
  await waitForLookups();
}
