import {isCapitalized} from '../../analysis/letterCase.js';
import {isNoun} from '../../analysis/readings.js';
import {getGrammar} from '../languages/getGrammar.js';
import {isName} from '../parsing/wordClasses.js';
import {chooseEquivalent} from '../senses/chooseEquivalent.js';
import {findPlaceName} from '../senses/placeNames.js';

export const createEquivalent = (text, {lang}) => ({
  text,
  values: [text],
  lang,
});

const choosePartEquivalent = (part, lang) =>
  chooseEquivalent({senses: part.senses ?? []}, lang);

/** Marks an English word in another language, where "gift" would mislead. */
export const markFallback = (text, {lang}, grammar) =>
  lang === grammar.lang ? text : `[${text}]`;

/** A word without senses of its own is translated from its parts. */
function translateParts({parts, suffix}, grammar) {
  const equivalents = parts.map(part =>
    choosePartEquivalent(part, grammar.lang),
  );
  if (!equivalents.some(Boolean)) return null;
  const modifierParts = parts.slice(0, -1);
  const head = equivalents.at(-1);
  if (!head) {
    return {
      ...createEquivalent(parts.at(-1).lemma, grammar),
      isUninflected: true,
      modifierParts,
    };
  }
  const derive = getGrammar(head.lang).derivations[suffix];
  return {
    ...head,
    text: derive ? derive(head.text) : head.text,
    isUninflected: Boolean(suffix) && !derive,
    modifierParts,
  };
}

/** A name that English also leaves unchanged is only respelled. */
function translateName(word, grammar) {
  const placeName = findPlaceName(word.lemma, grammar.lang);
  if (placeName) return createEquivalent(placeName, grammar);
  const equivalent = chooseEquivalent(word, grammar.lang);
  const isTranslated =
    equivalent &&
    isCapitalized(equivalent.text) &&
    equivalent.text !== word.lemma;
  return isTranslated
    ? equivalent
    : createEquivalent(grammar.spellName(word.lemma), grammar);
}

/**
 * Returns {text, values, lang} for word, or null if it has no translation. lang
 * is 'en' if the language of grammar has none.
 */
export function translateWord(word, grammar, hints) {
  const {concept, lemma, pos} = word;
  if (concept) {
    const text = concept === 'omitted' ? '' : grammar.words[concept];
    return createEquivalent(text, grammar);
  }
  if (word.source === 'number') {
    return createEquivalent(
      pos === 'ordinal' ? grammar.formatOrdinal(lemma) : lemma,
      grammar,
    );
  }
  if (isName(word)) return translateName(word, grammar);
  // "5-aastane" (5-year-old)
  if (/^\d+-aastane$/.test(lemma)) {
    return createEquivalent(
      lemma.replace('-aastane', grammar.words.yearsOldSuffix),
      grammar,
    );
  }
  return (
    chooseEquivalent(word, grammar.lang, hints) ?? translateParts(word, grammar)
  );
}

/** "lasteaia|tasu" is "kindergarten fee" or "fee of kindergarten". */
function addCompoundModifier(headText, part, grammar) {
  const equivalent = choosePartEquivalent(part, grammar.lang);
  const text = equivalent
    ? markFallback(equivalent.text, equivalent, grammar)
    : part.surface;
  return grammar.joinCompound(text, headText);
}

function inflectEquivalent(word, {text, lang, isUninflected}, agreement) {
  if (
    !agreement ||
    isUninflected ||
    word.source === 'number' ||
    word.pos === 'adverb'
  ) {
    return text;
  }
  const {inflectNoun, inflectModifier} = getGrammar(lang);
  return isNoun(word)
    ? inflectNoun(text, agreement)
    : inflectModifier(text, agreement);
}

/**
 * Returns the translation of word, inflected for agreement ({case, number,
 * gender, isAnimate}) if given. An untranslated word stays as it was written.
 */
export function renderWord(word, grammar, agreement) {
  const {equivalent} = word;
  if (!equivalent) return word.surface;
  const text = markFallback(
    inflectEquivalent(word, equivalent, agreement),
    equivalent,
    grammar,
  );
  return (equivalent.modifierParts ?? []).reduceRight(
    (headText, part) => addCompoundModifier(headText, part, grammar),
    text,
  );
}
