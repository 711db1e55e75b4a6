import {createMemoryStorage} from '../../dev/createMemoryStorage.js';
import {DEV_STORAGE_PREFIX} from '../../dev/createPrefixedStorage.js';
import {seedUserData} from '../../dev/seedUserData.js';

const BUNDLE_TIMEOUT_MS = 300000;
const NOTCHED_PHONE_MIN_HEIGHT = 780;

async function createStorageEntries(userData, storagePrefix) {
  const storage = createMemoryStorage();
  await seedUserData(storage, userData);
  const entries = await storage.multiGet(await storage.getAllKeys());
  return [...entries, ...Object.entries(userData.rawValues)].map(
    ([key, value]) => ({name: storagePrefix + key, value}),
  );
}

/** Opens the app at url in a new phone-sized touch context and resolves to its page. */
export async function openApp(
  browser,
  {
    url,
    viewport,
    colorScheme,
    locale,
    translationLang = 'en',
    seed,
    rawValues = {},
    storagePrefix = DEV_STORAGE_PREFIX,
  },
) {
  const localStorage = await createStorageEntries(
    {translationLang, seed, rawValues},
    storagePrefix,
  );
  const context = await browser.newContext({
    viewport,
    colorScheme,
    locale,
    deviceScaleFactor: 2,
    hasTouch: true,
    isMobile: true,
    permissions: ['clipboard-read', 'clipboard-write'],
    storageState: {
      cookies: [],
      origins: [{origin: new URL(url).origin, localStorage}],
    },
  });
  // Disconnects Fast Refresh, so that a saved file cannot reload a scenario.
  await context.routeWebSocket(/.*/, () => {});
  const page = await context.newPage();
  page.on('pageerror', error => console.error(`Page error: ${error.message}`));

  const session = await context.newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', {
    insets:
      viewport.height >= NOTCHED_PHONE_MIN_HEIGHT
        ? {top: 47, bottom: 34}
        : {top: 20, bottom: 0},
  });
  await page.goto(url, {timeout: BUNDLE_TIMEOUT_MS});
  // Phones draw no focus ring around a text field.
  await page.addStyleTag({content: '* {outline: none}'});
  await page.getByRole('heading').first().waitFor();
  return page;
}
