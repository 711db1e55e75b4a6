import {persist} from 'zustand/middleware';
import {createStore} from 'zustand/vanilla';
import {createShardedStorage} from './createShardedStorage.js';

const getJsonType = value => Object.prototype.toString.call(value);

/** Checks the envelope and, for the current version, the type of each field. */
function isValidStoredValue(value, {version, initialState}) {
  if (
    !Number.isInteger(value?.version) ||
    getJsonType(value.state) !== getJsonType(initialState)
  ) {
    return false;
  }
  return (
    value.version !== version ||
    Object.entries(initialState).every(
      ([field, initialValue]) =>
        initialValue === null ||
        !(field in value.state) ||
        getJsonType(value.state[field]) === getJsonType(initialValue),
    )
  );
}

function migrateState(state, storedVersion, {name, version, migrations}) {
  if (storedVersion === version) {
    return state;
  }
  const migrate = migrations[storedVersion];
  if (!migrate) {
    throw new Error(
      `Store "${name}" has no migration from version ${storedVersion} to ${version}`,
    );
  }
  return migrateState(migrate(state), storedVersion + 1, {
    name,
    version,
    migrations,
  });
}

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
        userStorage.readValue(key, value =>
          isValidStoredValue(value, {version, initialState}),
        ),
      setItem: userStorage.writeValue,
    };
    const store = createStore(
      persist((set, get) => ({...initialState, ...createActions(set, get)}), {
        name,
        version,
        storage: isSharded ? createShardedStorage(storage) : storage,
        migrate: (state, storedVersion) =>
          migrateState(state, storedVersion, {name, version, migrations}),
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
