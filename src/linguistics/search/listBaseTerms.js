import pluralize from 'pluralize';
import {loadVerbData} from '../translation/languages/english/loadVerbData.cjs';
import {INFLECTION_RULES_BY_LANGUAGE} from './inflectionRules.js';

const LEADING_MARKERS = {
  en: /^(to|an?|the) /,
  fr: /^((de )?(la |l')|(les?|une?|du|des) )/,
  de: /^(der|die|das|eine?|zu) /,
};
const INFINITIVE_MARKERS = ['to ', 'zu '];
// Shorter words that end in s are rarely plurals: "his", "yes".
const MIN_PLURAL_LENGTH = 4;
// Each base term costs a request.
const MAX_BASE_TERM_COUNT = 4;

// Built on first use, to keep it out of the app's launch.
let verbEntries;

function findEnglishBaseTerm(term) {
  verbEntries ??= Object.entries(loadVerbData());
  const verbEntry = verbEntries.find(
    ([infinitive, forms]) => infinitive !== term && forms.includes(term),
  );
  if (verbEntry) return {term: verbEntry[0], pos: 'verb'};
  const singular = pluralize.singular(term);
  const isShortSuffixed = term.endsWith('s') && term.length < MIN_PLURAL_LENGTH;
  return singular === term || isShortSuffixed
    ? null
    : {term: singular, pos: 'noun'};
}

function applyInflectionRules(term, lang) {
  return INFLECTION_RULES_BY_LANGUAGE[lang]
    .filter(([pattern]) => term.match(pattern))
    .flatMap(([pattern, replacements, pos]) =>
      replacements.map(text => ({term: term.replace(pattern, text), pos})),
    )
    .slice(0, MAX_BASE_TERM_COUNT);
}

/**
 * Returns how the dictionary may list a term of lang, as [{term, pos}]: "go" for
 * "to go" and for "went", "книга" for "книгу".
 */
export function listBaseTerms(term, lang) {
  const marker = LEADING_MARKERS[lang]?.exec(term)?.[0];
  if (marker) {
    const pos = INFINITIVE_MARKERS.includes(marker) ? 'verb' : 'noun';
    return [{term: term.slice(marker.length), pos}];
  }
  const englishTerm = lang === 'en' && findEnglishBaseTerm(term);
  if (englishTerm) return [englishTerm];
  return term.includes(' ') ? [] : applyInflectionRules(term, lang);
}
