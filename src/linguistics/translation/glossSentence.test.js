import {createSampleTranslator} from '../../../test/support/createSampleTranslator.js';

const {getBreakdown} = createSampleTranslator({
  extraEntries: `
siil | noun | A1
  forms: siil, siili, siili, siili, siilide, siile
  sense: hedgehog

range | adjective | B1
  forms: range, range, ranget, -, rangete, rangeid
  sense: strict

rangelt | adverb
  sense: -

käega lööma | verb
  conjugation: käega + lööma
  sense: stop caring about the outcome`,
});

async function listGlosses(text, lang) {
  const {tokens} = await getBreakdown(text, lang);
  return tokens.map(({gloss}) => gloss);
}

test('shows the tense of a verb and the meaning of a case ending', async () => {
  expect(await listGlosses('Ta läks poodi')).toEqual([
    'he/she',
    'went',
    'to the shop',
  ]);
});

test('inflects glosses in the translation language', async () => {
  expect(await listGlosses('Mul pole aega', 'ru')).toEqual([
    'у меня',
    'нет',
    'времени',
  ]);
});

test('leaves the meaning of a postposition to its own chip', async () => {
  expect(await listGlosses('laua all')).toEqual(['table', 'under']);
});

test('leaves the negation to the chip of "ei"', async () => {
  expect(await listGlosses('Ma ei tea')).toEqual(['I', 'not', 'know']);
});

test('shows the negation of -mata on its own word', async () => {
  expect(await listGlosses('Leping on lugemata')).toEqual([
    'contract',
    'is',
    'not read',
  ]);
});

test('divides a compound tense between its two words', async () => {
  expect(await listGlosses('Ta on tulnud')).toEqual(['he/she', 'has', 'come']);
});

test('keeps the gloss of each word in an expression of three words', async () => {
  expect(await listGlosses('Ta võttis jalad selga', 'ru')).toContain('ноги');
});

test('keeps the gloss of each word in an expression that stands alone', async () => {
  expect(await listGlosses('ära jääma')).toContain('away');
});

test('gives both words of a two-word expression its meaning', async () => {
  expect(await listGlosses('Kontsert jääb homme ära')).toEqual([
    'concert',
    'is cancelled',
    'tomorrow',
    'is cancelled',
  ]);
});

test('keeps literal glosses when the meaning is too long for a chip', async () => {
  expect(await listGlosses('Ta lööb käega')).toEqual([
    'he/she',
    'hits',
    'with a hand',
  ]);
});

test('gives numbers, punctuation and unknown words no gloss', async () => {
  expect(await listGlosses('600 brrxq!')).toEqual([null, null, null]);
});

test('glosses a number before a dot as an ordinal', async () => {
  expect((await listGlosses('12. päeval'))[0]).toBe('12th');
});

test('glosses an untranslated adverb from its adjective', async () => {
  expect(await listGlosses('rangelt')).toEqual(['strictly']);
});

test('does not repeat a name or an address as its own gloss', async () => {
  expect(await listGlosses('info@example.ee')).toEqual([null]);
});

test('falls back to the English gloss, with its language', async () => {
  const {tokens} = await getBreakdown('Ma mängin siiliga', 'de');

  expect(tokens[2]).toMatchObject({gloss: 'with a hedgehog', glossLang: 'en'});
});

test('falls back to the Estonian definition of an untranslated expression', async () => {
  const {expressions} = await getBreakdown('Ta võttis jalad selga.');

  expect(expressions).toMatchObject([
    {meaning: expect.any(String), meaningLang: 'et'},
  ]);
});
