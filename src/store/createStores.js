import {createActivityStore} from './createActivityStore.js';
import {createFavoritesStore} from './createFavoritesStore.js';
import {createHistoryStore} from './createHistoryStore.js';
import {createSettingsStore} from './createSettingsStore.js';
import {createViewsStore} from './createViewsStore.js';
import {createFormsTrainerStore} from './forms-trainer/createFormsTrainerStore.js';
import {createLearningStores} from './learning/createLearningStores.js';
import {createPersistence} from './persistence/createPersistence.js';
import {createUserStorage} from './persistence/createUserStorage.js';
import {createSupporterStore} from './support/createSupporterStore.js';

/** Returns every store of user data. They hold defaults until load() resolves. */
export function createStores(storage, {clock, createId, releaseCacheSpace}) {
  const userStorage = createUserStorage({storage, clock, releaseCacheSpace});
  const {createPersistedStore, loadStores} = createPersistence(userStorage);
  const dependencies = {createPersistedStore, clock, createId};

  return {
    settings: createSettingsStore(dependencies),
    history: createHistoryStore(dependencies),
    favorites: createFavoritesStore(dependencies),
    views: createViewsStore(dependencies),
    activity: createActivityStore(dependencies),
    learning: createLearningStores(dependencies),
    formsTrainer: createFormsTrainerStore(dependencies),
    supporter: createSupporterStore(dependencies),
    userStorage,
    load: loadStores,
  };
}
