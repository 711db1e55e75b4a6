import PQueue from 'p-queue';

const KEY_PREFIX = 'user:';
const BACKUP_KEY_PREFIX = 'backup:';

/**
 * Returns the only gateway between user data and storage. It never writes a
 * key that it has not read successfully, so a failed load cannot replace
 * stored data with defaults.
 *
 * releaseCacheSpace() frees storage after a failed write and resolves to
 * whether it freed anything.
 */
export function createUserStorage({storage, clock, releaseCacheSpace}) {
  const loadedKeys = new Set();
  const corruptJsonByKey = new Map();
  const unsavedValuesByKey = new Map();
  const writeErrorListeners = new Set();
  const writeQueue = new PQueue({concurrency: 1});

  function reportWriteError(error) {
    writeErrorListeners.forEach(listener => listener(error));
  }

  function decodeValue(key, json, decode) {
    try {
      return decode(json);
    } catch (cause) {
      corruptJsonByKey.set(key, json);
      throw new Error(`The value of storage key "${key}" is corrupt`, {cause});
    }
  }

  async function setItemReleasingSpace(key, json) {
    try {
      await storage.setItem(key, json);
    } catch (error) {
      if (!(await releaseCacheSpace())) {
        throw error;
      }
      await setItemReleasingSpace(key, json);
    }
  }

  async function saveUnsavedValues() {
    for (const [key, value] of [...unsavedValuesByKey]) {
      try {
        await setItemReleasingSpace(key, JSON.stringify(value));
        // A newer value may have arrived during the write.
        if (unsavedValuesByKey.get(key) === value) {
          unsavedValuesByKey.delete(key);
        }
      } catch (error) {
        reportWriteError(error);
      }
    }
  }

  /** Writes every unsaved value, including those whose earlier write failed. */
  const flushWrites = () => writeQueue.add(saveUnsavedValues);

  return {
    /** Resolves to decode(json), or null if nothing is stored. Rejects if the read or decode fails. */
    async readValue(name, decode) {
      const key = KEY_PREFIX + name;
      corruptJsonByKey.delete(key);
      const json = await storage.getItem(key);
      const value = json === null ? null : decodeValue(key, json, decode);
      loadedKeys.add(key);
      return value;
    },

    /** Never rejects: failures go to the subscribeToWriteErrors listeners. */
    async writeValue(name, value) {
      const key = KEY_PREFIX + name;
      if (!loadedKeys.has(key)) {
        reportWriteError(
          new Error(`Storage key "${key}" cannot be written before it is read`),
        );
        return;
      }
      unsavedValuesByKey.set(key, value);
      await flushWrites();
    },

    flushWrites,

    hasCorruptValues: () => corruptJsonByKey.size > 0,

    /** Moves each corrupt value to a backup key, so that the next load succeeds. */
    async backUpCorruptValues() {
      for (const [key, json] of corruptJsonByKey) {
        await storage.setItem(
          `${BACKUP_KEY_PREFIX}${clock.now()}:${key}`,
          json,
        );
        await storage.removeItem(key);
      }
    },

    subscribeToWriteErrors(listener) {
      writeErrorListeners.add(listener);
      return () => writeErrorListeners.delete(listener);
    },
  };
}
