import {fireEvent, screen} from '@testing-library/react-native';
import {
  createFakeSupportStore,
  FAKE_FAILURE_MESSAGE,
} from '../../dev/fake-support/createFakeSupportStore.js';
import {createUnavailableSupportStore} from '../../src/services/support/createUnavailableSupportStore.js';
import {
  advanceTime,
  launchApp,
  openTab,
  pressControl,
} from '../support/launchApp.js';

const STORE_LATENCY_MS = 5000;
const FRIEND_TIER = 'Friend, €0.99 a month';

const queryBadge = () => screen.queryByLabelText(/^Supporter badge/);
const getButton = name => screen.getByRole('button', {name});

async function launchAtSettings(options) {
  const app = await launchApp(options);
  await openTab('Settings');
  await advanceTime(1);
  return app;
}

async function runTransaction(buttonName) {
  await pressControl(buttonName);
  await advanceTime(1);
}

async function launchSubscribed() {
  const app = await launchAtSettings();
  await runTransaction(FRIEND_TIER);
  return app;
}

/** Visits the features and returns the number of enabled buttons in each. */
async function countFeatureButtons() {
  const counts = [];
  for (const tab of ['Search', 'Learn', 'Favorites', 'Stats']) {
    await openTab(tab);
    counts.push(screen.queryAllByRole('button', {disabled: false}).length);
  }
  return counts;
}

test('acceptance 12: the badge appears after buying and after restoring, and no feature changes', async () => {
  const {supportStore} = await launchApp();
  const initialButtonCounts = await countFeatureButtons();

  await openTab('Settings');
  await runTransaction(FRIEND_TIER);
  expect(queryBadge()).toBeOnTheScreen();
  expect(await countFeatureButtons()).toEqual(initialButtonCounts);

  screen.unmount();
  await launchAtSettings({supportStore});
  expect(queryBadge()).not.toBeOnTheScreen();
  await runTransaction('Restore');
  expect(queryBadge()).toBeOnTheScreen();
  expect(await countFeatureButtons()).toEqual(initialButtonCounts);
});

describe('the tiers', () => {
  test("appear with the store's prices after loading", async () => {
    const supportStore = createFakeSupportStore({latencyMs: STORE_LATENCY_MS});
    await launchAtSettings({supportStore});
    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();

    await advanceTime(STORE_LATENCY_MS);

    expect(await screen.findAllByText(/^€\d\.99 a month$/)).toHaveLength(4);
  });

  test('load with Retry after a failure', async () => {
    const supportStore = createFakeSupportStore();
    supportStore.setCatalogState('failed');
    await launchAtSettings({supportStore});
    supportStore.setCatalogState('available');

    await pressControl('Retry');

    expect(await screen.findByLabelText(FRIEND_TIER)).toBeOnTheScreen();
  });

  test('are replaced by a notice in a build without billing', async () => {
    await launchAtSettings({supportStore: createUnavailableSupportStore()});

    expect(screen.getByText(/not available in this build/)).toBeOnTheScreen();
    expect(screen.queryByText('Donate once')).not.toBeOnTheScreen();
  });
});

describe('a purchase', () => {
  test('is still the selected tier after a relaunch', async () => {
    const app = await launchSubscribed();

    await app.relaunch();
    await openTab('Settings');

    expect(await screen.findByLabelText(FRIEND_TIER)).toBeSelected();
  });

  test('replaces the previous tier', async () => {
    await launchSubscribed();

    await runTransaction(/^Patron/);

    expect(
      screen.getByText('Your Patron subscription runs until February 9, 2027.'),
    ).toBeOnTheScreen();
  });

  test('disables the other buttons while it is in progress', async () => {
    const {supportStore} = await launchAtSettings();
    supportStore.setLatency(STORE_LATENCY_MS);

    await runTransaction(FRIEND_TIER);

    expect(getButton(FRIEND_TIER)).toBeBusy();
    expect(getButton(/^Patron/)).toBeDisabled();
    expect(getButton('Donate once')).toBeDisabled();
  });

  test('starts once on a double tap', async () => {
    const {supportStore} = await launchAtSettings();
    const purchase = jest.spyOn(supportStore, 'purchase');

    fireEvent.press(getButton(FRIEND_TIER));
    fireEvent.press(getButton(FRIEND_TIER));
    await advanceTime(1);

    expect(purchase.mock.calls).toEqual([['friend']]);
  });

  test('is silent when it is cancelled', async () => {
    const {supportStore} = await launchAtSettings();
    supportStore.setOutcome('cancelled');
    const initialTextCount = screen.getAllByText(/./).length;

    await runTransaction(FRIEND_TIER);

    expect(screen.getAllByText(/./)).toHaveLength(initialTextCount);
    expect(getButton(FRIEND_TIER)).toBeEnabled();
  });

  test("shows the store's message when it fails", async () => {
    const {supportStore} = await launchAtSettings();
    supportStore.setOutcome('failed');

    await runTransaction(FRIEND_TIER);

    expect(screen.getByText(FAKE_FAILURE_MESSAGE)).toBeOnTheScreen();
    expect(queryBadge()).not.toBeOnTheScreen();
  });

  test('shows a general message when the store throws', async () => {
    const {supportStore} = await launchAtSettings();
    jest.spyOn(supportStore, 'purchase').mockRejectedValue(new Error('E_IO'));

    await runTransaction(FRIEND_TIER);

    expect(screen.getByText(/^The store couldn't complete/)).toBeOnTheScreen();
  });
});

describe('Restore', () => {
  test('says when there is nothing to restore', async () => {
    await launchAtSettings();

    await runTransaction('Restore');

    expect(screen.getByText(/no subscription to restore/)).toBeOnTheScreen();
    expect(queryBadge()).not.toBeOnTheScreen();
  });

  test('keeps the tier when it fails', async () => {
    const {supportStore} = await launchSubscribed();
    supportStore.setOutcome('failed');

    await runTransaction('Restore');

    expect(getButton(FRIEND_TIER)).toBeSelected();
  });

  test('keeps the badge of a donation', async () => {
    await launchAtSettings();
    await runTransaction('Donate once');

    await runTransaction('Restore');

    expect(queryBadge()).toBeOnTheScreen();
  });
});

describe('an expired subscription', () => {
  test('loses its badge when the expiry date passes', async () => {
    await launchSubscribed();

    jest.setSystemTime(new Date('2027-02-10T12:00:00'));
    await advanceTime(60000);

    expect(screen.getByText(/ended on February 9, 2027/)).toBeOnTheScreen();
    expect(queryBadge()).not.toBeOnTheScreen();
  });

  test('is reported by Manage subscription and can be bought again', async () => {
    const {supportStore} = await launchSubscribed();
    supportStore.expireSubscription();

    await runTransaction('Manage subscription');

    expect(getButton(FRIEND_TIER)).toBeEnabled();
  });
});
