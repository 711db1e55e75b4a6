import {screen} from '@testing-library/react-native';
import {hide as hideSplashScreen} from 'expo-splash-screen';
import {createMemoryStorage} from '../../dev/createMemoryStorage.js';
import {getSampleWord} from '../../dev/sample-dictionary/getSampleWord.js';
import {seedUserData} from '../../dev/seedUserData.js';
import {openTab, pressControl, renderApp} from '../support/launchApp.js';
import {openSentence, openWord} from '../support/searchActions.js';

jest.mock('expo-splash-screen');

let storage;

beforeEach(async () => {
  storage = createMemoryStorage();
  await seedUserData(storage, {
    translationLang: 'en',
    seed: ({favorites}) =>
      favorites.getState().addFavorite(getSampleWord('õun')),
  });
});

afterEach(() => jest.restoreAllMocks());

async function expectFavoriteListed(lemma) {
  await openTab('Favorites');
  expect(screen.getByText(lemma)).toBeOnTheScreen();
}

test('the splash screen stays, with nothing to tap, until user data has loaded', async () => {
  jest.spyOn(storage, 'getItem').mockReturnValue(new Promise(() => {}));

  await renderApp({storage});

  expect(hideSplashScreen).not.toHaveBeenCalled();
  expect(screen.queryAllByRole(/button|tab/)).toEqual([]);
});

test('Retry opens the data after a failed read', async () => {
  jest.spyOn(storage, 'getItem').mockRejectedValueOnce(new Error('I/O error'));
  await renderApp({storage});

  await pressControl('Retry');

  await expectFavoriteListed('õun');
});

test('a corrupt value can be set aside while the other data opens', async () => {
  await storage.setItem('user:history', '{"state":');
  await renderApp({storage});

  await pressControl('Continue without the damaged part');
  await pressControl('Continue');

  await expectFavoriteListed('õun');
});

test('a star survives a relaunch when the cache has filled storage', async () => {
  const app = await renderApp({storage});
  await openWord('maja');
  const keyLimit = (await storage.getAllKeys()).length;
  const {setItem} = storage;
  storage.setItem = async (key, value) => {
    if ((await storage.getAllKeys()).length >= keyLimit) {
      throw new Error('database or disk is full');
    }
    await setItem(key, value);
  };

  await pressControl('Add to favorites');
  await app.relaunch();

  await expectFavoriteListed('maja');
});

test('a write that keeps failing tells the user', async () => {
  await renderApp({storage});
  await openWord('maja');
  jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('disk is full'));

  await pressControl('Add to favorites');

  expect(
    await screen.findByText(/Couldn't save your changes/),
  ).toBeOnTheScreen();
});

test('a rendering error shows a recovery screen and keeps the data', async () => {
  const {services} = await renderApp({storage});
  jest
    .spyOn(services.sentences, 'getBreakdown')
    .mockResolvedValue({tokens: null, expressions: []});
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await openSentence('Ma söön õuna.');

  await pressControl('Back to Search');

  await expectFavoriteListed('õun');
});
