import {splitChangedLetters} from './spellingDifference.js';

const markChanges = (term, word) =>
  splitChangedLetters(term, word)
    .map(({text, isChanged}) => (isChanged ? `[${text}]` : text))
    .join('');

test.each([
  ['each restored diacritic', 'sunnipaev', 's[ü]nnip[ä]ev'],
  ['a missing letter', 'ramat', 'ra[a]mat'],
  ['swapped letters', 'kiirsu', 'kiir[us]'],
  ['the letter that replaces a digraph', 'shokolaad', '[š]okolaad'],
  ['nothing for an extra letter', 'eksiima', 'eksima'],
  ['nothing for letter case', 'eesti', 'Eesti'],
])('marks %s', (_, term, expected) => {
  const word = expected.replace(/[[\]]/g, '');

  expect(markChanges(term, word)).toBe(expected);
});
