import {act, fireEvent, screen} from '@testing-library/react-native';
import {getSampleWord} from '../../dev/sample-dictionary/getSampleWord.js';
import {fakeDevice} from '../support/fakeDevice.js';
import {
  advanceTime,
  launchApp,
  openTab,
  pressControl,
} from '../support/launchApp.js';
import {openWord} from '../support/searchActions.js';
import {setAppState} from '../support/setAppState.js';

/** Returns a seed that records one action at each of the local times. */
const seedActivity = times => (stores, setTime) => {
  for (const time of times) {
    setTime(time);
    stores.activity.getState().recordActions();
  }
};

async function launchAtStats(seed) {
  await launchApp({seed});
  await openTab('Stats');
}

const getCurrentStreak = () => screen.getByLabelText(/^Current streak/);
const getChart = () => screen.getByRole('adjustable');

test('acceptance 9: using the app yesterday and today shows streak 2', async () => {
  const app = await launchApp();
  await openWord('maja');

  jest.setSystemTime(new Date('2027-01-10T09:00:00'));
  await app.relaunch();
  await openWord('tuba');
  await openTab('Stats');

  expect(getCurrentStreak()).toHaveTextContent(/2Day streak/);
});

describe('the streak', () => {
  test('is 2 in Tallinn at 00:30 after the day the clocks went forward', async () => {
    jest.setSystemTime(new Date('2027-03-29T00:30:00+03:00'));
    await launchApp({seed: seedActivity(['2027-03-28T02:00:00+02:00'])});

    await openWord('maja');
    await openTab('Stats');

    expect(getCurrentStreak()).toHaveAccessibleName(/: 2 days/);
  });

  test('keeps its length after a flight west to the previous date', async () => {
    jest.setSystemTime(new Date('2027-01-09T18:00:00'));

    await launchAtStats(seedActivity(['2027-01-09T12:00', '2027-01-10T00:30']));

    expect(getCurrentStreak()).toHaveAccessibleName(/: 2 days/);
  });

  test('ends at midnight while Stats is open', async () => {
    jest.setSystemTime(new Date('2027-01-09T23:59:00'));
    await launchAtStats(seedActivity(['2027-01-08T12:00']));
    expect(getCurrentStreak()).toHaveAccessibleName(/: 1 day/);

    await advanceTime(60000);

    expect(getCurrentStreak()).toHaveAccessibleName(/: 0 days/);
  });

  test('is recalculated on returning from the background', async () => {
    await launchAtStats(seedActivity(['2027-01-09T10:00']));

    jest.setSystemTime(new Date('2027-01-12T08:00:00'));
    await setAppState('active');

    expect(getCurrentStreak()).toHaveAccessibleName(/: 0 days/);
  });

  test('stays as the best streak after it ends', async () => {
    await launchAtStats(seedActivity(['2026-05-01T12:00', '2026-05-02T12:00']));

    expect(screen.getByLabelText('Best streak: 2 days')).toBeOnTheScreen();
  });

  test('says how to keep it on a day without activity', async () => {
    await launchAtStats(seedActivity(['2027-01-08T12:00']));

    expect(screen.getByText(/keeps your streak/)).toBeOnTheScreen();
  });

  test('has the plural form of the interface language', async () => {
    await launchAtStats(seedActivity(['2027-01-08T12:00', '2027-01-09T10:00']));

    act(() => fakeDevice.setState({languageCode: 'ru'}));

    expect(
      await screen.findByLabelText('Текущая серия: 2 дня'),
    ).toBeOnTheScreen();
  });
});

describe('the activity chart', () => {
  const seed = seedActivity([
    '2026-12-10T12:00',
    '2027-01-08T12:00',
    '2027-01-08T13:00',
    '2027-01-09T10:00',
  ]);

  test('totals only the last 30 days', async () => {
    await launchAtStats(seed);

    expect(screen.getByText('3 actions')).toBeOnTheScreen();
  });

  test("shows a day's count on a tap", async () => {
    await launchAtStats(seed);
    fireEvent(getChart(), 'layout', {nativeEvent: {layout: {width: 300}}});

    fireEvent(getChart(), 'responderGrant', {nativeEvent: {locationX: 285}});

    expect(screen.getByText('Fri, Jan 8 · 2 actions')).toBeOnTheScreen();
  });

  test('lets a screen reader step through the days', async () => {
    await launchAtStats(seed);

    fireEvent(getChart(), 'accessibilityAction', {
      nativeEvent: {actionName: 'decrement'},
    });

    expect(getChart()).toHaveAccessibilityValue({
      text: 'Fri, Jan 8 · 2 actions',
    });
  });

  test('gains a day at midnight', async () => {
    jest.setSystemTime(new Date('2027-01-09T23:59:00'));
    await launchAtStats(seed);

    await advanceTime(60000);

    expect(getChart()).toHaveAccessibilityValue({
      text: 'Sun, Jan 10 · 0 actions',
    });
  });
});

test('the level chart shows the percentage of a level', async () => {
  await launchAtStats(({learning}) =>
    learning.A2.getState().recordPlacement({placementPct: 75, totalWords: 40}),
  );

  expect(screen.getByLabelText(/A2.*75%/)).toBeOnTheScreen();
});

test('a most viewed word shows its count and opens Word Detail', async () => {
  await launchAtStats(({views}) => {
    views.getState().recordView(getSampleWord('maja'));
    views.getState().recordView(getSampleWord('maja'));
  });

  await pressControl('2 views');

  expect(await screen.findByRole('heading', {name: 'maja'})).toBeOnTheScreen();
});

test.each([
  ['Start learning', 'Vocabulary by level'],
  ['Find your level', 'A quick estimate of your Estonian vocabulary.'],
  ['Look up a word', 'Nothing looked up yet'],
])('the empty state "%s" leads to "%s"', async (actionLabel, expectedText) => {
  await launchAtStats();

  await pressControl(actionLabel);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
