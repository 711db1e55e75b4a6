import {parsePairs} from '../../../tables.js';

// Letters and groups that Estonian spelling lacks mark a foreign name, whose
// sound cannot be read from its letters.
const ESTONIAN_NAME = /^[A-ZÕÄÖÜŠŽ][a-zõäöüšž]+$/;
const FOREIGN_SPELLING = /[cqwxyz]|[gpst]h|ohn|[^aeioul]le$/i;

const SHARED_LETTERS = parsePairs(`
  a=а b=б d=д e=е f=ф g=г h=х j=й k=к l=л m=м n=н o=о p=п r=р s=с t=т u=у v=в
  š=ш ž=ж ä=я ü=ю ja=я ju=ю jä=я jü=ю`);

/**
 * Returns an Estonian name in Cyrillic, so that it can take case endings.
 * letters holds the spellings that differ between Russian and Ukrainian.
 */
export function transliterateName(name, letters) {
  if (!ESTONIAN_NAME.test(name) || FOREIGN_SPELLING.test(name)) return name;
  const spellings = {...SHARED_LETTERS, ...letters};
  const text = name
    .toLowerCase()
    // "i" is a glide in Kai and Maria.
    .replace(/([aeouõä])i/g, '$1j')
    .replace(/ia$/, 'ija')
    .replace(
      /j[aeuäü]|./g,
      (group, offset) =>
        (offset === 0 && spellings[`^${group}`]) || spellings[group],
    );
  return text[0].toUpperCase() + text.slice(1);
}
