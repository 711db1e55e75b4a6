import {createHttpClient} from '../http/createHttpClient.js';
import {DictionaryError} from '../http/DictionaryError.js';
import {parseLemmaPage} from './parseLemmaPage.js';

const MAX_PAGE_SIZE = 500;

/** Returns the client of etLex, EKI's CEFR word lists. It needs no key. */
export function createEtlexClient({config, httpAdapter, network, queue}) {
  const {getJson} = createHttpClient({
    baseUrl: config.etlexUrl,
    httpAdapter,
    network,
  });

  function fetchPage(level, pageIndex) {
    const offset = pageIndex * MAX_PAGE_SIZE;
    const path = `/projects/etLex/lemmas?level=${level}&limit=${MAX_PAGE_SIZE}&offset=${offset}`;
    return queue.runRequest(path, signal =>
      getJson(path, {parse: parseLemmaPage, signal}),
    );
  }

  /** Resolves to the level's [{wordId, lemma, pos}]. A wordId can repeat. */
  async function getLevelList(level) {
    // etLex counts offset from 1, so its first two pages overlap.
    const rowsById = new Map();
    const addPage = page =>
      page.rows.forEach(({rowId, ...row}) => rowsById.set(rowId, row));

    const firstPage = await fetchPage(level, 0);
    const pageCount = Math.ceil(firstPage.totalCount / MAX_PAGE_SIZE);
    const pages = await Promise.all(
      Array.from({length: pageCount}, (_, pageIndex) =>
        pageIndex === 0 ? firstPage : fetchPage(level, pageIndex),
      ),
    );
    if (pages.some(page => page.rows.length === 0)) {
      throw new DictionaryError(
        'malformed',
        `Level ${level} has an empty page within its ${firstPage.totalCount} rows`,
      );
    }
    pages.forEach(addPage);
    if (rowsById.size < firstPage.totalCount) {
      addPage(await fetchPage(level, pageCount));
    }
    return [...rowsById.values()].filter(row => row.wordId && row.lemma);
  }

  return {getLevelList};
}
