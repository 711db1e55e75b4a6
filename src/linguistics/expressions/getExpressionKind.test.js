import {getExpressionKind} from './getExpressionKind.js';

test.each([
  ['aru saama', 'phrasalVerb'],
  ['jalgu selga võtma', 'idiom'],
  ['magama nagu nott', 'idiom'],
  ['tere hommikust', 'phrase'],
  ['üle maailma', 'phrase'],
])('classifies "%s" as %s', (lemma, expectedKind) => {
  expect(getExpressionKind(lemma)).toBe(expectedKind);
});
