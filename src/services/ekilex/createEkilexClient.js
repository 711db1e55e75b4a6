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

  return {
    searchMeanings: (pattern, signal) =>
      getJson(
        `/meaning/search/${encodeURIComponent(pattern)}/${DATASET_CODE}`,
        {
          parse: parseMeaningSearch,
          signal,
        },
      ),

    searchWords: (pattern, signal) =>
      getJson(`/word/search/${encodeURIComponent(pattern)}/${DATASET_CODE}`, {
        parse: parseWordSearch,
        signal,
      }),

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
