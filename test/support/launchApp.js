import {act, fireEvent, render, screen} from '@testing-library/react-native';
import App from '../../App.js';
import {createDevServices} from '../../dev/createDevServices.js';
import {createMemoryStorage} from '../../dev/createMemoryStorage.js';
import {seedUserData} from '../../dev/seedUserData.js';
import {TAB_ROLE} from '../../src/navigation/TabBar.js';

// Long enough for the level index to load and for pending cache writes to finish.
const SETTLE_TIME_MS = 3000;

/** Runs the fake timers for durationMs and renders the resulting updates. */
export const advanceTime = durationMs =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

/** Waits for the control with role and accessible name, then presses it. */
export async function pressControl(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, {name}));
  await advanceTime(0);
}

export const openTab = name => pressControl(name, TAB_ROLE);

/** Swipes away the row that contains element. */
export async function swipeRow(element) {
  fireEvent(element, 'swipeableWillOpen', 'left');
  await advanceTime(0);
}

/** Renders the whole app on what serviceOptions.storage holds, with the fakes of dev/. */
export async function renderApp(serviceOptions) {
  const {services, controls} = createDevServices({
    // A constant makes every shuffle repeatable.
    random: () => 0.5,
    ...serviceOptions,
  });
  render(<App services={services} />);
  // The first step loads user data; the second runs the effects of the first screen.
  await advanceTime(1);
  await advanceTime(SETTLE_TIME_MS);

  async function relaunch(nextOptions) {
    await advanceTime(SETTLE_TIME_MS);
    screen.unmount();
    return renderApp({...serviceOptions, ...nextOptions});
  }

  return {...controls, services, storage: serviceOptions.storage, relaunch};
}

/** Like renderApp, after seedUserData: by default past first launch, in English. */
export async function launchApp({
  storage = createMemoryStorage(),
  translationLang = 'en',
  seed,
  ...serviceOptions
} = {}) {
  await seedUserData(storage, {translationLang, seed});
  return renderApp({storage, ...serviceOptions});
}
