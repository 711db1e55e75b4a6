/** Compares two numbers, or two strings by code unit, without locale data. */
export const compareKeys = (first, second) =>
  Number(first > second) - Number(first < second);

/** Returns a copy of items in ascending order of getKey, which runs once per item. */
export function sortByKey(items, getKey) {
  return items
    .map(item => ({item, key: getKey(item)}))
    .sort((a, b) => compareKeys(a.key, b.key))
    .map(({item}) => item);
}
