import {act, fireEvent, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {cacheSampleWords} from '../support/cacheSampleWords.js';
import {
  getAnswerField,
  launchAtPrompt,
  openTrainer,
  startRound,
  submitAnswer,
} from '../support/formsTrainerActions.js';
import {launchApp, pressControl} from '../support/launchApp.js';

/** Launches offline with one cached word, so that every prompt asks for it. */
async function launchWithOnlyWord(lemma) {
  const app = await launchApp();
  await cacheSampleWords(app.services.dictionary, [lemma]);
  act(() => app.network.setOnline(false));
  await openTrainer();
}

async function skipToPrompt(formLabel) {
  while (!screen.queryByText(formLabel)) {
    await pressControl("I don't know");
    await pressControl('Continue');
  }
}

test('acceptance 8: "maja" and "MAJA " are both correct for the genitive singular', async () => {
  await launchWithOnlyWord('maja');
  await pressControl('Nouns', 'radio');

  for (const answer of ['maja', 'MAJA ']) {
    await startRound('A1');
    await skipToPrompt('Genitive singular');
    await submitAnswer(answer);

    expect(screen.getByText('Correct')).toBeOnTheScreen();
    await pressControl('Close');
  }
});

describe('a prompt', () => {
  test('shows a noun with its gloss, both form names and the question words', async () => {
    await launchAtPrompt('tuba', 'SgG');

    expect(screen.getByRole('heading', {name: 'tuba'})).toBeOnTheScreen();
    expect(screen.getByText(/^room/)).toBeOnTheScreen();
    expect(screen.getByText('Genitive singular')).toBeOnTheScreen();
    expect(
      screen.getByText('ainsuse omastav · kelle? mille?'),
    ).toBeOnTheScreen();
  });

  test('shows the pronoun of a verb form', async () => {
    await launchAtPrompt('minema', 'IndPrPl3', {kind: 'verb'});

    expect(screen.getByText('nad')).toBeOnTheScreen();
  });

  test('shows the gloss in the translation language', async () => {
    await launchAtPrompt('tuba', 'SgG', {translationLang: 'de'});

    expect(screen.getByText(/^Zimmer/)).toBeOnTheScreen();
  });

  test('asks püksid for a plural, even after a stored singular', async () => {
    await launchAtPrompt('püksid', 'SgG', {level: 'A2', correctCount: 24});

    expect(screen.getByRole('heading', {name: 'püksid'})).toBeOnTheScreen();
    expect(screen.getByText(/ plural$/)).toBeOnTheScreen();
  });
});

describe('the answer field', () => {
  test('turns off autocorrect, suggestions and capitalisation', async () => {
    await launchAtPrompt('tuba', 'SgG');

    expect(getAnswerField().props).toMatchObject({
      autoCapitalize: 'none',
      autoComplete: 'off',
      autoCorrect: false,
      spellCheck: false,
      keyboardType: Platform.OS === 'android' ? 'visible-password' : 'default',
    });
  });

  test('inserts consecutive letter keys at the caret', async () => {
    await launchAtPrompt('töö', 'PlN');
    fireEvent.changeText(getAnswerField(), 'td');
    fireEvent(getAnswerField(), 'selectionChange', {
      nativeEvent: {selection: {start: 1, end: 1}},
    });

    await pressControl('Insert ö');
    await pressControl('Insert ö');

    expect(getAnswerField()).toHaveDisplayValue('tööd');
  });

  test('submits with the return key', async () => {
    await launchAtPrompt('tuba', 'SgG');
    fireEvent.changeText(getAnswerField(), 'toa');

    fireEvent(getAnswerField(), 'submitEditing');

    expect(await screen.findByText('Correct')).toBeOnTheScreen();
  });

  test('ignores the return key while it is empty', async () => {
    await launchAtPrompt('tuba', 'SgG');

    fireEvent(getAnswerField(), 'submitEditing');

    expect(screen.queryByText('Continue')).not.toBeOnTheScreen();
  });
});

describe('feedback', () => {
  test.each([
    ['maju', 'maja', 'PlP', 'Correct'],
    ['majasid', 'maja', 'PlP', 'Correct'],
    ['so\u0303bra', 'sõber', 'SgG', 'Correct'],
    ['sobra', 'sõber', 'SgG', 'Almost: only a diacritic was wrong'],
    ['-', 'raamat', 'SgIll', 'Not quite'],
  ])(
    'on "%s" for %s %s is "%s"',
    async (answer, lemma, formCode, expectedTitle) => {
      await launchAtPrompt(lemma, formCode, {level: 'A2', correctCount: 24});

      await submitAnswer(answer);

      expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    },
  );

  test('shows every correct form after "I don\'t know"', async () => {
    await launchAtPrompt('tuba', 'SgIll', {level: 'A2', correctCount: 24});

    await pressControl("I don't know");

    expect(screen.getByText('tuppa, toasse')).toBeOnTheScreen();
  });

  test('names the form that was typed instead', async () => {
    await launchAtPrompt('tuba', 'SgG');

    await submitAnswer('toas');

    expect(
      screen.getByText('You typed another form: inessive singular'),
    ).toBeOnTheScreen();
  });
});
