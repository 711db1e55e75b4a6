import {tapControl} from './actions.js';

/** Focuses the search field and replaces its text. */
export const typeQuery = (page, t, text) =>
  page.getByRole('searchbox', {name: t('search:field.label')}).fill(text);

/** Searches for query and opens the first row whose headword is lemma. */
export async function openWord(page, t, lemma, query = lemma) {
  await typeQuery(page, t, query);
  await page
    .getByTestId('search-result')
    .getByText(new RegExp(`^${lemma}[¹²³]?$`))
    .first()
    .tap();
}

export async function openSentence(page, t, text) {
  await typeQuery(page, t, text);
  await tapControl(page, t('search:sentence.translate'));
}
