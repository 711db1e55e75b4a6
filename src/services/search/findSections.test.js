import {
  createSampleSearch,
  listResultLemmas,
  listResultRows,
  listSectionKinds,
} from '../../../test/support/createSampleSearch.js';

describe('with the level index', () => {
  let services;
  const searchText = (text, options) => services.searchText(text, options);

  beforeEach(async () => {
    services = await createSampleSearch();
  });

  test('lists completions after the exact matches of both directions', async () => {
    expect(listSectionKinds(await searchText('see'))).toEqual([
      'estonian',
      'translation',
      'prefix',
    ]);
  });

  test('offers "raamat" as a close spelling of "ramat"', async () => {
    expect(await searchText('ramat')).toMatchObject({
      hasEntries: false,
      sections: [{kind: 'closeSpellings', rows: [{lemma: 'raamat'}]}],
    });
  });

  test('offers a word that is two mistakes away', async () => {
    expect(listResultLemmas(await searchText('elamizlupa'))).toEqual([
      'elamisluba',
    ]);
  });

  test('counts completions as entries', async () => {
    expect(await searchText('raama')).toMatchObject({hasEntries: true});
  });

  test('requests no gloss for a completion until it is asked for', async () => {
    const [row] = listResultRows(await searchText('raama'));
    const requestCount = services.fakeEki.requestUrls.length;

    expect(await services.search.loadRowGlosses(row)).toMatchObject({
      en: 'book',
    });
    expect(services.fakeEki.requestUrls).toHaveLength(requestCount + 1);
  });

  test('completes a word of the translation language', async () => {
    const result = await searchText('книг', {lang: 'ru'});

    expect(listResultLemmas(result)[0]).toBe('raamat');
  });

  test.each([
    ['a leading wildcard', 'arbeitslos', /search\/\?/],
    ['a four-letter prefix of a longer word', 'перево', /пере\*/],
    ['a respelling of a word with foreign letters', 'coffee', /cõffee/],
  ])('does not send %s', async (_, text, urlPattern) => {
    await searchText(text);

    expect(services.fakeEki.requestUrls.join()).not.toMatch(urlPattern);
  });

  test('lists the parts of a compound that has no entry', async () => {
    const {sections} = await searchText('koeramajas');

    expect(sections[0]).toMatchObject({
      kind: 'parts',
      rows: [
        {lemma: 'koer', form: 'koera'},
        {lemma: 'maja', form: 'majas'},
      ],
    });
  });

  test('has no sections for a word that resembles nothing', async () => {
    expect(await searchText('xqzvw')).toMatchObject({
      sections: [],
      errorKind: null,
    });
  });

  test('reports index rows before it requests remote suggestions', async () => {
    const reports = [];
    const onProgress = result =>
      reports.push({
        lemmas: listResultLemmas(result),
        wildcardUrls: services.fakeEki.requestUrls.filter(url =>
          url.includes('*'),
        ),
      });

    await searchText('ramat', {onProgress});

    expect(reports).toEqual([{lemmas: ['raamat'], wildcardUrls: []}]);
  });

  test('keeps the index rows when only the remote suggestions fail', async () => {
    services.fakeEki.setFault('serverError', {urlPattern: /word\/search/});

    const result = await searchText('ramat');

    expect(listResultLemmas(result)).toEqual(['raamat']);
    expect(result.isPartial).toBe(true);
  });
});

describe('without the level index', () => {
  test.each([
    ['a headword', 'maja', 'maja'],
    ['a form', 'läks', 'minema'],
    ['an equivalent', 'book', 'raamat'],
    ['a spelling with Estonian letters', 'oun', 'õun'],
    ['a compound with Estonian letters', 'sunnipaev', 'sünnipäev'],
    ['a completion', 'elamisl', 'elamisluba'],
    ['a mistake near the end', 'raamatt', 'raamat'],
  ])('finds %s', async (_, text, lemma) => {
    const {searchText} = await createSampleSearch({hasLevelIndex: false});

    expect(listResultLemmas(await searchText(text))[0]).toBe(lemma);
  });
});
