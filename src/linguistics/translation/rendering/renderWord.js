import {isNoun} from '../../analysis/readings.js';
import {getGrammar} from '../languages/getGrammar.js';
import {isName} from '../parsing/wordClasses.js';
import {chooseEquivalent} from '../senses/chooseEquivalent.js';

const choosePartEquivalent = (part, lang) =>
  chooseEquivalent({senses: part.senses ?? []}, lang);

/** Marks an English word in another language, where "gift" would mislead. */
export const markFallback = (text, {lang}, grammar) =>
  lang === grammar.lang ? text : `[${text}]`;

/** A word without senses of its own is translated from its parts. */
function translateParts({parts, suffix}, grammar) {
  const head =
    parts.length > 0 && choosePartEquivalent(parts.at(-1), grammar.lang);
  if (!head) return null;
  const derive = getGrammar(head.lang).derivations[suffix];
  return {
    ...head,
    text: derive ? derive(head.text) : head.text,
    isUninflected: Boolean(suffix) && !derive,
    modifierParts: parts.slice(0, -1),
  };
}

/**
 * Returns {text, values, lang} for word, or null if it has no translation. lang
 * is 'en' if the language of grammar has none.
 */
export function translateWord(word, grammar) {
  const {concept, kind, lemma, pos} = word;
  const createEquivalent = text => ({text, values: [text], lang: grammar.lang});
  if (concept)
    return createEquivalent(
      concept === 'omitted' ? '' : grammar.words[concept],
    );
  if (kind === 'number') {
    return createEquivalent(
      pos === 'ordinal' ? grammar.formatOrdinal(lemma) : lemma,
    );
  }
  const equivalent = chooseEquivalent(word, grammar.lang);
  if (isName(word)) {
    // "Eesti" shares its senses with the adjective "eesti" (Estonian).
    const name = word.senses
      .flatMap(({translations}) => translations[grammar.lang] ?? [])
      .find(value => /^\p{Lu}/u.test(value));
    return createEquivalent(name ?? grammar.spellName(lemma));
  }
  return equivalent ?? translateParts(word, grammar);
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
    word.kind === 'number' ||
    word.pos === 'adverb'
  )
    return text;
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
