import {createSampleServices} from './createSampleServices.js';

export const listResultRows = result =>
  result.sections.flatMap(section => section.rows);

export const listResultLemmas = result =>
  listResultRows(result).map(row => row.lemma);

export const listSectionKinds = result =>
  result.sections.map(section => section.kind);

/** Resolves to the sample services and searchText(text, options), in English by default. */
export async function createSampleSearch({
  hasLevelIndex = true,
  ...options
} = {}) {
  const services = createSampleServices(options);
  if (hasLevelIndex) await services.levelIndex.load();
  services.fakeEki.requestUrls.length = 0;
  const searchText = (text, searchOptions) =>
    services.search.searchWords(text, {lang: 'en', ...searchOptions});
  return {...services, searchText};
}
