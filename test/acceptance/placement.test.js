import {screen} from '@testing-library/react-native';
import {seedLearningProgress} from '../../dev/seedLearningProgress.js';
import {CEFR_LEVELS} from '../../src/linguistics/levels.js';
import {advanceTime, pressControl} from '../support/launchApp.js';
import {
  getLevelCard,
  getPromptLemma,
  launchAtLearnTab,
  openPlacementIntro,
  startPlacementTest,
  waitForLoads,
} from '../support/learnActions.js';
import {loadStores} from '../../dev/loadStores.js';
import {setAppState} from '../support/setAppState.js';

const TEST_DURATION_MS = 60_000;
const RESULT_INPUT_DELAY_MS = 700;

/** Answers itemCount items: correctly in knownLevels, and with "I don't know" elsewhere. */
async function answerItems({services}, {itemCount, knownLevels = CEFR_LEVELS}) {
  for (let index = 0; index < itemCount; index++) {
    const [word] = services.levelIndex
      .getSnapshot()
      .findByLemma(getPromptLemma());
    const [{translations}] = await services.dictionary.getSenses(word);
    await pressControl(
      knownLevels.includes(word.cefr) ? translations.en[0] : "I don't know",
    );
  }
}

async function leaveResult(label) {
  await advanceTime(RESULT_INPUT_DELAY_MS);
  await pressControl(label);
}

const getPercentages = () =>
  screen.getAllByText(/^\d+%$/).map(element => element.children.join(''));

test('acceptance 7: an expired placement test shows five percentages, and the level cards show the same', async () => {
  const app = await launchAtLearnTab();
  await startPlacementTest();
  await answerItems(app, {itemCount: 7, knownLevels: ['A1', 'A2', 'B1']});
  const expectedPercentages = ['50%', '50%', '25%', '0%', '0%'];

  await advanceTime(TEST_DURATION_MS);
  expect(screen.getByText('Your vocabulary estimate')).toBeVisible();
  expect(getPercentages()).toEqual(expectedPercentages);

  await leaveResult('Done');
  expect(screen.getByText('Vocabulary by level')).toBeVisible();
  expect(getPercentages()).toEqual(expectedPercentages);
});

test('after 20 answers, offers flashcards of the first level that is not passed', async () => {
  const app = await launchAtLearnTab();
  await startPlacementTest();

  await answerItems(app, {itemCount: 20, knownLevels: ['A1', 'A2']});
  expect(screen.getByText('Start with B1')).toBeVisible();

  await leaveResult('Study B1 words');
  await waitForLoads();
  expect(screen.getByLabelText('Level B1')).toBeVisible();
  expect(screen.getByRole('button', {name: 'Reveal'})).toBeVisible();
});

test('does not start the timer while the intro is open', async () => {
  await launchAtLearnTab({latencyMs: 150});
  await openPlacementIntro();
  await advanceTime(10_000);

  await pressControl('Start the test');

  expect(screen.getByLabelText('60 seconds left')).toBeVisible();
});

test.each(['background', 'inactive'])(
  'pauses the timer while the app is %s',
  async appState => {
    await launchAtLearnTab();
    await startPlacementTest();
    await advanceTime(10_000);

    await setAppState(appState);
    await advanceTime(TEST_DURATION_MS);
    await setAppState('active');
    await advanceTime(5000);

    expect(screen.getByLabelText('45 seconds left')).toBeVisible();
  },
);

test('writes nothing when the learner leaves early', async () => {
  const app = await launchAtLearnTab();
  await startPlacementTest();
  await answerItems(app, {itemCount: 3});

  await pressControl('Close');
  await pressControl('Leave');
  await advanceTime(TEST_DURATION_MS);

  const keys = await app.storage.getAllKeys();
  expect(keys.filter(key => key.startsWith('user:'))).toEqual([
    'user:settings',
  ]);
  expect(getLevelCard('A1')).toBeVisible();
});

test('resumes with the same time when leaving is cancelled', async () => {
  await launchAtLearnTab();
  await startPlacementTest();

  await pressControl('Close');
  await advanceTime(20_000);
  await pressControl('Cancel');
  await advanceTime(1000);

  expect(screen.getByLabelText('59 seconds left')).toBeVisible();
});

test('ignores a tap that lands on the result just as the time runs out', async () => {
  await launchAtLearnTab();
  await startPlacementTest();
  await advanceTime(TEST_DURATION_MS);

  await pressControl('Done');

  expect(screen.getByText('Your vocabulary estimate')).toBeVisible();
});

test('a retake replaces the estimate and keeps the confirmed words', async () => {
  await launchAtLearnTab({seed: seedLearningProgress});
  expect(getLevelCard('B2')).toHaveAccessibleName(/ 25%/);
  await startPlacementTest();

  await advanceTime(TEST_DURATION_MS);
  await leaveResult('Done');

  expect(getLevelCard('B2')).toHaveAccessibleName(/ 0%/);
  expect(getLevelCard('A1')).toHaveAccessibleName(/245 of/);
});

test("counts the answers of a finished test toward the day's activity", async () => {
  const app = await launchAtLearnTab();
  await startPlacementTest();
  await answerItems(app, {itemCount: 3});

  await advanceTime(TEST_DURATION_MS);
  await leaveResult('Done');

  const {activity} = await loadStores({storage: app.storage});
  expect(activity.getState().days).toEqual([{date: '2027-01-09', actions: 3}]);
});
