import {fireEvent, screen} from '@testing-library/react-native';
import {getSampleWord} from '../../dev/sample-dictionary/getSampleWord.js';
import {advanceTime, launchApp, openTab, pressControl} from './launchApp.js';
import {recordFormAttempts} from './recordFormAttempts.js';

// Long enough for all ten prompts to pass the request rate limit.
export const ROUND_LOAD_TIME_MS = 3000;

export const getAnswerField = () => screen.getByLabelText('Your answer');

export async function openTrainer() {
  await openTab('Learn');
  await pressControl(/Forms trainer/);
}

export async function startRound(level = 'A1') {
  await pressControl(new RegExp(`^${level}`));
  await advanceTime(ROUND_LOAD_TIME_MS);
}

export async function submitAnswer(answer) {
  fireEvent.changeText(getAnswerField(), answer);
  await pressControl('Check');
}

/**
 * Launches the app into a round whose first prompt is formCode of lemma, by
 * storing it as a miss after correctCount correct answers at A1.
 */
export async function launchAtPrompt(
  lemma,
  formCode,
  {kind = 'noun', level = 'A1', correctCount = 0, ...appOptions} = {},
) {
  const {wordId} = getSampleWord(lemma);
  const miss = {kind, level, wordId, formLabel: formCode, correct: false};
  const app = await launchApp({
    seed(stores) {
      recordFormAttempts(stores, correctCount, {kind});
      recordFormAttempts(stores, 1, miss);
    },
    ...appOptions,
  });
  await openTrainer();
  await startRound(level);
  return app;
}
