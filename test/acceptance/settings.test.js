import {act, screen} from '@testing-library/react-native';
import {Appearance, Linking, StatusBar} from 'react-native';
import {darkColors, lightColors} from '../../src/theme/colors.js';
import {fakeDevice} from '../support/fakeDevice.js';
import {
  advanceTime,
  launchApp,
  openTab,
  pressControl,
} from '../support/launchApp.js';
import {
  getSearchField,
  openSentence,
  typeQuery,
} from '../support/searchActions.js';

const getTitle = () => screen.getByRole('heading', {name: 'Settings'});

async function openSettings() {
  const app = await launchApp();
  await openTab('Settings');
  return app;
}

describe('first launch', () => {
  test('acceptance 1: choosing Russian leads to an empty history and empty favorites', async () => {
    await launchApp({translationLang: null});

    await pressControl('Русский', 'radio');
    await pressControl('Continue');

    expect(screen.getByText('Estonian · Russian')).toBeOnTheScreen();
    expect(screen.getByText('Nothing looked up yet')).toBeOnTheScreen();
    await openTab('Favorites');
    expect(
      screen.getByText('Tap the star on any word to save it.'),
    ).toBeOnTheScreen();
  });

  test.each([
    ['uk', 'Українська'],
    ['fi', 'English'],
  ])('on a phone in %s preselects %s', async (languageCode, name) => {
    fakeDevice.setState({languageCode});

    await launchApp({translationLang: null});

    expect(screen.getByRole('radio', {name})).toBeChecked();
  });
});

describe('theme', () => {
  test('acceptance 11: the dark theme applies at once and stays after a relaunch', async () => {
    const app = await openSettings();

    await pressControl('Dark', 'radio');
    expect(getTitle()).toHaveStyle({color: darkColors.text});

    await app.relaunch();
    await openTab('Settings');
    expect(getTitle()).toHaveStyle({color: darkColors.text});
  });

  test.each([
    ['System', darkColors.text],
    ['Light', lightColors.text],
  ])('%s gives text %s when the phone turns dark', async (theme, color) => {
    await openSettings();
    await pressControl(theme, 'radio');

    act(() => fakeDevice.setState({colorScheme: 'dark'}));

    expect(getTitle()).toHaveStyle({color});
  });

  test('Dark reaches the status bar, the keyboard and other native UI', async () => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
    await openSettings();

    await pressControl('Dark', 'radio');
    await openTab('Search');

    expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe(
      'light-content',
    );
    expect(getSearchField()).toHaveProp('keyboardAppearance', 'dark');
    expect(setColorScheme).toHaveBeenLastCalledWith('dark');
  });
});

describe('Clear history', () => {
  const SENTENCE = 'Ma joon teed.';

  async function askToClearHistory() {
    const app = await launchApp();
    await openSentence(SENTENCE);
    await pressControl('Back');
    await typeQuery('');
    await openTab('Settings');
    await pressControl('Clear history');
    return app;
  }

  test('leaves no copy of a sentence in storage', async () => {
    const {storage} = await askToClearHistory();

    await pressControl('Clear');
    await advanceTime(10000);

    const entries = await storage.multiGet(await storage.getAllKeys());
    expect(entries.flat().filter(text => text.includes(SENTENCE))).toEqual([]);
  });

  test('keeps the history when it is cancelled', async () => {
    await askToClearHistory();

    await pressControl('Cancel');
    await advanceTime(1000);
    await openTab('Search');

    expect(screen.getByText(SENTENCE)).toBeOnTheScreen();
  });
});

test('the autoplay setting stays after a relaunch', async () => {
  const app = await openSettings();

  await pressControl('Play audio automatically', 'switch');
  await app.relaunch();
  await openTab('Settings');

  expect(screen.getByRole('switch')).toBeChecked();
});

test("the interface follows the phone's language, not the translation language", async () => {
  await openSettings();

  act(() => fakeDevice.setState({languageCode: 'de'}));

  expect(
    screen.getByRole('button', {name: /Übersetzungssprache/}),
  ).toHaveTextContent(/Englisch/);
});

describe('Data sources and privacy', () => {
  beforeEach(async () => {
    await openSettings();
    await pressControl('Data sources and privacy');
  });

  test('gives the attribution that the licence requires', () => {
    expect(screen.getByText('Eesti Keele Instituut')).toBeOnTheScreen();
    expect(
      screen.getByText(/EKI ühendsõnastik.*Sõnaveeb.*Ekilex.*CC BY 4\.0/),
    ).toBeOnTheScreen();
  });

  test('reports a link that cannot be opened', async () => {
    jest
      .spyOn(Linking, 'openURL')
      .mockRejectedValueOnce(new Error('No browser'));

    await pressControl('Sõnaveeb', 'link');

    expect(
      screen.getByText("Couldn't open https://sonaveeb.ee"),
    ).toBeOnTheScreen();
  });
});
