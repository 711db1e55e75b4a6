import pluralize from 'pluralize';
import {loadVerbData} from '../translation/languages/english/loadVerbData.cjs';

const LEADING_MARKERS = {
  en: /^(to|an?|the) /,
  fr: /^(l[ae] |les |une? |l')/,
  de: /^(der|die|das|eine?|zu) /,
};
const INFINITIVE_MARKERS = ['to ', 'zu '];
// Shorter words that end in s are rarely plurals: "his", "yes".
const MIN_PLURAL_LENGTH = 4;

function stripLeadingMarker(term, lang) {
  const marker = LEADING_MARKERS[lang]?.exec(term)?.[0];
  if (!marker) return null;
  const pos = INFINITIVE_MARKERS.includes(marker) ? 'verb' : 'noun';
  return {term: term.slice(marker.length), pos};
}

// Built on first use, to keep it out of the app's launch.
let verbEntries;

function findIrregularInfinitive(term) {
  verbEntries ??= Object.entries(loadVerbData());
  return verbEntries.find(
    ([infinitive, forms]) => infinitive !== term && forms.includes(term),
  )?.[0];
}

function findEnglishBaseForm(term) {
  const infinitive = findIrregularInfinitive(term);
  if (infinitive) return {term: infinitive, pos: 'verb'};
  const singular = pluralize.singular(term);
  const isShortSuffixed = term.endsWith('s') && term.length < MIN_PLURAL_LENGTH;
  return singular === term || isShortSuffixed
    ? null
    : {term: singular, pos: 'noun'};
}

/**
 * Returns how the dictionary may list a term of lang, as {term, pos}, or null:
 * "go" for "to go" and for "went", "maison" for "la maison".
 */
export function findBaseTerm(term, lang) {
  return (
    stripLeadingMarker(term, lang) ??
    (lang === 'en' ? findEnglishBaseForm(term) : null)
  );
}
