import {UNKNOWN_LANGUAGE} from '../../linguistics/detectLanguage.js';
import {listsTranslation} from '../../linguistics/glosses.js';
import {parseMorphCode} from '../../linguistics/morphCodes.js';
import {parseQuery} from '../../linguistics/search/parseQuery.js';
import {REQUEST_PRIORITY} from '../http/requestPriority.js';
import {createSearchLookups} from './createSearchLookups.js';
import {findExactSections} from './findExactSections.js';
import {findSections} from './findSections.js';

const MIN_SENTENCE_WORD_COUNT = 2;
const ESTONIAN_VOWELS = /[õäöü]/i;
const CYRILLIC_LANGUAGES = ['ru', 'uk'];
// Sections that are listed under "No entries for …" when they come first.
const NO_ENTRY_KINDS = ['closeSpellings', 'parts'];

function isEstonianPhrase({wordCount}, sections) {
  return (
    wordCount >= MIN_SENTENCE_WORD_COUNT &&
    sections.some(section => section.kind === 'estonian')
  );
}

// Returns the language to offer in place of lang, or null.
function findSuggestedLanguage({detectedLang}, sections, lang) {
  const matchedLang = sections.find(section => section.lang)?.lang;
  if (matchedLang) return matchedLang === lang ? null : matchedLang;
  const isOtherScript =
    CYRILLIC_LANGUAGES.includes(detectedLang) &&
    !CYRILLIC_LANGUAGES.includes(lang);
  return isOtherScript ? detectedLang : null;
}

/** Creates the service that turns the text of the search field into rows. */
export function createSearchService({
  analyzer,
  dictionary,
  levelIndex,
  translation,
  network,
}) {
  /**
   * Resolves, with no request, to the fields of parseQuery and {detectedLang,
   * isSentence}. isSentence tells whether to offer "Translate sentence".
   */
  async function classifyQuery(rawText, {lang, direction = 'auto'}) {
    const query = parseQuery(rawText);
    const detectedLang = await translation
      .detect(query.text)
      .catch(() => UNKNOWN_LANGUAGE);
    // Evidence of an unselected Latin language is usually chance: "ma" is French too.
    const isForeign = [lang, 'en', ...CYRILLIC_LANGUAGES].includes(
      detectedLang,
    );
    const mayBeEstonian =
      direction === 'auto'
        ? ESTONIAN_VOWELS.test(query.text) || !isForeign
        : direction === 'et-x';
    const isSentence =
      mayBeEstonian && query.wordCount >= MIN_SENTENCE_WORD_COUNT;
    return {...query, detectedLang, isSentence};
  }

  function createContext(query, {lang, direction, signal}) {
    const isCyrillic = CYRILLIC_LANGUAGES.includes(query.detectedLang);
    return {
      term: query.term,
      typedTerm: query.typedTerm,
      lang,
      searchesEstonian: direction !== 'x-et' && !isCyrillic,
      searchesTranslations: direction !== 'et-x',
      index: levelIndex.getSnapshot(),
      lookups: createSearchLookups({dictionary, analyzer, network, signal}),
    };
  }

  /** Resolves to whether rawText is a sentence, and not an entry such as "ice cream". */
  async function isSentenceOnly(rawText, options) {
    const query = await classifyQuery(rawText, options);
    if (!query.isSentence || !query.term) return query.isSentence;
    const {sections} = await findExactSections(createContext(query, options));
    return sections.length === 0;
  }

  /**
   * Resolves to {query, sections, hasEntries, offersSentence, suggestedLang,
   * isPartial, errorKind}, also when lookups fail. options is {lang, direction,
   * signal, onProgress}. onProgress receives each earlier result, to which a
   * later one only appends rows.
   */
  async function searchWords(rawText, {onProgress, ...options}) {
    const query = await classifyQuery(rawText, options);
    const context = createContext(query, options);

    function buildResult(sections) {
      const errorKind = context.lookups.getErrorKind();
      return {
        query,
        sections,
        hasEntries:
          sections.length > 0 && !NO_ENTRY_KINDS.includes(sections[0].kind),
        offersSentence: query.isSentence || isEstonianPhrase(query, sections),
        suggestedLang: findSuggestedLanguage(query, sections, context.lang),
        isPartial: errorKind !== null,
        errorKind,
      };
    }
    const reportProgress = sections => onProgress?.(buildResult(sections));

    if (!query.term) return buildResult([]);
    if (query.isSentence) reportProgress([]);
    return buildResult(await findSections(context, reportProgress));
  }

  /** Resolves to the glosses of row, which a suggested row does not carry. */
  async function loadRowGlosses(row, {signal} = {}) {
    const priority = REQUEST_PRIORITY.visible;
    return row.glosses ?? dictionary.getGlosses(row, {signal, priority});
  }

  /**
   * Resolves to the translation of the word's main sense if row was found by a
   * minor one, else to null: "house" finds "tuba", which is mainly "room".
   */
  async function loadRowMainTranslation(row, {lang, signal}) {
    const priority = REQUEST_PRIORITY.visible;
    const [mainSense] = await dictionary.getSenses(row, {signal, priority});
    const translations = mainSense?.translations[lang] ?? [];
    const isShown = translations.some(value =>
      listsTranslation(row.glosses[lang] ?? '', value),
    );
    return isShown ? null : (translations[0] ?? null);
  }

  /** Resolves to the morph codes of row.form, in paradigm order. */
  async function loadRowFormCodes(row, {signal} = {}) {
    const priority = REQUEST_PRIORITY.visible;
    const {forms} = await dictionary.getParadigm(row.wordId, {
      signal,
      priority,
    });
    const matches = forms.filter(form => form.value === row.form);
    const codes = [...new Set(matches.map(form => form.code))];
    // Without "ei" before it, "tee" is the imperative, not the negative.
    const positiveCodes = codes.filter(
      code => !parseMorphCode(code).isNegative,
    );
    return positiveCodes.length > 0 ? positiveCodes : codes;
  }

  return {
    searchWords,
    isSentenceOnly,
    loadRowGlosses,
    loadRowMainTranslation,
    loadRowFormCodes,
  };
}
