import {isCapitalized} from '../../analysis/letterCase.js';
import {isName} from '../../analysis/readings.js';
import {getGrammar} from '../languages/getGrammar.js';
import {isYear} from '../parsing/wordClasses.js';
import {chooseEquivalent} from './chooseEquivalent.js';
import {getDefaultHints} from './findSenseHints.js';

export const createEquivalent = (text, {lang}) => ({
  text,
  values: [text],
  lang,
});

export const choosePartEquivalent = (part, lang) =>
  chooseEquivalent({senses: part.senses ?? []}, lang, getDefaultHints(part));

/** A word without senses of its own is translated from its parts. */
function translateParts({parts, suffix}, grammar) {
  const equivalents = parts.map(part =>
    choosePartEquivalent(part, grammar.lang),
  );
  if (!equivalents.some(Boolean)) return null;
  const modifierParts = parts.slice(0, -1);
  const head = equivalents.at(-1);
  if (!head) {
    const estonianHead = createEquivalent(parts.at(-1).lemma, grammar);
    return {...estonianHead, isUninflected: true, modifierParts};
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
  if (word.concept) {
    const numbers = word.lemma.split(/[-–]/);
    const text = grammar.concepts[word.concept].replace(/#/g, () =>
      numbers.shift(),
    );
    return createEquivalent(text, grammar);
  }
  if (word.source === 'number') {
    // A year is an ordinal only in Estonian: "1990. aastal" (in 1990).
    const isOrdinal =
      word.pos === 'ordinal' && grammar.marksOrdinals && !isYear(word);
    return createEquivalent(
      isOrdinal ? grammar.formatOrdinal(word.lemma) : word.lemma,
      grammar,
    );
  }
  if (isName(word)) return translateName(word, grammar);
  return (
    chooseEquivalent(word, grammar.lang, hints) ?? translateParts(word, grammar)
  );
}
