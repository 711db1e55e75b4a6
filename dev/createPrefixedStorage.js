/** Returns a view of storage that sees only the keys starting with prefix. */
export function createPrefixedStorage(storage, prefix) {
  const addPrefix = key => prefix + key;
  const removePrefix = key => key.slice(prefix.length);
  return {
    getItem: key => storage.getItem(addPrefix(key)),
    setItem: (key, value) => storage.setItem(addPrefix(key), value),
    removeItem: key => storage.removeItem(addPrefix(key)),
    getAllKeys: async () =>
      (await storage.getAllKeys())
        .filter(key => key.startsWith(prefix))
        .map(removePrefix),
    multiGet: async keys =>
      (await storage.multiGet(keys.map(addPrefix))).map(([key, value]) => [
        removePrefix(key),
        value,
      ]),
    multiSet: entries =>
      storage.multiSet(entries.map(([key, value]) => [addPrefix(key), value])),
    multiRemove: keys => storage.multiRemove(keys.map(addPrefix)),
  };
}

// The sample's word ids are not EKI's. Both entries can run in one installed
// app, so the dev entry keeps its cache and user data under its own prefix.
export const DEV_STORAGE_PREFIX = 'dev:';
