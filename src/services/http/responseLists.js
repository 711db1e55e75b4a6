/** Returns list, or [] where EKI sends null or omits the key. */
export function toList(list) {
  return list ?? [];
}

/**
 * Returns a list without which the response is useless, or throws. A null list
 * is accepted as empty only when the response's own declaredCount is 0.
 */
export function requireList(list, name, declaredCount) {
  if (Array.isArray(list)) return list;
  if (declaredCount === 0) return [];
  throw new TypeError(`Expected ${name} to be an array`);
}
