import {createSampleAnalysis} from '../../../test/support/analyzeSample.js';

const {analyze, getExpressionLemmas, getMarkedReading, getMarkedToken} =
  createSampleAnalysis();

const getEnglishTranslations = ({senses}) => senses[0].translations.en;

test('underlines a split phrasal verb without the word between its parts', async () => {
  const {expressions} = await analyze('Vastuvõtt jääb homme ära.');

  expect(expressions).toMatchObject([
    {lemma: 'ära jääma', tokenIndexes: [1, 3]},
  ]);
});

test('finds "sign" in "Kirjutage lepingule alla."', async () => {
  const {expressions} = await analyze('Kirjutage lepingule alla.');

  expect(expressions[0].lemma).toBe('alla kirjutama');
  expect(getEnglishTranslations(expressions[0])).toContain('sign');
});

test('does not join a verb with a particle of the next clause', async () => {
  expect(
    await getExpressionLemmas('Ta kirjutas kirja ja läks alla.'),
  ).not.toContain('alla kirjutama');
});

test.each([
  ['Ema [viis] viis last kooli.', 'viima IndIpfSg3'],
  ['Ema viis viis [last] kooli.', 'laps SgP'],
  ['Üür on 600 eurot [kuus].', 'kuu SgIn'],
  ['[Mul] pole aega.', 'mina SgAd'],
  ['Mul [pole] aega.', 'olema IndPrPsN'],
  ['Mul pole [aega].', 'aeg SgP'],
  ['Ma ei teagi, kas [keegi] tahab kooki.', 'keegi SgN'],
  ['Ma ei teagi, kas keegi tahab [kooki].', 'kook SgP'],
])('reads "%s" as %s', async (markedText, expectedReading) => {
  expect(await getMarkedReading(markedText)).toBe(expectedReading);
});

test('reads the second "viis" as the numeral', async () => {
  expect(await getMarkedToken('Ema viis [viis] last kooli.')).toMatchObject({
    pos: 'numeral',
  });
});

test.each([
  ['Ta [peab] maksma.', 'must'],
  ['Ta [peab] sünnipäeva.', 'hold'],
])(
  'chooses the homonym in "%s" that means "%s"',
  async (markedText, translation) => {
    expect(getEnglishTranslations(await getMarkedToken(markedText))).toContain(
      translation,
    );
  },
);

test('separates the clitic of "teagi"', async () => {
  const {analyses} = await getMarkedToken(
    'Ma ei [teagi], kas keegi tahab kooki.',
  );

  expect(analyses[0]).toMatchObject({lemma: 'teadma', clitic: 'gi'});
});

test('splits a compound outside the dictionary into headwords', async () => {
  const {analyses} = await getMarkedToken('[Lasteaiakohatasu] tõuseb.');

  expect(analyses[0]).toMatchObject({
    source: 'compound',
    lemma: 'lasteaiakohatasu',
    parts: ['lasteaed', 'koht', 'tasu'].map(lemma => ({
      lemma,
      wordId: expect.any(Number),
    })),
  });
});

test('keeps names as names', async () => {
  const {tokens} = await analyze(
    'Helistage Olenale, ta kolis Harkivist Narva.',
  );
  const names = tokens.filter(({status}) => status === 'name');

  expect(names.map(({lemma}) => lemma)).toEqual(['Olena', 'Harkiv', 'Narva']);
});

test('keeps an amount and a date as one token each', async () => {
  const {tokens} = await analyze('Palume tasuda 45,60 € hiljemalt 15.01.2027.');
  const numbers = tokens.filter(({kind}) => kind === 'number');

  expect(numbers.map(({surface}) => surface)).toEqual(['45,60', '15.01.2027']);
});

test('analyses upper case like lower case', async () => {
  const getAnalyses = async text =>
    (await analyze(text)).tokens.map(({analyses}) => analyses);

  expect(await getAnalyses('PARKIMINE KEELATUD!')).toEqual(
    await getAnalyses('parkimine keelatud!'),
  );
});
