import {screen} from '@testing-library/react-native';
import {
  createFakeEki,
  FAILING_FAULTS,
  FAULTS,
} from '../../dev/fake-eki/createFakeEki.js';
import {getSampleWord} from '../../dev/sample-dictionary/getSampleWord.js';
import {seedLearningProgress} from '../../dev/seedLearningProgress.js';
import {createStubAdapter} from '../support/createStubAdapter.js';
import {
  advanceTime,
  launchApp,
  openTab,
  pressControl,
} from '../support/launchApp.js';
import {
  answerCard,
  getLevelCard,
  launchAtLearnTab,
  openPlacementIntro,
  PLACEMENT_LOAD_TIME_MS,
  startLevelSession,
  waitForLoads,
} from '../support/learnActions.js';

// Longer than the request timeout plus the wait in the request queue.
const FAILURE_TIME_MS = 20_000;
const TWO_MINUTES_MS = 120_000;

const getButton = name => screen.getByRole('button', {name});

/** Opens the Learn tab with the level lists loaded and Ekilex answering with fault. */
async function launchWithEkilexFault(fault) {
  const app = await launchApp();
  app.fakeEki.setFault(fault);
  await openTab('Learn');
  return app;
}

async function launchWithEtlexDown(options) {
  const fakeEki = createFakeEki();
  fakeEki.setFault('serverError', {urlPattern: /etLex/});
  const app = await launchAtLearnTab({
    httpAdapter: fakeEki.adapter,
    ...options,
  });
  await waitForLoads();
  return {...app, fakeEki};
}

/** Opens the Learn tab with a C1 list whose only row links lemma to an id that Ekilex lacks. */
function launchWithVanishedId(lemma) {
  const {adapter} = createFakeEki();
  const row = {id: 1, lemma, ekilex_id: 1, level: 'C1', pos: 'V'};
  const listAdapter = createStubAdapter(() => ({total_count: 1, items: [row]}));
  return launchAtLearnTab({
    httpAdapter: config =>
      (config.url.includes('level=C1') ? listAdapter : adapter)(config),
  });
}

async function retryWithoutFault({fakeEki}) {
  fakeEki.setFault(null);
  await pressControl('Retry');
  await waitForLoads(PLACEMENT_LOAD_TIME_MS);
  await waitForLoads();
}

describe('with Ekilex failing', () => {
  test.each(FAILING_FAULTS)('flashcards offer Retry after %s', async fault => {
    const app = await launchWithEkilexFault(fault);
    await startLevelSession('A1');
    await waitForLoads(FAILURE_TIME_MS);
    expect(screen.getByText("Dictionary didn't respond.")).toBeVisible();

    await retryWithoutFault(app);

    expect(getButton('Reveal')).toBeVisible();
  });

  test.each(FAULTS)('the placement test offers Retry after %s', async fault => {
    const app = await launchWithEkilexFault(fault);
    await openPlacementIntro();
    await waitForLoads(FAILURE_TIME_MS);
    expect(screen.getByText("Dictionary didn't respond.")).toBeVisible();

    await retryWithoutFault(app);

    expect(getButton('Start the test')).toBeEnabled();
  });

  test('a card explains a missing meaning during empty results, and has it afterwards', async () => {
    const app = await launchWithEkilexFault('emptyResult');
    await startLevelSession('A1');
    await waitForLoads(FAILURE_TIME_MS);
    await pressControl('Reveal');
    expect(screen.getByText(/no translation or definition/)).toBeOnTheScreen();

    await app.relaunch();
    await openTab('Learn');
    await startLevelSession('A1');
    await pressControl('Reveal');

    expect(screen.queryByText(/no translation or definition/)).toBeNull();
  });

  test('one word that keeps failing can be skipped', async () => {
    const {services, fakeEki} = await launchApp();
    const [first, second] = await services.learning.selectLevelSessionWords(
      'C1',
      {reviews: new Map()},
    );
    fakeEki.setFault('serverError', {urlPattern: new RegExp(first.lemma)});
    await openTab('Learn');
    await startLevelSession('C1');

    await pressControl('Skip this word');

    expect(screen.getByRole('heading', {name: second.lemma})).toBeVisible();
  });
});

describe('with an id that has vanished', () => {
  test('a card shows the entry that now has the lemma', async () => {
    await launchWithVanishedId('pooma');
    await startLevelSession('C1');

    await pressControl('Reveal');

    expect(
      screen.getByText(getSampleWord('pooma').glosses.en),
    ).toBeOnTheScreen();
  });

  test.each(['pooma', 'lukus olema'])(
    '"%s" still counts toward the full level',
    async lemma => {
      await launchWithVanishedId(lemma);
      await startLevelSession('C1');

      await answerCard('Knew it');
      await pressControl('Done');

      expect(getLevelCard('C1')).toHaveAccessibleName(/100%/);
    },
  );

  test('a missed word with no meaning does not come back soon', async () => {
    await launchWithVanishedId('lukus olema');
    await startLevelSession('C1');
    await answerCard("Didn't");
    await pressControl('Done');

    await advanceTime(TWO_MINUTES_MS);

    expect(getLevelCard('C1')).toHaveAccessibleName(/0 of 1 confirmed$/);
  });
});

describe('with etLex down', () => {
  test('the Learn tab says so and loads the lists on Retry', async () => {
    const app = await launchWithEtlexDown();
    expect(screen.getByText("Couldn't load the word lists.")).toBeVisible();

    await retryWithoutFault(app);

    expect(screen.queryByText("Couldn't load the word lists.")).toBeNull();
    expect(getLevelCard('A1')).toHaveAccessibleName(/0 of \d+ confirmed/);
  });

  test('the level cards keep their stored progress', async () => {
    await launchWithEtlexDown({seed: seedLearningProgress});

    expect(getLevelCard('A2')).toHaveAccessibleName(/75%, 27 of \d+ confirmed/);
  });

  test.each([
    ['flashcards', () => startLevelSession('A1'), 'Reveal'],
    ['placement', openPlacementIntro, 'Start the test'],
  ])('the %s screen offers Retry', async (_, openScreen, expectedLabel) => {
    const app = await launchWithEtlexDown();
    await openScreen();
    await waitForLoads(FAILURE_TIME_MS);

    await retryWithoutFault(app);

    expect(getButton(expectedLabel)).toBeEnabled();
  });
});
