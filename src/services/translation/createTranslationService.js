import {
  detectLanguage,
  extractWords,
} from '../../linguistics/detectLanguage.js';
import {translateSentence} from '../../linguistics/translation/translateSentence.js';

// Detection reads one cache entry per word, so it examines only this prefix.
const DETECTION_SAMPLE_LENGTH = 120;

/** Creates the service that translates and detects languages on the device. */
export function createTranslationService({analyzer, dictionary, levelIndex}) {
  async function isKnownEstonianForm(word) {
    if (levelIndex.getSnapshot()?.findByLemma(word).length > 0) {
      return true;
    }
    // A cache miss rejects.
    const headwords = await dictionary
      .searchForm(word, {cacheOnly: true})
      .catch(() => []);
    return headwords.length > 0;
  }

  return {
    /** Resolves to the literal translation. Analyzes text unless analysis is given. */
    async translate(text, lang, {analysis, signal} = {}) {
      return translateSentence(
        analysis ?? (await analyzer.analyze(text, {signal})),
        lang,
      );
    },

    /** Resolves to a language code or 'unknown', without a network request. */
    async detect(text) {
      const sample = text.slice(0, DETECTION_SAMPLE_LENGTH);
      const words = extractWords(sample);
      const results = await Promise.all(words.map(isKnownEstonianForm));
      return detectLanguage(sample, word => results[words.indexOf(word)]);
    },
  };
}
