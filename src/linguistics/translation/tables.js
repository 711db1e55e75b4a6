/** Returns the whitespace-separated items of text as a Set. */
export const createWordSet = text => new Set(text.trim().split(/\s+/));

/** Returns table[key]. key may be user text such as "constructor". */
export const getEntry = (table, key) =>
  Object.hasOwn(table, key) ? table[key] : undefined;

/** Returns the key of the first function in rules that accepts args. */
export const findMatchingRule = (rules, ...args) =>
  Object.keys(rules).find(name => rules[name](...args));
