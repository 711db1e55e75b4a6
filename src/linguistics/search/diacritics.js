// Substitutes that are never Estonian spelling. The digits and y are a
// convention of Estonian text messages: "6un" is "õun" and "yks" is "üks".
const LETTERS_BY_SUBSTITUTE = {
  6: 'õ',
  2: 'ä',
  8: 'ö',
  y: 'ü',
  sh: 'š',
  zh: 'ž',
  ô: 'õ',
  ō: 'õ',
  ő: 'õ',
};
const SUBSTITUTES = new RegExp(
  Object.keys(LETTERS_BY_SUBSTITUTE).join('|'),
  'g',
);

// Estonian letters that may stand for another: "too" is a word, as is "töö".
const ALTERNATIVES_BY_LETTER = {
  a: 'ä',
  o: 'õö',
  u: 'ü',
  s: 'š',
  z: 'ž',
  ö: 'õ',
  õ: 'ö',
};
const PLAIN_LETTERS = {õ: 'o', ä: 'a', ö: 'o', ü: 'u', š: 's', ž: 'z'};

const SPELLING_UNITS = /sh|zh|[^]/g;
const REGEXP_SYNTAX = /[$()*+.?[\\\]^{|}]/;
const FIRST_VOWEL = /([aeiouõäöü])\1?/;
// Ekilex has no index for a pattern that starts with a wildcard.
const AMBIGUOUS_VOWELS = /(?!^)[aouõö]/g;
// With fewer fixed letters a pattern matches thousands of words.
const MIN_LITERAL_LETTER_COUNT = 4;

/** Returns text in lower case with õ ä ö ü š ž replaced by o a o u s z. */
export function removeDiacritics(text) {
  return text
    .toLowerCase()
    .replace(/[õäöüšž]/g, letter => PLAIN_LETTERS[letter]);
}

/** Returns the source of a RegExp for every spelling that term may stand for. */
export function buildSpellingSource(term) {
  return term.replace(SPELLING_UNITS, unit => {
    const letters = LETTERS_BY_SUBSTITUTE[unit] ?? ALTERNATIVES_BY_LETTER[unit];
    return letters
      ? `(?:${unit}|[${letters}])`
      : unit.replace(REGEXP_SYNTAX, '\\$&');
  });
}

/**
 * Returns the likeliest spellings of term with Estonian letters, at most two.
 * Outside compounds and loans, õ ä ö ü occur only in the first syllable, so
 * "sobraga" gives "sõbraga" and "söbraga".
 */
export function listRespellings(term) {
  const restoredTerm = term.replace(
    SUBSTITUTES,
    substitute => LETTERS_BY_SUBSTITUTE[substitute],
  );
  if (restoredTerm !== term) {
    return /\p{L}/u.test(term) ? [restoredTerm] : [];
  }
  const [vowels, vowel] = FIRST_VOWEL.exec(term) ?? [];
  return Array.from(ALTERNATIVES_BY_LETTER[vowel] ?? '', letter =>
    term.replace(vowels, letter.repeat(vowels.length)),
  );
}

/**
 * Returns a search pattern with the one-character wildcard for each vowel that
 * may lack its diacritic, or null if it has none or would match too many words.
 */
export function buildVowelPattern(term) {
  const literalCount = term.replace(AMBIGUOUS_VOWELS, '').length;
  return literalCount >= MIN_LITERAL_LETTER_COUNT && literalCount < term.length
    ? term.replace(AMBIGUOUS_VOWELS, '?')
    : null;
}
