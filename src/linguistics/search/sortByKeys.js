function compareKeys(leftKeys, rightKeys) {
  const index = leftKeys.findIndex((key, i) => key !== rightKeys[i]);
  return index === -1 ? 0 : leftKeys[index] - rightKeys[index];
}

/**
 * Returns a stably sorted copy of items. getKeys(item) returns numbers or
 * booleans, most significant first; lower numbers and false sort first.
 */
export function sortByKeys(items, getKeys) {
  return items
    .map(item => ({item, keys: getKeys(item)}))
    .sort((left, right) => compareKeys(left.keys, right.keys))
    .map(({item}) => item);
}
