import {findFunctionWords} from './function-words/functionWords.js';
import {ESTONIAN} from './languages.js';
import {createWordSet} from './tables.js';

export const UNKNOWN_LANGUAGE = 'unknown';

const WORD_PATTERN = /[\p{L}\p{M}]+/gu;
const CYRILLIC_LETTER_PATTERN = /[\u0400-\u04ff]/;

// Letters, letter sequences and endings that are rare in the other languages of
// the script. A single ä, ö or ü is no evidence: German also has them.
const SPELLING_PATTERNS = {
  et: /[õšž]|ää|öö|üü|ii|uu|.ih|..([aeu]b|[aeiu]ga|sid|vad|tud|nud|akse)$/,
  en: /^(th|wh)|ght/,
  fr: /[àâçéèêëîïôùûœ]|eau/,
  de: /ß|^sch[^o]|...(ung|keit|heit|lich)$/,
  ru: /[ыэёъ]/,
  uk: /[іїєґ]/,
};

const FREQUENT_WORDS = {
  en: createWordSet(`
    the a an i you he she it we they me my your his her our their this that is
    are am was were be been do does did have has had will would can not no to
    of in on at for with from by and or but if what how up out please good`),
  fr: createWordSet(`
    le la les l un une des du de d je j tu il elle nous vous ils on me te se ma
    ta sa mon ton son ce c est suis es sont ai as a ont ne n pas et ou mais que
    qu qui dans sur pour avec en au oui merci bonjour comment`),
  de: createWordSet(`
    der die das den dem des ein eine einen ich du er sie es wir ihr mein meine
    mir mich ist bin bist sind war habe hat haben nicht kein keine und oder aber
    zu in im an am auf mit von für über wie was wo ja nein bitte danke guten`),
  ru: createWordSet('и что как он она они его нет да с из меня'),
  uk: createWordSet('що як це вона вони ми ви ти його та й з дуже дякую'),
};

/** Returns the distinct words of text in lower case. */
export function extractWords(text) {
  return [...new Set(text.normalize('NFC').toLowerCase().match(WORD_PATTERN))];
}

function countEvidence(words, lang, isEstonianForm) {
  const isKnownWord = word =>
    lang === ESTONIAN
      ? findFunctionWords(word).length > 0 || isEstonianForm(word)
      : FREQUENT_WORDS[lang].has(word);
  return words.filter(
    word => SPELLING_PATTERNS[lang].test(word) || isKnownWord(word),
  ).length;
}

/**
 * Returns the language that explains the most words of text, or 'unknown' on a
 * tie. isEstonianForm(word) tells whether a lower-case word is a known Estonian
 * form. Cyrillic text is never 'unknown', since it cannot be Estonian: without
 * evidence of Ukrainian it is 'ru'.
 */
export function detectLanguage(text, isEstonianForm) {
  const words = extractWords(text);
  const getCount = lang => countEvidence(words, lang, isEstonianForm);

  const cyrillicWords = words.filter(word =>
    CYRILLIC_LETTER_PATTERN.test(word),
  );
  if (cyrillicWords.length > words.length / 2) {
    return getCount('uk') > getCount('ru') ? 'uk' : 'ru';
  }

  const [best, second] = [ESTONIAN, 'en', 'fr', 'de']
    .map(lang => ({lang, count: getCount(lang)}))
    .sort((left, right) => right.count - left.count);
  return best.count > second.count ? best.lang : UNKNOWN_LANGUAGE;
}
