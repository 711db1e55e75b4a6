import {createHttpClient} from '../http/createHttpClient.js';
import {DictionaryError} from '../http/DictionaryError.js';
import {DATASET_CODE} from './ekilexValues.js';
import {parseParadigmDetails} from './parseParadigms.js';
import {
  parseFormSearch,
  parseMeaningSearch,
  parseWordSearch,
} from './parseSearchResults.js';
import {parseWordDetails} from './parseWordDetails.js';

/** Returns one method per Ekilex endpoint. Each sends one request at once. */
export function createEkilexClient({config, httpAdapter, network}) {
  const {getJson} = createHttpClient({
    baseUrl: config.ekilexUrl,
    headers: {'ekilex-api-key': config.ekilexApiKey},
    httpAdapter,
    network,
  });

  const createSearch = (resource, parse) => (pattern, signal) => {
    const path = `/${resource}/search/${encodeURIComponent(pattern)}`;
    return getJson(`${path}/${DATASET_CODE}`, {parse, signal});
  };

  return {
    searchMeanings: createSearch('meaning', parseMeaningSearch),
    searchWords: createSearch('word', parseWordSearch),

    searchForm: (form, signal) =>
      getJson(`/form/search/${encodeURIComponent(form)}`, {
        parse: parseFormSearch,
        signal,
      }),

    getParadigm: (wordId, signal) =>
      getJson(`/paradigm/details/${wordId}`, {
        parse: body => parseParadigmDetails(body, config.audioUrl),
        signal,
      }),

    async getWordDetails(wordId, signal) {
      const details = await getJson(`/word/details/${wordId}/${DATASET_CODE}`, {
        parse: parseWordDetails,
        signal,
      });
      if (details) return details;
      throw new DictionaryError('notFound', `Unknown wordId ${wordId}`);
    },
  };
}
