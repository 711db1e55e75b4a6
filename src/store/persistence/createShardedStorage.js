// Part of the stored format: changing it requires a migration.
const SHARD_COUNT = 16;

const createEmptyShards = () => Array.from({length: SHARD_COUNT}, () => []);

const areShardsEqual = (first, second) =>
  first.length === second.length &&
  first.every((word, index) => word === second[index]);

/**
 * Wraps a zustand storage so that a state of the form {words: [{wordId}]} is
 * spread over SHARD_COUNT keys by wordId. An unbounded list then stays far
 * below Android's 2 MB limit per value, and a change writes only its shard.
 * The order of words is not preserved.
 */
export function createShardedStorage(storage) {
  let storedShards = createEmptyShards();

  return {
    async getItem(name) {
      const values = await Promise.all(
        storedShards.map((_, index) => storage.getItem(`${name}:${index}`)),
      );
      const firstValue = values.find(value => value !== null);
      if (!firstValue) {
        return null;
      }
      storedShards = values.map(value => value?.state.words ?? []);
      return {version: firstValue.version, state: {words: storedShards.flat()}};
    },

    async setItem(name, {version, state}) {
      const shards = createEmptyShards();
      state.words.forEach(word => shards[word.wordId % SHARD_COUNT].push(word));
      const writes = shards.map((words, index) =>
        areShardsEqual(words, storedShards[index])
          ? null
          : storage.setItem(`${name}:${index}`, {version, state: {words}}),
      );
      storedShards = shards;
      await Promise.all(writes);
    },
  };
}
