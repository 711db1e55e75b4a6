import fc from 'fast-check';
import {loadSentenceServices} from '../../../test/support/analyzeSample.js';
import {createSampleServices} from '../../../test/support/createSampleServices.js';
import {createSentenceAnalyzer} from './createSentenceAnalyzer.js';

const LATENCY_MS = 150;
const LONG_TEXT =
  'Koer jookseb pargis, kass magab toas, ema loeb raamatut, isa peseb autot, ' +
  'vend mängib õues, õde laulab köögis, vanaema ostab leiba, vanaisa joob kohvi, ' +
  'naaber ootab bussi, õpetaja kirjutab kirja, arst töötab haiglas.';

const getStatuses = ({tokens}) => tokens.map(({status}) => status);

afterEach(() => {
  jest.useRealTimers();
});

describe('progress', () => {
  test('reports function words at once and the other words as pending', async () => {
    const {analyzer} = await loadSentenceServices();
    const onProgress = jest.fn();

    const pendingResult = analyzer.analyze('Ta läks poodi.', {onProgress});

    expect(getStatuses(onProgress.mock.calls[0][0])).toEqual([
      'known',
      'pending',
      'pending',
      null,
    ]);
    await pendingResult;
  });

  test('glosses the start of a long text within four round trips under the rate limit', async () => {
    jest.useFakeTimers();
    const {analyzer, fakeEki} = await loadSentenceServices({
      maxRequestsPerSecond: 16,
    });
    fakeEki.setLatency(LATENCY_MS);
    const onProgress = jest.fn();

    analyzer.analyze(LONG_TEXT, {onProgress});
    await jest.advanceTimersByTimeAsync(4 * LATENCY_MS);

    const statuses = getStatuses(onProgress.mock.lastCall[0]);
    expect([statuses[0], statuses.at(-2)]).toEqual(['known', 'pending']);
  });

  test('reports nothing after it has resolved', async () => {
    jest.useFakeTimers();
    const {analyzer} = await loadSentenceServices();
    const onProgress = jest.fn();
    await analyzer.analyze('Ta läks poodi.', {onProgress});
    onProgress.mockClear();

    await jest.advanceTimersByTimeAsync(1000);

    expect(onProgress).not.toHaveBeenCalled();
  });

  test('rejects when the signal aborts', async () => {
    const {analyzer} = await loadSentenceServices();
    const controller = new AbortController();

    const pendingResult = analyzer.analyze(LONG_TEXT, {
      signal: controller.signal,
    });
    controller.abort();

    await expect(pendingResult).rejects.toMatchObject({kind: 'cancelled'});
  });
});

describe('requests', () => {
  async function getRequestUrls(text) {
    const {analyzer, fakeEki} = await loadSentenceServices();
    await analyzer.analyze(text);
    return fakeEki.requestUrls;
  }

  test.each([
    ['function words', 'Ma ei ole veel seal.'],
    ['numbers', '45,60 € 15.01.2027'],
    ['addresses', 'mari@example.org https://example.org/a'],
    ['another script', 'Привет, мир'],
  ])('sends no request for %s', async (_, text) => {
    expect(await getRequestUrls(text)).toEqual([]);
  });

  test('requests no paradigm when the endings are certain', async () => {
    const urls = await getRequestUrls('Koer magab majas.');

    expect(urls.filter(url => url.includes('paradigm'))).toEqual([]);
  });

  test('requests nothing twice for a repeated word', async () => {
    const urls = await getRequestUrls('Ta läks poodi ja ema läks poodi.');

    expect(urls).toEqual([...new Set(urls)]);
  });

  test('sends only words and its own wildcards for any Unicode text', async () => {
    const {analyzer, fakeEki} = await loadSentenceServices();
    const fragment = fc.oneof(
      fc.string({unit: 'binary', maxLength: 3}),
      fc.constantFrom(
        ...'*?_%/\\.;- ',
        '..',
        'sai ',
        'aru',
        'nagu ',
        'musta ',
        '5',
        'Õ',
      ),
    );
    const word = "[\\p{L}\\d'’`´-]+";
    const allowedValue = new RegExp(
      `/(details/\\d+|search/(${word}( ${word})*|\\* ${word}|${word}\\*? ${word} ?\\*)(/eki)?)$`,
      'u',
    );

    await fc.assert(
      fc.asyncProperty(fc.string({unit: fragment}), async text => {
        const {errorKind} = await analyzer.analyze(text);

        expect(errorKind).toBeNull();
        expect(
          fakeEki.requestUrls.splice(0).filter(url => !allowedValue.test(url)),
        ).toEqual([]);
      }),
      {numRuns: 300},
    );
  });
});

describe('failures', () => {
  async function analyzeWithFault(urlPattern) {
    const {analyzer, fakeEki} = await loadSentenceServices();
    fakeEki.setFault('serverError', {urlPattern});
    return analyzer.analyze('Ta läks poodi');
  }

  test('fails only the word whose lookup failed', async () => {
    const result = await analyzeWithFault(/form\/search\/poodi/);

    expect(getStatuses(result)).toEqual(['known', 'known', 'failed']);
  });

  test('keeps the base form when the paradigm fails', async () => {
    const {tokens} = await analyzeWithFault(/paradigm/);

    expect(tokens[2]).toMatchObject({
      status: 'known',
      lemma: 'pood',
      formCode: null,
    });
  });

  test('keeps the base form when the senses fail', async () => {
    const {tokens} = await analyzeWithFault(/meaning\/search\/pood/);

    expect(tokens[2]).toMatchObject({status: 'failed', lemma: 'pood'});
  });

  test.each([/form\/search/, /paradigm/, /meaning/, /word\/search/])(
    'marks the result as partial when %s fails',
    async urlPattern => {
      expect(await analyzeWithFault(urlPattern)).toMatchObject({
        isPartial: true,
        errorKind: 'server',
      });
    },
  );

  test('stops requesting the words of a long text after timeouts', async () => {
    jest.useFakeTimers();
    const {analyzer, fakeEki} = await loadSentenceServices();
    fakeEki.setFault('timeout');
    const onResolved = jest.fn();

    analyzer.analyze(LONG_TEXT).then(onResolved);
    await jest.advanceTimersByTimeAsync(2 * 8000 + 100);

    expect(onResolved).toHaveBeenCalledWith(
      expect.objectContaining({errorKind: 'timeout'}),
    );
  });

  test('works without the level index', async () => {
    const analyzer = createSentenceAnalyzer(createSampleServices());

    const {tokens} = await analyzer.analyze('Ta läks poodi');

    expect(tokens.map(({lemma}) => lemma)).toEqual(['tema', 'minema', 'pood']);
  });
});
