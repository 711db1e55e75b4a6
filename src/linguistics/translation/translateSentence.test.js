import {createSampleTranslator} from '../../../test/support/createSampleTranslator.js';

const {translateText} = createSampleTranslator({
  extraEntries: `
siil | noun | A1
  forms: siil, siili, siili, siili, siilide, siile
  sense: hedgehog

otsust tegema | verb
  conjugation: otsust + tegema
  sense: decide

kodus olema | verb
  conjugation: kodus + olema
  sense: be well versed`,
});

test.each([
  ['Vastuvõtt jääb homme ära.', 'The reception is cancelled tomorrow.'],
  ['Kirjutage lepingule alla.', 'Sign the contract.'],
  ['Üür on 600 eurot kuus.', 'The rent is 600 euros per month.'],
  ['Ta peab maksma.', 'He/she must pay.'],
  ['Ta peab sünnipäeva.', 'He/she holds a birthday.'],
  ['Mul pole aega.', 'I do not have time.'],
  ['Ema viis viis last kooli.', 'Mother took five children to school.'],
  ['PARKIMINE KEELATUD!', 'Parking is forbidden!'],
])('translates "%s"', async (text, expected) => {
  expect(await translateText(text)).toBe(expected);
});

test('translates an idiom that has only a definition word by word', async () => {
  expect(await translateText('Ta läks poodi ja võttis jalad selga.')).toBe(
    'He/she went to the shop and took legs on the back.',
  );
});

test('prefers the literal meaning to a minor expression with "olema"', async () => {
  expect(await translateText('Ema on kodus.')).toBe('Mother is at home.');
});

test.each([
  [
    'is the subject of a passive',
    'Otsus tehakse homme.',
    'The decision is made tomorrow.',
  ],
  ['has an adjective', 'Ma tegin hea otsuse.', 'I made a good decision.'],
])('keeps the noun of a phrasal verb when it %s', async (_, text, expected) => {
  expect(await translateText(text)).toBe(expected);
});

test('brackets an English word that stands in for a missing translation', async () => {
  expect(await translateText('Siil magab.', 'de')).toBe('[Hedgehog] schläft.');
});

test('keeps an unknown word as it was written', async () => {
  expect(await translateText('Ma näen brrxq.')).toBe('I see brrxq.');
});

test('translates a compound outside the dictionary from its parts', async () => {
  expect(await translateText('Rongipilet on odav.')).toBe(
    'The train ticket is cheap.',
  );
});

test('translates a derived word from its base', async () => {
  expect(await translateText('Mulle meeldib ujumine.')).toBe(
    'I like swimming.',
  );
});
