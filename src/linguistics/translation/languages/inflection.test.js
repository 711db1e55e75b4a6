import {createClassRows, replaceEnding} from './inflection.js';

const ROWS = {er: 'e ons', ger: 'ge geons', '^aller': 'vais ?', a: '- as'};

test('replaces the longest matching ending', () => {
  expect(replaceEnding('manger', ROWS, 1)).toBe('mangeons');
});

test('applies a row that starts with "^" only to the whole word', () => {
  expect(
    ['aller', 'installer'].map(word => replaceEnding(word, ROWS, 0)),
  ).toEqual(['vais', 'installe']);
});

test('reads "-" as an empty ending', () => {
  expect(replaceEnding('rosa', ROWS, 0)).toBe('ros');
});

test('returns undefined for a form marked "?"', () => {
  expect(replaceEnding('aller', ROWS, 1)).toBeUndefined();
});

test('returns undefined when no ending matches', () => {
  expect(replaceEnding('voir', ROWS, 0)).toBeUndefined();
});

test('creates one row for each stem of a class', () => {
  expect(createClassRows('^ri souri', 're', 's -')).toEqual({
    '^rire': 'ris ri',
    sourire: 'souris souri',
  });
});
