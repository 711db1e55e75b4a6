import {truncateText} from '../../linguistics/tokenize.js';
import {glossSentence} from '../../linguistics/translation/glossSentence.js';

const CACHE_KIND = 'sentence';

function createResult(analysis, lang) {
  const {text, isPartial, errorKind} = analysis;
  const glosses = glossSentence(analysis, lang);
  return {text, lang, translation: null, ...glosses, isPartial, errorKind};
}

export function createSentenceService({analyzer, translation, cache, network}) {
  // A translation that omits a word would mislead, so none is given.
  async function addTranslation(result, {analysis, signal}) {
    if (result.tokens.some(({status}) => status === 'failed')) return result;
    try {
      const {text, lang} = result;
      return {
        ...result,
        translation: await translation.translate(text, lang, {
          analysis,
          signal,
        }),
      };
    } catch (error) {
      if (signal?.aborted) throw error;
      const errorKind = network.isOnline()
        ? (error.kind ?? 'server')
        : 'offline';
      return {...result, isPartial: true, errorKind};
    }
  }

  async function loadResult(text, {lang, signal, onProgress}) {
    const cacheId = `${lang}:${text}`;
    const cached = await cache.get(CACHE_KIND, cacheId);
    if (cached && !cached.isStale) return cached.value;

    // A stale result stays on screen until a complete one replaces it.
    if (cached) onProgress?.(cached.value);
    const analysis = await analyzer.analyze(text, {
      signal,
      definitionFallbackLang: lang,
      onProgress:
        onProgress && !cached
          ? progress => onProgress(createResult(progress, lang))
          : undefined,
    });
    const result = await addTranslation(createResult(analysis, lang), {
      analysis,
      signal,
    });
    // Offline, a form is matched only against cached words and may lack readings.
    if (result.isPartial || !analysis.isRankedByLevel || !network.isOnline()) {
      return cached?.value ?? result;
    }
    await cache.set(CACHE_KIND, cacheId, result);
    return result;
  }

  /**
   * Resolves to the SentenceResult of rawText in lang, also when lookups fail.
   * onProgress receives the result so far, first with pending tokens.
   */
  async function getBreakdown(rawText, {lang, signal, onProgress}) {
    const {text, isTruncated} = truncateText(rawText);
    const result = await loadResult(text, {
      lang,
      signal,
      onProgress:
        onProgress && (progress => onProgress({...progress, isTruncated})),
    });
    return {...result, isTruncated};
  }

  return {getBreakdown, clearCache: () => cache.clear(CACHE_KIND)};
}
