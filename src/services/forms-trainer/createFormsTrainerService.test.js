import {getSampleWord} from '../../../dev/sample-dictionary/getSampleWord.js';
import {cacheSampleWords} from '../../../test/support/cacheSampleWords.js';
import {createSampleServices} from '../../../test/support/createSampleServices.js';
import {TRAINER_KINDS} from '../../linguistics/forms-trainer/levelForms.js';
import {CEFR_LEVELS} from '../../linguistics/levels.js';

const A1_NOUNS = {kind: 'noun', level: 'A1', lang: 'en'};

async function createTrainer({cachedLemmas = [], ...options} = {}) {
  const services = createSampleServices({random: () => 0.5, ...options});
  await services.levelIndex.load();
  await cacheSampleWords(services.dictionary, cachedLemmas);
  return {...services, loadRound: services.formsTrainer.loadRound};
}

const countDistinct = (prompts, field) =>
  new Set(prompts.map(prompt => prompt[field])).size;

const createMiss = (lemma, formCode) => ({
  wordId: getSampleWord(lemma).wordId,
  formCode,
});

describe.each(TRAINER_KINDS)('a %s round', kind => {
  test.each(CEFR_LEVELS)('has ten different words at %s', async level => {
    const {loadRound} = await createTrainer();

    const {prompts} = await loadRound({kind, level, lang: 'en'});

    expect(prompts).toHaveLength(10);
    expect(countDistinct(prompts, 'wordId')).toBe(10);
  });
});

test('asks for every form of the level within a round', async () => {
  const {loadRound} = await createTrainer();

  const {prompts} = await loadRound({...A1_NOUNS, kind: 'verb'});

  expect(countDistinct(prompts, 'formCode')).toBe(7);
});

test('reports the first prompts after one batch of requests', async () => {
  const {loadRound, fakeEki} = await createTrainer();
  const initialCount = fakeEki.requestUrls.length;
  const reports = [];
  const onProgress = prompts =>
    reports.push({
      prompts,
      requestCount: fakeEki.requestUrls.length - initialCount,
    });

  const {prompts} = await loadRound(A1_NOUNS, {onProgress});

  expect(reports[0]).toEqual({prompts: prompts.slice(0, 4), requestCount: 8});
});

test('starts with a form that was missed', async () => {
  const {loadRound} = await createTrainer();
  const misses = [createMiss('tuba', 'SgP')];

  const {prompts} = await loadRound({...A1_NOUNS, misses});

  expect(prompts[0]).toMatchObject({lemma: 'tuba', formCode: 'SgP'});
});

test('skips a word with no translation instead of requesting its details', async () => {
  const {loadRound, fakeEki} = await createTrainer({
    extraEntries: `tuba | noun | A1
      forms: tuba, toa, tuba, tuppa, tubade, tube
      sense: - | комната`,
  });
  const misses = [createMiss('tuba', 'SgP')];

  const {prompts} = await loadRound({...A1_NOUNS, lang: 'de', misses});

  expect(prompts.map(prompt => prompt.lemma)).not.toContain('tuba');
  expect(fakeEki.requestUrls.join()).not.toContain('word/details');
});

test.each(['serverError', 'emptyResult'])(
  'replaces a single word that gets %s',
  async fault => {
    const {loadRound, fakeEki} = await createTrainer();
    const miss = createMiss('tuba', 'SgP');
    fakeEki.setFault(fault, {urlPattern: new RegExp(`/${miss.wordId}$`)});

    const {prompts, errorKind} = await loadRound({...A1_NOUNS, misses: [miss]});

    expect(countDistinct(prompts, 'wordId')).toBe(10);
    expect(errorKind).toBeNull();
  },
);

test('stops requesting when it is cancelled', async () => {
  const {loadRound, fakeEki} = await createTrainer();
  const initialCount = fakeEki.requestUrls.length;
  const controller = new AbortController();

  const round = loadRound(A1_NOUNS, {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });

  await expect(round).rejects.toMatchObject({kind: 'cancelled'});
  expect(fakeEki.requestUrls).toHaveLength(initialCount + 8);
});

describe('without the dictionary', () => {
  test('asks a few cached words for several forms each', async () => {
    const {loadRound, network} = await createTrainer({
      cachedLemmas: ['maja', 'tuba', 'sõber', 'koer'],
    });
    network.setOnline(false);

    const {prompts} = await loadRound(A1_NOUNS);

    const promptKeys = prompts.map(({lemma, formCode}) => lemma + formCode);
    expect(new Set(promptKeys).size).toBe(10);
  });

  test('shortens the round when the cached words run out of forms', async () => {
    const {loadRound, network} = await createTrainer({cachedLemmas: ['maja']});
    network.setOnline(false);

    const {prompts} = await loadRound(A1_NOUNS);

    expect(prompts).toHaveLength(3);
  });

  test('reports why it used cached words', async () => {
    const {loadRound, fakeEki} = await createTrainer({cachedLemmas: ['maja']});
    fakeEki.setFault('serverError');

    const {errorKind} = await loadRound(A1_NOUNS);

    expect(errorKind).toBe('server');
  });

  test('completes a round that loses the network while loading', async () => {
    const {loadRound, network} = await createTrainer();
    const onProgress = () => network.setOnline(false);

    const round = await loadRound({...A1_NOUNS, kind: 'verb'}, {onProgress});

    expect(round.prompts).toHaveLength(10);
    expect(round.errorKind).toBe('offline');
  });

  test('rejects when no word is cached', async () => {
    const {loadRound, network} = await createTrainer();
    network.setOnline(false);

    await expect(loadRound(A1_NOUNS)).rejects.toMatchObject({kind: 'offline'});
  });
});
