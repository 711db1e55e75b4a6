import {loadStores} from './loadStores.js';

/**
 * Writes user data to storage through the real stores, for tests and
 * screenshots. translationLang null leaves first launch pending.
 * seed(stores, setTime) adds data; setTime(date) sets the time that it records.
 */
export async function seedUserData(storage, {translationLang, seed}) {
  let time = Date.now();
  const stores = await loadStores({storage, clock: {now: () => time}});
  if (translationLang) {
    stores.settings.getState().completeOnboarding(translationLang);
  }
  await seed?.(stores, date => {
    time = new Date(date).getTime();
  });
  await stores.userStorage.flushWrites();
}
