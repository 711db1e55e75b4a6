import {normalizeText} from '../normalizeText.js';
import {getFormValues} from '../paradigm/forms.js';
import {removeDiacritics} from '../search/diacritics.js';

// Standard alternatives that the dictionary stores under another code: the
// short illative ("tuppa" for "toasse") and the conditional without a personal
// ending ("ma teeks" for "ma teeksin").
const ACCEPTED_FORM_CODES = {
  SgIll: ['SgAdt', 'SgIll'],
  KndPrSg1: ['KndPrSg1', 'KndPrPs'],
  KndPrSg2: ['KndPrSg2', 'KndPrPs'],
  KndPrPl1: ['KndPrPl1', 'KndPrPs'],
};

export const normalizeAnswer = text => normalizeText(text).toLowerCase();

/** Lists a plural built on the genitive ("laatadesse") before the rare short one ("laadusse"). */
function getAcceptedAnswers(forms, formCode) {
  const formCodes = ACCEPTED_FORM_CODES[formCode] ?? [formCode];
  const values = formCodes.flatMap(code => getFormValues(forms, code));
  const pluralStems = getFormValues(forms, 'PlG');
  const regularPlurals = values.filter(value =>
    pluralStems.some(stem => value.startsWith(stem)),
  );
  return [...new Set([...regularPlurals, ...values])];
}

/**
 * Compares answer with each of acceptedAnswers, ignoring case and surrounding
 * space but not diacritics. For a wrong answer, hasDiacriticError says that
 * nothing else differs, and typedFormCode names the form that was typed
 * instead, if it is one.
 */
export function checkAnswer(answer, {forms, formCode}) {
  const acceptedAnswers = getAcceptedAnswers(forms, formCode);
  const typedValue = normalizeAnswer(answer);
  const matchesExactly = value => normalizeAnswer(value) === typedValue;
  const matchesWithoutDiacritics = value =>
    removeDiacritics(value) === removeDiacritics(typedValue);

  const isCorrect = acceptedAnswers.some(matchesExactly);
  const typedForm = isCorrect
    ? null
    : forms.find(form => matchesExactly(form.value));
  return {
    isCorrect,
    acceptedAnswers,
    hasDiacriticError:
      !isCorrect && acceptedAnswers.some(matchesWithoutDiacritics),
    typedFormCode: typedForm?.code ?? null,
  };
}
