import {TRANSLATION_LANGUAGES} from '../../linguistics/languages.js';
import {toList} from '../http/responseLists.js';
import {toStressedText} from './ekilexText.js';
import {LANGUAGES_BY_CODE} from './ekilexValues.js';
import {isUsableWord} from './parseSearchResults.js';

const MAX_NEAR_SYNONYM_COUNT = 3;

const getWordRows = synonyms =>
  synonyms.flatMap(synonym => toList(synonym.words)).filter(isUsableWord);

const getUniqueValues = rows => [
  ...new Set(
    rows.map(row => toStressedText(row.wordValuePrese ?? row.wordValue)),
  ),
];

function parseEquivalents(synonyms) {
  const equivalents = synonyms.filter(({type}) => type === 'MEANING_WORD');
  return getUniqueValues(
    getWordRows(equivalents).filter(row => row.lexemePublic),
  );
}

function parseNearSynonyms(synonyms) {
  const closestFirst = synonyms
    .filter(({type}) => type === 'MEANING_REL')
    .sort((a, b) => b.weight - a.weight);
  return getUniqueValues(getWordRows(closestFirst)).slice(
    0,
    MAX_NEAR_SYNONYM_COUNT,
  );
}

/**
 * Returns a lexeme's {translations, nearSynonyms}, both keyed by language. A
 * near synonym can mislead (kohus "duty" lists "oppression"), so it is kept
 * apart, and only for a language that has no true equivalent.
 */
export function parseSynonyms(lexeme) {
  const translations = {};
  const nearSynonyms = {};
  for (const group of toList(lexeme.synonymLangGroups)) {
    const lang = LANGUAGES_BY_CODE[group.lang];
    if (!TRANSLATION_LANGUAGES.includes(lang)) continue;

    const synonyms = toList(group.synonyms);
    const equivalents = parseEquivalents(synonyms);
    if (equivalents.length > 0) {
      translations[lang] = equivalents;
      continue;
    }
    const relatedValues = parseNearSynonyms(synonyms);
    if (relatedValues.length > 0) nearSynonyms[lang] = relatedValues;
  }
  return {translations, nearSynonyms};
}
