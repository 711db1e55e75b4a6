export const isCapitalized = text => /^\p{Lu}/u.test(text);

export const isUpperCase = text =>
  text.length > 1 && isCapitalized(text) && text === text.toUpperCase();

/** Returns "Lõuna-Eesti" for "lõuna-eesti". */
export const toTitleCase = text =>
  text.toLowerCase().replace(/(^|-)\p{L}/gu, start => start.toUpperCase());
