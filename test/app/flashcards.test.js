import {screen} from '@testing-library/react-native';
import {notificationAsync} from 'expo-haptics';
import {getSampleWord} from '../../dev/sample-dictionary/getSampleWord.js';
import {
  advanceTime,
  launchApp,
  openTab,
  pressControl,
} from '../support/launchApp.js';
import {
  answerCard,
  answerCards,
  getLevelCard,
  getPromptLemma,
  launchAtLearnTab,
  launchWithFavorites,
  startFavoritesSession,
  startLevelSession,
  waitForLoads,
} from '../support/learnActions.js';
import {loadStores} from '../../dev/loadStores.js';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
}));

const MINUTE_MS = 60_000;

async function launchAtFavoriteCard(lemma, options) {
  const app = await launchWithFavorites([getSampleWord(lemma)], options);
  await startFavoritesSession();
  return app;
}

describe('a card', () => {
  test('shows its translation and principal parts only after Reveal', async () => {
    await launchAtFavoriteCard('helistama');
    expect(screen.queryByText('call, phone')).toBeNull();
    expect(screen.queryByText(/helistada/)).toBeNull();

    await pressControl('Reveal');

    expect(screen.getByText('call, phone')).toBeOnTheScreen();
    expect(screen.getByText(/helistada/)).toBeOnTheScreen();
  });

  test('offers the pronunciation before Reveal', async () => {
    await launchAtFavoriteCard('helistama');

    expect(screen.getByRole('button', {name: 'Play helistama'})).toBeVisible();
  });

  test('tags an English translation that stands in for a missing German one', async () => {
    await launchAtFavoriteCard('homme', {
      translationLang: 'de',
      extraEntries: 'homme | adverb | A1\n  sense: tomorrow',
    });

    await pressControl('Reveal');

    expect(screen.getByText('tomorrow')).toBeOnTheScreen();
    expect(screen.getByLabelText('English')).toBeOnTheScreen();
  });

  test('opens Word Detail and is still revealed after Back', async () => {
    await launchAtFavoriteCard('helistama');
    await pressControl('Reveal');

    await pressControl('Word details');
    await waitForLoads();
    expect(
      screen.getByText('telefoniga kellegagi ühendust võtma'),
    ).toBeVisible();

    await pressControl('Back');
    expect(screen.getByRole('button', {name: 'Knew it'})).toBeVisible();
  });

  test('takes no answer from a double tap on Reveal', async () => {
    await launchAtFavoriteCard('maja');

    await pressControl('Reveal');
    await pressControl('Knew it');

    expect(screen.getByRole('button', {name: 'Knew it'})).toBeVisible();
  });

  test.each([
    ['Knew it', 'success'],
    ["Didn't", 'warning'],
  ])('answers "%s" with the %s haptic', async (label, expectedType) => {
    await launchAtFavoriteCard('maja');

    await answerCard(label);

    expect(notificationAsync.mock.calls).toEqual([[expectedType]]);
  });
});

describe('a level session', () => {
  test('ends after ten cards with the misses and the change in the level', async () => {
    await launchAtLearnTab();
    await startLevelSession('C1');

    const missedLemma = await answerCard("Didn't");
    await answerCards('Knew it', 9);

    expect(screen.getByLabelText('Score: 9 of 10')).toBeVisible();
    expect(screen.getByText(missedLemma)).toBeVisible();
    expect(screen.getByText(/^0% → [1-9]\d*%$/)).toBeVisible();
    expect(screen.getByText('+9 this session')).toBeVisible();
  });

  test('reaches 100% by showing every word of the level once', async () => {
    const {services} = await launchAtLearnTab();
    const wordCount = services.levelIndex
      .getSnapshot()
      .getLevelWords('C1').length;
    await startLevelSession('C1');

    for (let cardNumber = 1; cardNumber <= wordCount; cardNumber++) {
      await answerCard('Knew it');
      if (cardNumber % 10 === 0) {
        await pressControl('Keep studying');
        await waitForLoads();
      }
    }
    await pressControl('Close');

    expect(getLevelCard('C1')).toHaveAccessibleName(/100%/);
  });

  test('saves each answer at once', async () => {
    const app = await launchAtLearnTab();
    await startLevelSession('A1');
    await answerCards('Knew it', 2);

    await app.relaunch();
    await openTab('Learn');

    expect(getLevelCard('A1')).toHaveAccessibleName(/ 2 of \d+ confirmed/);
  });

  test("counts each answer toward the day's activity", async () => {
    const {storage} = await launchAtLearnTab();
    await startLevelSession('A1');

    await answerCard('Knew it');
    await answerCard("Didn't");

    const {activity} = await loadStores({storage});
    expect(activity.getState().days).toEqual([
      {date: '2027-01-09', actions: 2},
    ]);
  });

  test('starts with the word missed a minute ago', async () => {
    await launchAtLearnTab();
    await startLevelSession('A1');
    await answerCard('Knew it');
    const missedLemma = await answerCard("Didn't");
    await pressControl('Close');

    await advanceTime(MINUTE_MS);
    expect(getLevelCard('A1')).toHaveAccessibleName(/1 to review/);

    await startLevelSession('A1');
    expect(getPromptLemma()).toBe(missedLemma);
  });
});

describe('the favorites deck', () => {
  test('holds only the favorites under the current filter', async () => {
    await launchWithFavorites([
      getSampleWord('maja'),
      getSampleWord('kogemus'),
    ]);
    await pressControl('B1', 'radio');

    await startFavoritesSession();

    expect(getPromptLemma()).toBe('kogemus');
    expect(screen.getByLabelText('1 of 1')).toBeVisible();
  });

  test("confirms a word in that word's level", async () => {
    await launchAtFavoriteCard('kogemus');
    await answerCard('Knew it');
    await pressControl('Done');

    await openTab('Learn');

    expect(getLevelCard('B1')).toHaveAccessibleName(/ 1 of \d+ confirmed/);
  });

  test('says so when its last word was unstarred during the session', async () => {
    await launchAtFavoriteCard('maja');
    await answerCard("Didn't");
    await pressControl(/^maja/);
    await waitForLoads();
    await pressControl('Remove from favorites');
    await pressControl('Back');

    await pressControl('Keep studying');
    await waitForLoads();

    expect(screen.getByText('No favorites to study')).toBeVisible();
  });

  test('schedules a word that is in no level list without raising a level', async () => {
    const favorite = {...getSampleWord('pooma'), cefr: 'A1'};
    const {storage} = await launchWithFavorites([favorite]);
    await startFavoritesSession();

    await answerCard('Knew it');

    const {learning} = await loadStores({storage});
    expect(learning.A1.getState().knownWordIds).toEqual([]);
    expect(learning.unlisted.getState().reviews).toHaveLength(1);
  });
});

test('fetches cards ahead only once the Learn tab has been opened', async () => {
  const {fakeEki} = await launchApp();
  const hasCardRequest = () =>
    fakeEki.requestUrls.some(url => url.includes('paradigm/details'));
  await advanceTime(MINUTE_MS);
  expect(hasCardRequest()).toBe(false);

  await openTab('Learn');
  await waitForLoads();

  expect(hasCardRequest()).toBe(true);
});
