import {act, fireEvent, screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {
  createFakeEki,
  FAILING_FAULTS,
} from '../../dev/fake-eki/createFakeEki.js';
import {createFakeTranslationService} from '../../dev/fake-translation/createFakeTranslationService.js';
import {fakeDevice} from '../support/fakeDevice.js';
import {advanceTime, launchApp, pressControl} from '../support/launchApp.js';
import {loadStores} from '../../dev/loadStores.js';
import {openSentence} from '../support/searchActions.js';

const SENTENCE = 'Ta läks poodi ja võttis jalad selga.';
const TRANSLATION = /^He\/she went to the shop and took/;
const UNDERLINE = {name: 'Expression: jalgu selga võtma'};
const TIMEOUT_MS = 8000;

const getChip = surface =>
  screen.getByRole('button', {name: new RegExp(`^${surface}, `)});

test('acceptance 4: a pasted sentence is translated and broken down, and a chip shows its base form', async () => {
  fakeDevice.setState({clipboardText: SENTENCE});
  await launchApp();

  await pressControl('Paste');
  await pressControl('Translate sentence');
  await advanceTime(3000);

  expect(screen.getByText(TRANSLATION)).toBeOnTheScreen();
  for (const surface of SENTENCE.match(/\p{L}+/gu)) {
    expect(getChip(surface)).toBeEnabled();
  }
  expect(screen.getAllByRole('button', UNDERLINE)).toHaveLength(3);
  await pressControl('läks, went');
  expect(
    await screen.findByRole('heading', {name: 'minema'}),
  ).toBeOnTheScreen();
});

describe('a complete breakdown', () => {
  let app;

  beforeEach(async () => {
    app = await launchApp();
    await openSentence(SENTENCE);
  });

  test('shows punctuation that is not tappable', () => {
    expect(screen.getByText('.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: '.'})).toBeNull();
  });

  test('opens an expression from its underline', async () => {
    fireEvent.press(screen.getAllByRole('button', UNDERLINE)[1]);

    expect(
      await screen.findByRole('heading', {name: 'jalgu selga võtma'}),
    ).toBeOnTheScreen();
  });

  test('copies the translation', async () => {
    await pressControl('Copy translation');

    expect(fakeDevice.getState().clipboardText).toMatch(TRANSLATION);
  });

  test('records one history entry and one action', async () => {
    const {history, activity} = await loadStores({storage: app.storage});

    expect(history.getState().entries).toMatchObject([
      {kind: 'sentence', query: SENTENCE, expressionCount: 1},
    ]);
    expect(activity.getState().days).toEqual([
      {date: '2027-01-09', actions: 1},
    ]);
  });

  test('reopens from the history with no request', async () => {
    const {fakeEki} = await app.relaunch();

    await pressControl(/Ta läks poodi/);

    expect(await screen.findByText(TRANSLATION)).toBeOnTheScreen();
    expect(fakeEki.requestUrls).toEqual([]);
  });
});

test('chips fill in while another word is still loading', async () => {
  const {fakeEki} = await launchApp();
  fakeEki.setLatency(url => (url.includes('selga') ? 7000 : 0));

  await openSentence(SENTENCE);

  expect(getChip('läks')).toHaveAccessibleName('läks, went');
  expect(getChip('selga')).toHaveAccessibleName('selga, Loading');
});

test('a word outside the dictionary is marked as a guess or as not found', async () => {
  await launchApp();

  await openSentence('See on õunamaja ja xqzt.');

  expect(getChip('õunamaja')).toHaveAccessibleName(/probably/);
  expect(getChip('xqzt')).toHaveAccessibleName('xqzt, not found');
});

test('a word with no German translation falls back to English with a note', async () => {
  await launchApp({
    translationLang: 'de',
    extraEntries: 'rangelt | adverb\n  sense: strictly',
  });

  await openSentence('Ta räägib rangelt.');

  expect(screen.getByText(/\[strictly\]/)).toBeOnTheScreen();
  expect(screen.getByText(/^Words in \[brackets\]/)).toBeOnTheScreen();
});

test('text over 500 characters is cut with a notice', async () => {
  await launchApp();

  await openSentence('Täna õhtul sõidame koju. '.repeat(21));

  expect(
    screen.getByText('The text was cut to its first 500 characters.'),
  ).toBeOnTheScreen();
  expect(screen.getAllByText('koju')).toHaveLength(20);
});

test('a failure is announced to screen readers', async () => {
  const {fakeEki} = await launchApp();
  fakeEki.setFault('serverError');

  await openSentence(SENTENCE);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    "Dictionary didn't respond.",
  );
});

test('one failed word leaves the other words usable', async () => {
  const {fakeEki} = await launchApp();
  fakeEki.setFault('serverError', {urlPattern: /poodi/});

  await openSentence(SENTENCE);

  expect(getChip('poodi')).toHaveAccessibleName('poodi, not loaded');
  expect(getChip('läks')).toHaveAccessibleName('läks, went');
});

test.each(FAILING_FAULTS)(
  'Retry completes the sentence after the fault %s',
  async fault => {
    const {fakeEki} = await launchApp();
    fakeEki.setFault(fault);
    await openSentence(SENTENCE);
    await advanceTime(TIMEOUT_MS);
    expect(screen.getByText("Dictionary didn't respond.")).toBeOnTheScreen();

    fakeEki.setFault(null);
    await pressControl('Retry');
    await advanceTime(3000);

    expect(screen.getByText(TRANSLATION)).toBeOnTheScreen();
  },
);

test('a chip opens its entry while etLex is down', async () => {
  const fakeEki = createFakeEki();
  fakeEki.setFault('serverError', {urlPattern: /etLex/});
  await launchApp({httpAdapter: fakeEki.adapter});
  await openSentence(SENTENCE);

  await pressControl('läks, went');
  await advanceTime(3000);

  expect(screen.getByText(/minema.*minna.*lähen/)).toBeOnTheScreen();
});

test('a sentence completes by itself after the network is lost and returns', async () => {
  const {fakeEki, network} = await launchApp();
  fakeEki.setLatency(url => (url.includes('selga') ? 3000 : 0));
  await openSentence(SENTENCE);
  act(() => network.setOnline(false));
  await advanceTime(3000);
  expect(screen.getByText('Translation unavailable offline')).toBeOnTheScreen();

  fakeEki.setLatency(0);
  act(() => network.setOnline(true));
  await advanceTime(3000);

  expect(screen.getByText(TRANSLATION)).toBeOnTheScreen();
});

test('the breakdown still shows when the translation service fails', async () => {
  const translation = createFakeTranslationService();
  jest.spyOn(translation, 'translate').mockRejectedValue(new Error('Failed'));
  await launchApp({translation});

  await openSentence(SENTENCE);

  expect(screen.getByText('Translation unavailable offline')).toBeOnTheScreen();
  expect(getChip('läks')).toHaveAccessibleName('läks, went');
});
