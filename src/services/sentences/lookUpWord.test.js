import {createSampleAnalysis} from '../../../test/support/analyzeSample.js';

const {getMarkedToken} = createSampleAnalysis(`
kodutöö | noun
  forms: kodutöö, kodutöö, kodutööd, -, kodutööde, kodutöid
  sense: -
`);

async function getPartLemmas(markedText) {
  const {analyses} = await getMarkedToken(markedText);
  return analyses[0].parts.map(({lemma}) => lemma);
}

describe('clitics', () => {
  test('finds a function word under a clitic', async () => {
    const {analyses} = await getMarkedToken('See [ongi] kõik.');

    expect(analyses[0]).toMatchObject({lemma: 'olema', clitic: 'gi'});
  });

  test('keeps a common word that ends like a clitic', async () => {
    expect(await getMarkedToken('Ta [tegi] seda.')).toMatchObject({
      lemma: 'tegema',
    });
  });
});

describe('compounds', () => {
  test('takes the base form and the case from the head', async () => {
    expect(await getMarkedToken('Sõidan [koolibussiga].')).toMatchObject({
      status: 'guessed',
      lemma: 'koolibuss',
      formCode: 'SgKom',
    });
  });

  test('restores -mine in a shortened modifier', async () => {
    expect(await getPartLemmas('Kus on [parkimiskoht]?')).toEqual([
      'parkimine',
      'koht',
    ]);
  });

  test('accepts an unknown modifier before a long head', async () => {
    expect(await getPartLemmas('See on [ökoraamat].')).toEqual([
      'öko',
      'raamat',
    ]);
  });

  test('accepts a number as the modifier', async () => {
    expect(await getPartLemmas('Ta on [5-aastane].')).toEqual(['5', 'aastane']);
  });

  test('accepts an acronym as the modifier', async () => {
    expect(await getMarkedToken('Maksan [ID-kaardiga].')).toMatchObject({
      lemma: 'ID-kaart',
      pos: 'noun',
    });
  });

  test('reads a compound of a participle as an adjective', async () => {
    expect(await getMarkedToken('[kokkupandud] laud')).toMatchObject({
      lemma: 'kokkupandud',
      pos: 'adjective',
    });
  });

  test('splits a part that has no translation', async () => {
    expect(await getPartLemmas('Teen [kooli-kodutööd].')).toEqual([
      'kool',
      'kodu',
      'töö',
    ]);
  });

  test('gives parts to a headword that has no translation', async () => {
    expect(await getPartLemmas('Teen [kodutööd].')).toEqual(['kodu', 'töö']);
  });
});

describe('derivations', () => {
  test.each([
    ['ujumisest', 'ujumine', 'SgEl', 'ujuma'],
    ['lauljad', 'laulja', 'PlN', 'laulma'],
    ['magavale', 'magav', 'SgAll', 'magama'],
    ['ilusamad', 'ilusam', 'PlN', 'ilus'],
    ['kassikesega', 'kassike', 'SgKom', 'kass'],
    ['kodutu', 'kodutu', 'SgN', 'kodu'],
  ])(
    'derives %s (%s, %s) from %s',
    async (form, lemma, formCode, baseLemma) => {
      const {analyses} = await getMarkedToken(`[${form}]`);

      expect(analyses[0]).toMatchObject({
        source: 'derivation',
        lemma,
        formCode,
        parts: [{lemma: baseLemma}],
      });
    },
  );
});

describe('names', () => {
  test.each([
    ['in the dictionary', 'Elan [Tallinnas].', 'Tallinn', 'SgIn'],
    ['typed in lower case', 'Elan [tartus].', 'Tartu', 'SgIn'],
    ['that is also an adjective', '[Eesti] on ilus.', 'Eesti', 'SgN'],
    ['that is also a verb form', '[Anna] on siin.', 'Anna', 'SgN'],
    ['that is also a short noun', 'Helistan [Saarele].', 'Saar', 'SgAll'],
    ['at the start of a sentence', '[Oksanal] on koer.', 'Oksana', 'SgAd'],
  ])('recognises a name %s', async (_, markedText, lemma, formCode) => {
    expect(await getMarkedToken(markedText)).toMatchObject({
      status: 'name',
      lemma,
      formCode,
    });
  });

  test('reads a given name as a verb when the clause needs one', async () => {
    expect(await getMarkedToken('[Anna] mulle vett.')).toMatchObject({
      lemma: 'andma',
    });
  });

  test('reads a long capitalised word as an ordinary word', async () => {
    expect(await getMarkedToken('Õpin Tartu [Ülikoolis].')).toMatchObject({
      status: 'known',
      lemma: 'ülikool',
    });
  });
});

describe('other words', () => {
  test.each(['sobraga', 's6braga'])(
    'guesses the diacritics of %s',
    async form => {
      expect(await getMarkedToken(`Tulen [${form}].`)).toMatchObject({
        status: 'guessed',
        lemma: 'sõber',
      });
    },
  );

  test.each([
    ['Tulen [5]. päeval.', {pos: 'ordinal'}],
    ['Tulen [10ndal].', {lemma: '10', pos: 'ordinal', formCode: 'SgAd'}],
    ['Osta [nt] piima.', {status: 'known', lemma: 'nt'}],
  ])('reads "%s" as %j', async (markedText, expectedToken) => {
    expect(await getMarkedToken(markedText)).toMatchObject(expectedToken);
  });

  test.each(['blorp', 'привет'])('marks %s as unknown', async form => {
    expect(await getMarkedToken(`See on [${form}].`)).toMatchObject({
      status: 'unknown',
      wordId: null,
    });
  });
});
