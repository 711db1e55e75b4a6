import {createSampleAnalysis} from '../../../test/support/analyzeSample.js';

const EXTRA_LEMMAS = [
  'alla panema',
  'alles olema',
  'eesti keel',
  'hiljaks jääma',
  'kodus olema',
  'korda saama',
  'magama nagu laps',
  'must leib',
  'selga võtma',
  'vaja olema',
  'ära pidama',
  'ära sööma',
  'ära andma',
  'ära tooma',
  'üle minema',
];

const {analyze, getExpressionLemmas, getMarkedToken} = createSampleAnalysis(
  EXTRA_LEMMAS.map(lemma => `${lemma} | adverb\n  sense: expression`).join(
    '\n\n',
  ),
);

test.each([
  ['in reverse order', 'Ma sain aru.', 'aru saama'],
  ['with a gap', 'Ma ei saa sinust üldse aru.', 'aru saama'],
  ['with a clitic', 'Ma ei saanud arugi.', 'aru saama'],
  [
    'with its object in another case, as the longest match',
    'Ta võttis jalad selga.',
    'jalgu selga võtma',
  ],
  [
    'with the main verb, not the auxiliary',
    'Ta peab ära minema.',
    'ära minema',
  ],
  ['after the only object of the verb', 'Lugesin raamatu läbi.', 'läbi lugema'],
  [
    'with the finite verb, not an attribute',
    'Ta sööb toodud kala ära.',
    'ära sööma',
  ],
  ['with a word that has no entry', 'Ma jäin hiljaks.', 'hiljaks jääma'],
  ['with olema', 'Mul on raha vaja.', 'vaja olema'],
  ['that is a simile', 'Ta magas täna nagu laps.', 'magama nagu laps'],
  ['that is a greeting', 'Tere hommikust!', 'tere hommikust'],
  ['with no verb', 'Räägime homme nelja silma all.', 'nelja silma all'],
  [
    'that is a term with an inflected head',
    'Ta räägib alati eesti keeles.',
    'eesti keel',
  ],
  [
    'that is a term with an inflected adjective',
    'Ma söön täna musta leiba.',
    'must leib',
  ],
])('finds an expression %s', async (_, text, expectedLemma) => {
  expect(await getExpressionLemmas(text)).toEqual([expectedLemma]);
});

test.each([
  ['a preposition', 'Ta läks üle tee.'],
  ['a postposition beside another object', 'Panin raamatu laua alla.'],
  ['the prohibitive "ära"', 'Ära mine!'],
  ['a counted noun', 'Ta sai kaks korda.'],
  ['a word in another clause', 'Kui sa saad, on aru peas.'],
  ['a word beyond another verb', 'Ta andis loa sõita ära.'],
  ['a literal place with olema', 'Ema on kodus.'],
  ['a particle with olema', 'Ta on alles laps.'],
  ['a particle far before the verb', 'Tagasi kodus ta enam ei tule.'],
])('does not form an expression with %s', async (_, text) => {
  expect(await getExpressionLemmas(text)).toEqual([]);
});

test('gives two occurrences of an expression different ids', async () => {
  const {expressions} = await analyze('Ma sain aru ja sina said aru.');

  expect(new Set(expressions.map(({id}) => id)).size).toBe(2);
});

test.each([
  ['the particle as an adverb', 'Lugesin raamatu [läbi].', {pos: 'adverb'}],
  ['a fixed object as partitive', '[Aru] ei saa.', {formCode: 'SgP'}],
  [
    'a second noun as the destination',
    'Ta võttis jalad [selga].',
    {formCode: 'SgAdt'},
  ],
])('inside an expression, reads %s', async (_, markedText, expectedToken) => {
  expect(await getMarkedToken(markedText)).toMatchObject(expectedToken);
});
