import {sortByEstonianAlphabet} from './estonianAlphabet.js';

const sortLemmas = lemmas =>
  sortByEstonianAlphabet(lemmas.map(lemma => ({lemma}))).map(
    word => word.lemma,
  );

test.each([
  [
    'š and z after s, and õäöü after w',
    ['sai', 'šokolaad', 'zoo', 'tee', 'vesi', 'õun', 'äri', 'öö', 'üks'],
  ],
  ['capitals with their lower-case letters', ['auto', 'Eesti', 'ema']],
  ['an expression before a longer word', ['aru', 'aru saama', 'aruanne']],
  ['a foreign accent with its base letter', ['de', 'déjà vu', 'diivan']],
  ['digits before letters', ['3D', 'aasta']],
])('sorts %s', (_, expectedLemmas) => {
  expect(sortLemmas([...expectedLemmas].reverse())).toEqual(expectedLemmas);
});
