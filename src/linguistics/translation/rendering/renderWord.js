import {isNoun} from '../../analysis/readings.js';
import {getGrammar} from '../languages/getGrammar.js';
import {choosePartEquivalent} from '../senses/translateWord.js';

/** Marks an English word in another language, where "gift" would mislead. */
export const markFallback = (text, {lang}, grammar) =>
  lang === grammar.lang ? text : `[${text}]`;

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
