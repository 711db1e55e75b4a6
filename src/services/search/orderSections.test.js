import {orderSections} from './orderSections.js';

// Each argument lists the levels of a section's headword rows.
function orderKinds({estonian = [], diacritics = [], translation = []}) {
  const sections = Object.entries({estonian, diacritics, translation}).map(
    ([kind, levels]) => [
      kind,
      {kind, rows: levels.map(cefr => ({cefr, form: null}))},
    ],
  );
  return orderSections(Object.fromEntries(sections)).map(({kind}) => kind);
}

test('puts Estonian first when neither direction has a level word', () => {
  expect(orderKinds({estonian: [null], translation: [null]})).toEqual([
    'estonian',
    'translation',
  ]);
});

test('puts a respelled level word before a rare exact match', () => {
  expect(orderKinds({estonian: [null], diacritics: ['A1']})).toEqual([
    'diacritics',
    'estonian',
  ]);
});

test('puts a respelling before an equivalent of the same level', () => {
  expect(orderKinds({diacritics: ['A1'], translation: ['A1']})).toEqual([
    'diacritics',
    'translation',
  ]);
});

test('puts an easier equivalent before a respelling', () => {
  expect(orderKinds({diacritics: ['A2'], translation: ['A1']})).toEqual([
    'translation',
    'diacritics',
  ]);
});

test('moves rare Estonian words below common equivalents', () => {
  expect(orderKinds({estonian: ['A1', null], translation: ['A1']})).toEqual([
    'estonian',
    'translation',
    'rareEstonian',
  ]);
});

test('keeps rare Estonian words above rare equivalents', () => {
  expect(orderKinds({estonian: ['A1', null], translation: [null]})).toEqual([
    'estonian',
    'translation',
  ]);
});
