import {fireEvent, screen, within} from '@testing-library/react-native';
import {getSampleWord} from '../../dev/sample-dictionary/getSampleWord.js';
import {
  advanceTime,
  launchApp,
  pressControl,
  swipeRow,
} from '../support/launchApp.js';
import {openSentence, typeQuery} from '../support/searchActions.js';

const SENTENCE = 'Ta läks poodi ja võttis jalad selga.';

function seedThreeWords({history}, setTime) {
  ['maja', 'koer', 'raamat'].forEach((lemma, index) => {
    setTime(Date.now() - 1000 + index);
    history
      .getState()
      .addWord(getSampleWord(lemma), {direction: 'et-x', lang: 'en'});
  });
}

const getHistory = () => within(screen.getByTestId('search-history'));
const listLemmas = () =>
  getHistory()
    .getAllByText(/^(maja|koer|raamat)$/)
    .map(title => title.props.children);

test('acceptance 5: a swiped entry disappears and stays gone after a restart', async () => {
  const app = await launchApp({seed: seedThreeWords});

  await swipeRow(screen.getByText('koer'));
  expect(listLemmas()).toEqual(['raamat', 'maja']);

  await app.relaunch();
  expect(listLemmas()).toEqual(['raamat', 'maja']);
});

test('Undo restores a swiped entry at its index', async () => {
  await launchApp({seed: seedThreeWords});
  await swipeRow(screen.getByText('koer'));

  fireEvent.press(screen.getByText('Undo'));
  await advanceTime(0);

  expect(listLemmas()).toEqual(['raamat', 'koer', 'maja']);
});

test('a screen reader can delete an entry', async () => {
  await launchApp({seed: seedThreeWords});

  fireEvent(
    screen.getByRole('button', {name: /^koer/}),
    'accessibilityAction',
    {
      nativeEvent: {actionName: 'delete'},
    },
  );
  await advanceTime(0);

  expect(listLemmas()).toEqual(['raamat', 'maja']);
});

test('reopening a word moves its entry to the top', async () => {
  await launchApp({seed: seedThreeWords});

  await pressControl(/^maja/);
  await pressControl('Back');

  expect(listLemmas()).toEqual(['maja', 'raamat', 'koer']);
});

test('typing alone adds no entry', async () => {
  await launchApp();

  await typeQuery('maja');
  await typeQuery('');

  expect(screen.getByText('Nothing looked up yet')).toBeOnTheScreen();
});

test('glosses follow the current translation language', async () => {
  await launchApp({seed: seedThreeWords, translationLang: 'fr'});

  expect(screen.getByRole('button', {name: 'koer'})).toHaveTextContent(/chien/);
});

test('a sentence is listed with its number of expressions, and reopens', async () => {
  await launchApp();
  await openSentence(SENTENCE);
  await pressControl('Back');
  await pressControl('Clear search');

  await pressControl(/Sentence · 1 expression/);

  expect(await screen.findByText('jalgu selga võtma')).toBeOnTheScreen();
});

test('mounts only the first rows of 500 entries', async () => {
  const seed = ({history}) => {
    for (let number = 1; number <= 500; number += 1) {
      history.getState().addSentence(`Lause ${number}`, {lang: 'en'});
    }
  };

  await launchApp({seed});

  expect(getHistory().getAllByText(/^Lause/).length).toBeLessThan(30);
});

describe('the empty state', () => {
  test('offers a word to try', async () => {
    await launchApp();

    await pressControl(/Try a word/);

    expect(await screen.findByText('sõber')).toBeOnTheScreen();
  });

  test('offers a sentence to try', async () => {
    await launchApp();

    await pressControl(/Try a sentence/);

    expect(await screen.findByText('aru saama')).toBeOnTheScreen();
  });
});
