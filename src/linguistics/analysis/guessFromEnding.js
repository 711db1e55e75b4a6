import {findSingularCode} from '../morphCodes.js';
import {createAnalysis} from './createAnalysis.js';

// -ni, -na and -ta are omitted: they end many names (Toni, Olena, Anita).
const ENDING = 'sse|st|lt|ks|le|ga|s|l';

// NATO-ga, NATOga, Tom'ile and 5-le show where the base form ends.
const MARKED_ENDING = new RegExp(
  `^(?:(.+)[-'’\`´]|(.*[\\p{Lu}\\d]{2}))(i?(?:${ENDING})|i)$`,
  'u',
);
// An ending follows the vowel of the genitive: Olena + le.
const PLAIN_ENDING = new RegExp(`^(.{2,}[aeiouy])(${ENDING})$`);
// A foreign word that ends in a consonant adds -i: Tom, Tomi, Tomile.
const FOREIGN_STEM_VOWEL = /([bcfmqwxz]|[^n]n|ck|[cst]h|[eo]r|[eio]v)i$/;

const getSingularCode = ending =>
  findSingularCode(ending.replace(/^i/, '')) ?? 'SgG';

const removeStemVowel = genitive => genitive.replace(FOREIGN_STEM_VOWEL, '$1');

function listGuesses(surface) {
  const marked = MARKED_ENDING.exec(surface);
  if (marked) {
    return [
      {lemma: marked[1] ?? marked[2], formCode: getSingularCode(marked[3])},
    ];
  }
  const nominative = {lemma: surface, formCode: 'SgN'};
  const [, genitive, ending] = PLAIN_ENDING.exec(surface) ?? [];
  if (ending) {
    const lemma = removeStemVowel(genitive);
    return [{lemma, formCode: getSingularCode(ending)}, nominative];
  }
  if (!/[aeiouy]$/i.test(surface)) return [nominative];
  return [nominative, {lemma: removeStemVowel(surface), formCode: 'SgG'}];
}

/**
 * Returns the analyses of a word that the dictionary lacks, from its case
 * ending alone, best first. properties are added to each analysis.
 */
export function guessFromEnding(surface, properties) {
  return listGuesses(surface).map(guess =>
    createAnalysis({...guess, ...properties}),
  );
}
