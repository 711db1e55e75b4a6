/** Returns an in-memory implementation of the AsyncStorage methods that the app uses. */
export function createMemoryStorage(initialEntries = []) {
  const values = new Map(initialEntries);
  return {
    getItem: async key => values.get(key) ?? null,
    setItem: async (key, value) => {
      values.set(key, value);
    },
    removeItem: async key => {
      values.delete(key);
    },
    getAllKeys: async () => [...values.keys()],
    multiGet: async keys => keys.map(key => [key, values.get(key) ?? null]),
    multiSet: async entries => {
      entries.forEach(([key, value]) => values.set(key, value));
    },
    multiRemove: async keys => {
      keys.forEach(key => values.delete(key));
    },
  };
}
