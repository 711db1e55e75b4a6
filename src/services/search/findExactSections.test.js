import {
  createSampleSearch,
  listResultLemmas,
  listResultRows,
  listSectionKinds,
} from '../../../test/support/createSampleSearch.js';

let services;
const searchText = (text, options) => services.searchText(text, options);
const findFirstRow = async (text, options) =>
  listResultRows(await searchText(text, options))[0];

beforeEach(async () => {
  services = await createSampleSearch();
});

describe('Estonian input', () => {
  test.each([
    ['a dictation artefact', 'maja\uFFFC', 'maja'],
    ['a capital and a full stop', 'Maja.', 'maja'],
    ['upper case and spaces', ' MAJA ', 'maja'],
    ['a decomposed letter', 'so\u0303ber', 'sõber'],
    ['a soft hyphen', 'elamis\u00ADluba', 'elamisluba'],
    ['a question mark', 'kes?', 'kes'],
  ])('finds the headword despite %s', async (_, text, lemma) => {
    const {sections} = await searchText(text);

    expect(sections[0].kind).toBe('estonian');
    expect(sections[0].rows[0]).toMatchObject({lemma, form: null});
  });

  test('gives a headword its gloss, part of speech and level', async () => {
    expect(await findFirstRow('sõber')).toMatchObject({
      glosses: {en: 'friend'},
      pos: 'noun',
      cefr: 'A1',
    });
  });

  test('lists "tee" as road, tea and a form of "tegema"', async () => {
    const {sections} = await searchText('tee');

    expect(sections[0].rows).toMatchObject([
      {homonymNr: 1, glosses: {en: expect.stringContaining('road')}},
      {homonymNr: 2, glosses: {en: 'tea'}},
      {lemma: 'tegema', form: 'tee'},
    ]);
  });

  test('lists "pood" before the rare "pooma" for "poodi"', async () => {
    const lemmas = listResultLemmas(await searchText('poodi'));

    expect(lemmas.slice(0, 2)).toEqual(['pood', 'pooma']);
  });

  test('names the form of an inflected row', async () => {
    const row = await findFirstRow('läks');

    expect(await services.search.loadRowFormCodes(row)).toEqual(['IndIpfSg3']);
  });

  test('names "tee" as an imperative and not as a negative', async () => {
    const row = listResultRows(await searchText('tee')).find(({form}) => form);

    expect(await services.search.loadRowFormCodes(row)).toEqual(['ImpPrSg2']);
  });

  test.each([
    ['an inflected phrasal verb', 'sain aru', 'aru saama'],
    ['a phrasal verb in the other order', 'aru sain', 'aru saama'],
    ['a form with a clitic', 'teagi', 'teadma'],
    ['a form that only ends like a clitic', 'kooki', 'kook'],
    ['a name typed in lower case', 'tallinnas', 'Tallinn'],
  ])('finds %s', async (_, text, lemma) => {
    expect(await findFirstRow(text)).toMatchObject({lemma});
  });
});

describe('missing Estonian letters', () => {
  test.each([
    ['oun', 'õun'],
    ['6un', 'õun'],
    ['yks', 'üks'],
    ['sobraga', 'sõber'],
    ['laksin', 'minema'],
    ['sunnipaeval', 'sünnipäev'],
  ])('corrects "%s" to a form of "%s"', async (text, lemma) => {
    const {sections} = await searchText(text);

    expect(sections[0]).toMatchObject({kind: 'diacritics', rows: [{lemma}]});
  });

  test('lists "töö" although "too" matches', async () => {
    const {sections} = await searchText('too');

    expect(sections.slice(0, 2)).toMatchObject([
      {kind: 'estonian'},
      {kind: 'diacritics', rows: [{lemma: 'töö'}]},
    ]);
  });
});

describe('input in the translation language', () => {
  test.each([
    ['go', 'en', 'minema'],
    ['to go', 'en', 'minema'],
    ['went', 'en', 'minema'],
    ['worked', 'en', 'töötama'],
    ['is', 'en', 'olema'],
    ['ice cream', 'en', 'jäätis'],
    ['кни\u0301га', 'ru', 'raamat'],
    ['Ребенок', 'ru', 'laps'],
    ['воды', 'ru', 'vesi'],
    ['работаю', 'ru', 'töötama'],
    ['чай', 'ru', 'tee'],
    ['їсти', 'uk', 'sööma'],
    ['ім\u0027я', 'uk', 'nimi'],
    ['ім\u2019я', 'uk', 'nimi'],
    ['ім\u02BCя', 'uk', 'nimi'],
    ['das Buch', 'de', 'raamat'],
    ['Kinder', 'de', 'laps'],
    ['mangé', 'fr', 'sööma'],
    ['l’école', 'fr', 'kool'],
  ])('finds "%s" (%s) as "%s"', async (text, lang, lemma) => {
    const {sections} = await searchText(text, {lang});

    expect(sections[0]).toMatchObject({kind: 'translation', lang});
    expect(sections[0].rows[0]).toMatchObject({lemma, direction: 'x-et'});
  });
});

describe('direction', () => {
  test('puts Estonian first when both directions have a level word', async () => {
    const {sections} = await searchText('see');

    expect(sections.slice(0, 2).map(({rows}) => rows[0].lemma)).toEqual([
      'see',
      'nägema',
    ]);
  });

  test('lists "king" as the word for shoe and as "kuningas"', async () => {
    const lemmas = listResultLemmas(await searchText('king'));

    expect(lemmas.slice(0, 2)).toEqual(['king', 'kuningas']);
  });

  test('puts equivalents first when only they have a level word', async () => {
    const {sections} = await searchText('house');

    expect(sections).toMatchObject([
      {kind: 'translation', rows: [{lemma: 'maja'}]},
      {kind: 'estonian', rows: [{lemma: 'house'}]},
    ]);
  });

  test('omits equivalents in the direction et-x', async () => {
    const result = await searchText('king', {direction: 'et-x'});

    expect(listResultLemmas(result)).not.toContain('kuningas');
  });

  test('lists only equivalents in the direction x-et', async () => {
    const result = await searchText('king', {direction: 'x-et'});

    expect(listSectionKinds(result)).toEqual(['translation']);
  });
});
