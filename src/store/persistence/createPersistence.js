import {persist} from 'zustand/middleware';
import {createStore} from 'zustand/vanilla';
import {createShardedStorage} from './createShardedStorage.js';
import {decodeStoredValue} from './decodeStoredValue.js';

/** Returns the factory of persisted stores, and loadStores() to load them all. */
export function createPersistence(userStorage) {
  const stores = [];
  const loadErrors = [];

  /**
   * Returns a zustand store whose initialState fields are saved under name.
   * migrations[n] converts a state of version n to version n + 1.
   */
  function createPersistedStore({
    name,
    version,
    migrations = {},
    isSharded = false,
    initialState,
    createActions,
  }) {
    const storage = {
      getItem: key =>
        userStorage.readValue(key, json =>
          decodeStoredValue(json, {version, migrations, initialState}),
        ),
      setItem: userStorage.writeValue,
    };
    const store = createStore(
      persist((set, get) => ({...initialState, ...createActions(set, get)}), {
        name,
        version,
        storage: isSharded ? createShardedStorage(storage) : storage,
        skipHydration: true,
        onRehydrateStorage: () => (_, error) => error && loadErrors.push(error),
      }),
    );
    stores.push(store);
    return store;
  }

  /** Loads every store that has not loaded yet. Rejects if one of them fails. */
  async function loadStores() {
    await Promise.all(
      stores
        .filter(store => !store.persist.hasHydrated())
        .map(store => store.persist.rehydrate()),
    );
    const [firstError] = loadErrors.splice(0);
    if (firstError) {
      throw firstError;
    }
  }

  return {createPersistedStore, loadStores};
}
