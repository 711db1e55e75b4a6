import {act, screen} from '@testing-library/react-native';
import {FAILING_FAULTS} from '../../dev/fake-eki/createFakeEki.js';
import {getSampleWord} from '../../dev/sample-dictionary/getSampleWord.js';
import {
  advanceTime,
  launchApp,
  openTab,
  pressControl,
} from '../support/launchApp.js';
import {openSentence, openWord} from '../support/searchActions.js';
import {
  getHeading,
  launchWithWord,
  pressAndWait,
  readStoredState,
  waitForEntry,
} from '../support/wordDetailActions.js';

// It has no level, so flashcard prefetching never caches it.
const WORD = getSampleWord('tohter');
const BARE_WORD = {...WORD, glosses: {}};
const VANISHED_WORD = {...WORD, wordId: 1};
const DEFINITION = 'inimene, kes ravib; arst';
const NO_RESPONSE_MESSAGE = "Dictionary didn't respond.";
const REQUEST_TIMEOUT_MS = 8000;
const SLOW_LATENCY_MS = 5000;

const setOnline = (app, isOnline) =>
  act(async () => app.network.setOnline(isOnline));
const goOffline = app => setOnline(app, false);
const delayResponses = app => app.fakeEki.setLatency(SLOW_LATENCY_MS);

function rejectWritesUntilEviction(storage) {
  const multiRemove = jest.spyOn(storage, 'multiRemove');
  for (const methodName of ['setItem', 'multiSet']) {
    const write = storage[methodName];
    storage[methodName] = (...args) =>
      multiRemove.mock.calls.length > 0
        ? write(...args)
        : Promise.reject(new Error('database or disk is full'));
  }
}

describe('while loading', () => {
  test('shows the headword and gloss that the caller knows', async () => {
    await launchWithWord(WORD, {prepare: delayResponses});

    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
    expect(getHeading('tohter')).toBeOnTheScreen();
    expect(screen.getByText('physician')).toBeOnTheScreen();
  });

  test('the star works, and the favorite gets its gloss when the entry arrives', async () => {
    const app = await launchWithWord(BARE_WORD, {prepare: delayResponses});
    await pressControl('Remove from favorites');

    await pressControl('Add to favorites');
    await advanceTime(SLOW_LATENCY_MS);

    expect((await readStoredState(app, 'favorites')).words).toMatchObject([
      WORD,
    ]);
  });
});

describe('a failed lookup', () => {
  test.each(FAILING_FAULTS)(
    '%s offers Retry and caches nothing wrong',
    async fault => {
      const app = await launchWithWord(BARE_WORD, {
        prepare: ({fakeEki}) => fakeEki.setFault(fault),
      });
      await advanceTime(REQUEST_TIMEOUT_MS);

      app.fakeEki.setFault(null);
      await pressAndWait('Retry');

      expect(screen.getByText(DEFINITION)).toBeOnTheScreen();
      expect(screen.getByText('tohter · tohtri · tohtrit')).toBeOnTheScreen();
    },
  );

  test('keeps the known gloss beside the message', async () => {
    await launchWithWord(WORD, {
      prepare: ({fakeEki}) => fakeEki.setFault('serverError'),
    });

    expect(screen.getByText(NO_RESPONSE_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByText('physician')).toBeOnTheScreen();
  });

  test('of the paradigm alone still shows meanings and forms', async () => {
    await launchWithWord(WORD, {
      prepare: ({fakeEki}) =>
        fakeEki.setFault('serverError', {urlPattern: /paradigm/}),
    });

    expect(screen.getByText(DEFINITION)).toBeOnTheScreen();
    expect(screen.getByText('tohtrite')).toBeOnTheScreen();
  });
});

describe('a vanished id', () => {
  test('leads to the current entry of the same word', async () => {
    await launchWithWord(VANISHED_WORD);
    expect(getHeading('This entry is gone')).toBeOnTheScreen();

    await pressAndWait('Look it up again');

    expect(screen.getByText(DEFINITION)).toBeOnTheScreen();
  });

  test('says so when the word has no other entry', async () => {
    await launchWithWord({...VANISHED_WORD, lemma: 'kõnetraat'});

    await pressAndWait('Look it up again');

    expect(getHeading('Not in the dictionary')).toBeOnTheScreen();
  });
});

describe('offline', () => {
  test('a word that was opened once is complete after a relaunch', async () => {
    const firstRun = await launchWithWord(WORD);
    await goOffline(await firstRun.relaunch());
    await openTab('Favorites');

    await pressAndWait(/^tohter/);

    expect(screen.getByText(DEFINITION)).toBeOnTheScreen();
    expect(screen.queryByText(/offline/)).toBeNull();
  });

  test('a word seen only in a sentence shows its cached senses and forms', async () => {
    const app = await launchApp();
    await openSentence('Ma näen tohtrit.');
    await goOffline(app);

    await pressAndWait(/^tohtrit,/);

    expect(
      screen.getByText("You're offline — this entry is incomplete"),
    ).toBeOnTheScreen();
    expect(screen.getByText('physician')).toBeOnTheScreen();
    expect(screen.getByText('tohtrite')).toBeOnTheScreen();
  });

  test('an uncached word loads by itself when the network returns', async () => {
    const app = await launchWithWord(BARE_WORD, {prepare: goOffline});
    expect(getHeading("You're offline")).toBeOnTheScreen();

    await setOnline(app, true);
    await waitForEntry();

    expect(screen.getByText(DEFINITION)).toBeOnTheScreen();
  });
});

test('reopening a word sends no request', async () => {
  const app = await launchWithWord(WORD);
  await pressAndWait('Back');
  app.fakeEki.requestUrls.length = 0;

  await pressAndWait(/^tohter/);

  expect(
    app.fakeEki.requestUrls.filter(url => url.includes(WORD.wordId)),
  ).toEqual([]);
});

test('a star survives a restart when 2,000 cached words have filled the storage', async () => {
  const lemmas = Array.from({length: 2000}, (_, index) => `sõna${index}`);
  const extraEntries = lemmas
    .map(lemma => `${lemma} | noun\n  sense: ${lemma}x`)
    .join('\n\n');
  const app = await launchApp({extraEntries, maxRequestsPerSecond: Infinity});
  await Promise.all(
    lemmas.map(lemma => app.services.dictionary.searchMeanings(lemma)),
  );
  await openWord('tohter');
  rejectWritesUntilEviction(app.storage);

  await pressControl('Add to favorites');
  await app.relaunch();
  await openWord('tohter');

  expect(screen.getByLabelText('Remove from favorites')).toBeOnTheScreen();
});
