import {createSampleServices} from '../../../test/support/createSampleServices.js';

test('analyzes the text when no analysis is given', async () => {
  const {translation} = createSampleServices();

  expect(await translation.translate('Koer magab.', 'en')).toBe(
    'The dog sleeps.',
  );
});

test('translates a given analysis without a request', async () => {
  const analysis = await createSampleServices().sentences.getBreakdown(
    'Koer magab.',
    {lang: 'en'},
  );
  const {translation, fakeEki} = createSampleServices();

  expect(await translation.translate('Koer magab.', 'en', {analysis})).toBe(
    'The dog sleeps.',
  );
  expect(fakeEki.requestUrls).toEqual([]);
});

test('detects without a request', async () => {
  const {translation, fakeEki} = createSampleServices();

  expect(await translation.detect('vana maja')).toBe('unknown');
  expect(fakeEki.requestUrls).toEqual([]);
});

test('detects Estonian by the lemmas of the level index', async () => {
  const {translation, levelIndex} = createSampleServices();
  await levelIndex.load();

  expect(await translation.detect('vana maja')).toBe('et');
});

test('detects Estonian by cached forms', async () => {
  const {translation, dictionary} = createSampleServices();
  await dictionary.searchForm('majas');

  expect(await translation.detect('vanas majas')).toBe('et');
});
