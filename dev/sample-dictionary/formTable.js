// A form table maps each morph code to its variants, [] for a missing form.
// As in EKI's displayForm, "[" separates the stem from the ending: "maja[de".
export const ENDING_MARK = '[';

export const endsInVowel = stem => /[aeiouõäöü]$/.test(stem);

export function addEnding(stems, ending) {
  return stems.map(stem => (ending ? stem + ENDING_MARK + ending : stem));
}

export function removeEnding(values, endingPattern) {
  return values.map(value => value.replace(endingPattern, ''));
}

/** Inserts the ending mark before endingPattern in each value that matches it. */
export function markEnding(values, endingPattern) {
  return values.map(value => value.replace(endingPattern, `${ENDING_MARK}$&`));
}

/** Returns the form table of stems combined with each of endingsByCode. */
export function buildFormTable(stems, endingsByCode) {
  return Object.fromEntries(
    Object.entries(endingsByCode).map(([code, ending]) => [
      code,
      addEnding(stems, ending),
    ]),
  );
}
