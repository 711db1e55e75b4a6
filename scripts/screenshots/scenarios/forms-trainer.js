import {getSampleWord} from '../../../dev/sample-dictionary/getSampleWord.js';
import {recordFormAttempts} from '../../../test/support/recordFormAttempts.js';
import {callFake, openTab, tapControl, waitForText} from '../actions.js';

// The iPhone keyboard without its suggestion bar.
const KEYBOARD_HEIGHT = 216;

/** A round starts with a missed form, which makes the first prompt predictable. */
function seedFirstPrompt(
  lemma,
  formLabel,
  {kind = 'noun', correctCount = 9} = {},
) {
  const {wordId} = getSampleWord(lemma);
  return stores => {
    recordFormAttempts(stores, correctCount, {kind});
    recordFormAttempts(stores, 1, {kind, wordId, formLabel, correct: false});
  };
}

const findField = (page, t) => page.getByLabel(t('formsTrainer:answerLabel'));

async function openSetup(page, t) {
  await openTab(page, t('tabs.learn'));
  await tapControl(page, t('formsTrainer:title'));
}

async function startRound(page, t, kind = 'noun') {
  await openSetup(page, t);
  await tapControl(page, t(`formsTrainer:topics.${kind}.A1`));
}

async function submitAnswer(page, t, answer) {
  await findField(page, t).fill(answer);
  await tapControl(page, t('formsTrainer:check'));
}

async function playRound(page, t) {
  await startRound(page, t);
  for (let index = 0; index < 10; index++) {
    await findField(page, t).waitFor();
    const lemma = await page.getByRole('heading').last().textContent();
    await submitAnswer(page, t, lemma);
    await tapControl(page, t('continue'));
  }
  await waitForText(page, t('formsTrainer:summary.repeat'));
}

const createFeedbackScenario = (name, {lemma, formCode, answer}) => ({
  name: `forms-trainer-${name}`,
  seed: seedFirstPrompt(lemma, formCode),
  async prepare(page, t) {
    await startRound(page, t);
    await submitAnswer(page, t, answer);
  },
});

/** Starts a round after the call of a fake, such as ['network', 'setOnline', false]. */
const createFaultScenario = (name, fakeCall) => ({
  name: `forms-trainer-${name}`,
  async prepare(page, t) {
    await callFake(page, ...fakeCall);
    await startRound(page, t);
  },
});

export const scenarios = [
  {
    name: 'forms-trainer-setup',
    seed(stores) {
      recordFormAttempts(stores, 24);
      recordFormAttempts(stores, 15, {level: 'A2'});
    },
    prepare: openSetup,
  },
  {
    name: 'forms-trainer-verb-prompt',
    seed: seedFirstPrompt('minema', 'IndPrSg1', {kind: 'verb'}),
    async prepare(page, t) {
      await startRound(page, t, 'verb');
      await findField(page, t).waitFor();
    },
  },
  {
    // Chromium draws no keyboard, so the viewport is cut to the area above one.
    name: 'forms-trainer-above-keyboard',
    seed: seedFirstPrompt('sõitma', 'IndPrPl3', {kind: 'verb'}),
    async prepare(page, t) {
      await startRound(page, t, 'verb');
      await findField(page, t).fill('s');
      await tapControl(page, t('insertLetter', {letter: 'õ'}));
      await page.keyboard.type('ida');
      const {width, height} = page.viewportSize();
      await page.setViewportSize({width, height: height - KEYBOARD_HEIGHT});
    },
  },
  createFeedbackScenario('correct', {
    lemma: 'tuba',
    formCode: 'PlN',
    answer: 'toad',
  }),
  createFeedbackScenario('wrong', {
    lemma: 'tuba',
    formCode: 'SgG',
    answer: 'tuba',
  }),
  createFeedbackScenario('diacritic', {
    lemma: 'sõber',
    formCode: 'SgG',
    answer: 'sobra',
  }),
  {
    name: 'forms-trainer-summary',
    seed: seedFirstPrompt('maja', 'SgG'),
    prepare: playRound,
  },
  {
    name: 'forms-trainer-summary-unlocked',
    seed: seedFirstPrompt('maja', 'SgG', {correctCount: 23}),
    prepare: playRound,
  },
  createFaultScenario('loading', ['fakeEki', 'setFault', 'timeout']),
  createFaultScenario('error', ['fakeEki', 'setFault', 'serverError']),
  createFaultScenario('offline', ['network', 'setOnline', false]),
  {
    name: 'forms-trainer-offline-cached',
    async prepare(page, t) {
      await startRound(page, t);
      await findField(page, t).waitFor();
      await tapControl(page, t('close'));
      await callFake(page, 'network', 'setOnline', false);
      await tapControl(page, t('formsTrainer:topics.noun.A1'));
    },
  },
];
