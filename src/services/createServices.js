import {createCache} from './cache/createCache.js';
import {createDictionaryService} from './dictionary/createDictionaryService.js';
import {createEkilexClient} from './ekilex/createEkilexClient.js';
import {createEtlexClient} from './etlex/createEtlexClient.js';
import {createFormsTrainerService} from './forms-trainer/createFormsTrainerService.js';
import {createRequestQueue} from './http/createRequestQueue.js';
import {createLearningService} from './learning/createLearningService.js';
import {createLevelIndexService} from './level-index/createLevelIndexService.js';
import {createSearchService} from './search/createSearchService.js';
import {createSentenceAnalyzer} from './sentences/createSentenceAnalyzer.js';
import {createSentenceService} from './sentences/createSentenceService.js';
import {createTranslationService} from './translation/createTranslationService.js';

/**
 * Connects the app's services, without any I/O. Whatever differs between the
 * phone, the dev entry, the tests and the scripts is an argument.
 *
 * - config: the result of readNetworkConfig
 * - storage: AsyncStorage's interface
 * - httpAdapter: an axios adapter; undefined selects axios's default
 * - network: the result of createNetworkState
 * - translation: an optional replacement for the literal translation service
 */
export function createServices({
  config,
  storage,
  httpAdapter,
  network,
  resolveMediaSource,
  supportStore,
  translation: translationOverride,
  clock = Date,
  random = Math.random,
  maxRequestsPerSecond,
}) {
  const cache = createCache({storage, clock});
  const clientOptions = {config, httpAdapter, network};
  // Ekilex and etLex are separate hosts, so each has its own rate limit.
  const createQueue = () => createRequestQueue({network, maxRequestsPerSecond});

  const levelIndex = createLevelIndexService({
    etlex: createEtlexClient({...clientOptions, queue: createQueue()}),
    cache,
    network,
  });
  const dictionary = createDictionaryService({
    ekilex: createEkilexClient(clientOptions),
    queue: createQueue(),
    levelIndex,
    cache,
    clock,
  });

  const wordSources = {dictionary, levelIndex};
  const analyzer = createSentenceAnalyzer(wordSources);
  const translation =
    translationOverride ?? createTranslationService({...wordSources, analyzer});

  return {
    dictionary,
    levelIndex,
    translation,
    search: createSearchService({
      ...wordSources,
      analyzer,
      translation,
      network,
    }),
    sentences: createSentenceService({analyzer, translation, cache, network}),
    learning: createLearningService({...wordSources, network, clock, random}),
    formsTrainer: createFormsTrainerService({...wordSources, network, random}),
    support: supportStore,
    cache,
    releaseCacheSpace: cache.releaseSpace,
    network,
    storage,
    resolveMediaSource,
    clock,
    random,
  };
}
