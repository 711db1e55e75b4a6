import {act, fireEvent, screen} from '@testing-library/react-native';
import {DeviceEventEmitter, KeyboardAvoidingView, Platform} from 'react-native';
import {cacheSampleWords} from '../support/cacheSampleWords.js';
import {
  getAnswerField,
  launchAtPrompt,
  openTrainer,
  ROUND_LOAD_TIME_MS,
  startRound,
  submitAnswer,
} from '../support/formsTrainerActions.js';
import {
  advanceTime,
  launchApp,
  openTab,
  pressControl,
} from '../support/launchApp.js';
import {recordFormAttempts} from '../support/recordFormAttempts.js';

const REQUEST_TIMEOUT_MS = 8000;

const getLevelCard = level =>
  screen.getByRole('button', {name: new RegExp(`^${level}`)});

/** Gives firstAnswer to the first prompt and skips the other nine. */
async function playRound(firstAnswer) {
  await submitAnswer(firstAnswer);
  await pressControl('Continue');
  for (let index = 1; index < 10; index++) {
    await pressControl("I don't know");
    await pressControl('Continue');
  }
}

describe('choosing a level', () => {
  test('a locked level says what unlocks it and how close the learner is', async () => {
    await launchApp({seed: stores => recordFormAttempts(stores, 9)});

    await openTrainer();

    expect(getLevelCard('A2')).toBeDisabled();
    expect(getLevelCard('A2')).toHaveTextContent(
      /Unlocks when 24 of your last 30 A1 answers are right\s*9\/24/,
    );
  });

  test('unlocked nouns do not unlock verbs', async () => {
    await launchApp({seed: stores => recordFormAttempts(stores, 24)});
    await openTrainer();
    expect(getLevelCard('A2')).toBeEnabled();

    await pressControl('Verbs', 'radio');

    expect(getLevelCard('A2')).toBeDisabled();
  });
});

describe('the summary', () => {
  test('follows ten prompts with the score', async () => {
    await launchAtPrompt('tuba', 'SgG');

    await playRound('toa');

    expect(screen.getByLabelText('Score: 1 of 10')).toBeOnTheScreen();
  });

  test('opens the word of a miss', async () => {
    await launchAtPrompt('tuba', 'SgG');
    await playRound('tuua');

    await pressControl('You typed tuua');

    expect(
      await screen.findByRole('heading', {name: 'tuba'}),
    ).toBeOnTheScreen();
  });

  test('starts another round with an empty field', async () => {
    await launchAtPrompt('tuba', 'SgG');
    await playRound('toa');

    await pressControl('Another round');
    await advanceTime(ROUND_LOAD_TIME_MS);

    expect(screen.getByLabelText('1 of 10')).toBeOnTheScreen();
    expect(getAnswerField()).toHaveDisplayValue('');
  });

  test('offers the level that the round unlocked', async () => {
    await launchAtPrompt('tuba', 'SgG', {correctCount: 23});

    await playRound('toa');

    expect(screen.getByText('A2 unlocked')).toBeOnTheScreen();
    expect(getLevelCard('A2')).toBeEnabled();
  });
});

describe('an answer in an unfinished round', () => {
  test('still counts toward unlocking after a relaunch', async () => {
    const app = await launchAtPrompt('tuba', 'SgG');
    await submitAnswer('toa');

    await app.relaunch();
    await openTrainer();

    expect(getLevelCard('A2')).toHaveTextContent(/1\/24/);
  });

  test("counts toward the day's activity", async () => {
    await launchAtPrompt('tuba', 'SgG');
    await submitAnswer('tuua');

    await pressControl('Close');
    await openTab('Stats');

    expect(screen.getByText('1 action')).toBeOnTheScreen();
  });
});

test('shows the first prompt after one round trip', async () => {
  await launchApp({latencyMs: 150});
  await openTrainer();

  await pressControl(/^A1/);
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  await advanceTime(160);

  expect(getAnswerField()).toBeOnTheScreen();
});

test.each([
  ['timeout', "Dictionary didn't respond."],
  ['forbidden', /It refused this version/],
  ['rateLimited', /It's busy right now/],
  ['serverError', "Dictionary didn't respond."],
  ['htmlBody', "Dictionary didn't respond."],
  ['emptyBody', "Dictionary didn't respond."],
  ['nullLists', "Dictionary didn't respond."],
  ['emptyResult', 'No words to practise'],
])(
  'explains the fault %s and recovers with Retry',
  async (fault, expectedText) => {
    const {fakeEki} = await launchApp();
    fakeEki.setFault(fault);
    await openTrainer();
    await startRound();
    await advanceTime(REQUEST_TIMEOUT_MS);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();

    fakeEki.setFault(null);
    await pressControl('Retry');
    await advanceTime(ROUND_LOAD_TIME_MS);

    // The same words are drawn again, so a cached fault would shorten the round.
    expect(getAnswerField()).toBeOnTheScreen();
    expect(screen.getByLabelText('1 of 10')).toBeOnTheScreen();
  },
);

test('says that there are no words when every id has vanished', async () => {
  const {fakeEki} = await launchApp({maxRequestsPerSecond: Infinity});
  fakeEki.setFault('emptyResult', {urlPattern: /paradigm/});

  await openTrainer();
  await startRound();

  expect(screen.getByText('No words to practise')).toBeOnTheScreen();
});

test('recovers with Retry after etLex was down while Ekilex was up', async () => {
  // The latency holds back the requests that start before a fault can be set.
  const {fakeEki} = await launchApp({latencyMs: Infinity});
  fakeEki.setLatency(0);
  fakeEki.setFault('serverError', {urlPattern: /lemmas/});
  await openTrainer();
  await startRound();
  await advanceTime(REQUEST_TIMEOUT_MS);
  expect(screen.getByText("Dictionary didn't respond.")).toBeOnTheScreen();

  fakeEki.setFault(null);
  await pressControl('Retry');
  await advanceTime(ROUND_LOAD_TIME_MS);

  expect(getAnswerField()).toBeOnTheScreen();
});

test('practises cached words while the dictionary fails', async () => {
  const {fakeEki, services} = await launchApp();
  await cacheSampleWords(services.dictionary, ['tuba']);
  fakeEki.setFault('serverError');

  await openTrainer();
  await startRound();

  expect(screen.getByText(/didn't respond — practising/)).toBeOnTheScreen();
  expect(screen.getByRole('heading', {name: 'tuba'})).toBeOnTheScreen();
});

describe('offline', () => {
  test('practises cached words and says so', async () => {
    const {network, services} = await launchApp();
    await cacheSampleWords(services.dictionary, ['tuba']);
    act(() => network.setOnline(false));

    await openTrainer();
    await startRound();

    expect(screen.getByText(/offline — practising/)).toBeOnTheScreen();
    expect(screen.getByLabelText('1 of 3')).toBeOnTheScreen();
  });

  test('without cached words, starts when the network returns', async () => {
    const {network} = await launchApp();
    act(() => network.setOnline(false));
    await openTrainer();
    await startRound();
    expect(screen.getByText("You're offline")).toBeOnTheScreen();

    act(() => network.setOnline(true));
    await advanceTime(ROUND_LOAD_TIME_MS);

    expect(getAnswerField()).toBeOnTheScreen();
  });

  test('keeps the prompt and the typed text when the network drops and returns', async () => {
    const {network} = await launchAtPrompt('tuba', 'SgG');
    fireEvent.changeText(getAnswerField(), 'to');

    act(() => network.setOnline(false));
    act(() => network.setOnline(true));
    await advanceTime(ROUND_LOAD_TIME_MS);

    expect(screen.getByRole('heading', {name: 'tuba'})).toBeOnTheScreen();
    expect(getAnswerField()).toHaveDisplayValue('to');
  });
});

test('keeps the field and the Check button when the keyboard leaves little room', async () => {
  await launchAtPrompt('tuba', 'SgG');
  const field = getAnswerField();

  fireEvent(field, 'layout', {nativeEvent: {layout: {height: 276}}});

  // A new instance would lose the focus and close the keyboard.
  expect(field).toBeOnTheScreen();
  await submitAnswer('toa');
  expect(screen.getByText('Correct')).toBeOnTheScreen();
});

test('pads the round by the height of the keyboard', async () => {
  await launchAtPrompt('tuba', 'SgG');
  const avoidingView = screen.UNSAFE_getAllByType(KeyboardAvoidingView).at(-1);
  const hostView = avoidingView.findByType('View');
  const layout = {x: 0, y: 0, width: 320, height: 568};
  fireEvent(hostView, 'layout', {nativeEvent: {layout}, persist: () => {}});

  await act(async () =>
    DeviceEventEmitter.emit(
      Platform.select({ios: 'keyboardWillShow', android: 'keyboardDidShow'}),
      {endCoordinates: {screenY: 352, height: 216}},
    ),
  );

  expect(hostView).toContainElement(getAnswerField());
  expect(hostView).toHaveStyle({paddingBottom: 216});
});
