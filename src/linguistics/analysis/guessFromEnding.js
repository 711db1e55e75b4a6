import {CASE_ENDINGS_BY_CODE} from '../morphCodes.js';
import {createAnalysis} from './createAnalysis.js';

// -ni, -na and -ta are omitted: they end many names (Toni, Olena, Anita).
const GUESSED_CASE_CODES = ['Ill', 'El', 'Abl', 'Tr', 'All', 'Kom', 'In', 'Ad'];
const ENDING = GUESSED_CASE_CODES.map(code => CASE_ENDINGS_BY_CODE[code]).join(
  '|',
);

// NATO-ga, NATOga, Tom'ile and 5-le show where the base form ends.
const MARKED_ENDING = new RegExp(
  `^(?:(.+)[-'’\`´]|(.*[\\p{Lu}\\d]{2}))(i?(?:${ENDING})|i)$`,
  'u',
);
// An ending follows the vowel of the genitive: Olena + le.
const PLAIN_ENDING = new RegExp(`^(.{2,}[aeiouy])(${ENDING})$`);
// A foreign word that ends in a consonant adds -i: Tom, Tomi, Tomile.
const FOREIGN_STEM_VOWEL = /([bcfmqwxz]|[^n]n|ck|[cst]h|[eo]r)i$/;

function getSingularCode(ending) {
  const caseCode = GUESSED_CASE_CODES.find(
    code => CASE_ENDINGS_BY_CODE[code] === ending.replace(/^i/, ''),
  );
  return `Sg${caseCode ?? 'G'}`;
}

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
