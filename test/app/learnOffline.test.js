import {act, screen} from '@testing-library/react-native';
import {getSampleWord} from '../../dev/sample-dictionary/getSampleWord.js';
import {advanceTime, pressControl} from '../support/launchApp.js';
import {
  answerCards,
  launchAtLearnTab,
  launchWithFavorites,
  openPlacementIntro,
  PLACEMENT_LOAD_TIME_MS,
  startFavoritesSession,
  startLevelSession,
  startPlacementTest,
  waitForLoads,
} from '../support/learnActions.js';

const PREFETCH_TIME_MS = 120_000;

const setOnline = (app, isOnline) =>
  act(async () => app.network.setOnline(isOnline));

describe('offline with cached words', () => {
  async function launchOfflineAfterPrefetch() {
    const app = await launchAtLearnTab();
    await advanceTime(PREFETCH_TIME_MS);
    await setOnline(app, false);
  }

  test('a session of ten cards can be finished', async () => {
    await launchOfflineAfterPrefetch();
    expect(screen.getByText(/studying saved words only/)).toBeVisible();

    await startLevelSession('B2');
    await answerCards('Knew it', 10);

    expect(screen.getByLabelText('Score: 10 of 10')).toBeVisible();
  });

  test('the placement test starts', async () => {
    await launchOfflineAfterPrefetch();

    await startPlacementTest();

    expect(screen.getByLabelText('1 of 20')).toBeVisible();
  });
});

describe('offline without cached words', () => {
  test.each([
    ['flashcards', () => startLevelSession('C1'), 'Reveal'],
    ['placement', openPlacementIntro, 'Start the test'],
  ])(
    'the %s screen says so and recovers by itself',
    async (_, openScreen, expectedLabel) => {
      const app = await launchAtLearnTab();
      await setOnline(app, false);
      await openScreen();
      expect(screen.getByText("You're offline")).toBeVisible();

      await setOnline(app, true);
      await waitForLoads(PLACEMENT_LOAD_TIME_MS);

      expect(screen.getByRole('button', {name: expectedLabel})).toBeEnabled();
    },
  );

  test('the favorites deck uses the saved glosses', async () => {
    const app = await launchWithFavorites([getSampleWord('koer')]);
    await setOnline(app, false);
    await startFavoritesSession();

    await pressControl('Reveal');

    expect(screen.getByText('dog')).toBeOnTheScreen();
  });

  test('a session that loses the network can be finished early', async () => {
    const app = await launchAtLearnTab();
    await startLevelSession('C1');
    await setOnline(app, false);
    await answerCards('Knew it', 3);

    await pressControl('Finish session');

    expect(screen.getByLabelText('Score: 3 of 3')).toBeVisible();
  });
});
