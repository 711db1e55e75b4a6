import {INDECLINABLE_CODE, parseMorphCode} from '../morphCodes.js';
import {isPluralOnly} from '../paradigm/forms.js';

/** Returns the morph codes that form has in the paradigm of a word. */
export function listFormCodes(form, {lemma, wordClass, forms}) {
  if (wordClass === 'indeclinable') {
    return form === lemma ? [INDECLINABLE_CODE] : [];
  }
  const codes = forms
    .filter(({code, value}) => value === form && parseMorphCode(code).wordClass)
    .map(({code}) => code);
  // Ekilex lists an unused singular for a plural-only word: "vanem" is
  // "older", not a form of "vanemad" (parents).
  return [...new Set(codes)].filter(
    code => !code.startsWith('Sg') || !isPluralOnly({lemma, forms}),
  );
}
