import {normalizeText} from '../normalizeText.js';
import {getFormValues} from '../paradigm/forms.js';
import {removeDiacritics} from '../search/diacritics.js';

// Standard alternatives that the dictionary stores under another code: the
// short illative ("tuppa" for "toasse") and the conditional without a personal
// ending ("ma teeks" for "ma teeksin").
const ALTERNATIVE_FORM_CODES = {
  SgIll: 'SgAdt',
  KndPrSg1: 'KndPrPs',
  KndPrSg2: 'KndPrPs',
  KndPrPl1: 'KndPrPs',
};

const normalizeAnswer = text => normalizeText(text).toLowerCase();

/** Returns every correct answer to a prompt for formCode. */
export function getAcceptedAnswers(forms, formCode) {
  return [
    ...new Set([
      ...getFormValues(forms, formCode),
      ...getFormValues(forms, ALTERNATIVE_FORM_CODES[formCode]),
    ]),
  ];
}

/**
 * Compares answer with every accepted value, ignoring case and surrounding
 * space but not diacritics. For a wrong answer, hasDiacriticError says that
 * nothing else differs, and typedFormCode names the form that was typed
 * instead, if it is one.
 */
export function checkAnswer(answer, {forms, formCode}) {
  const typedValue = normalizeAnswer(answer);
  const acceptedValues = getAcceptedAnswers(forms, formCode).map(
    normalizeAnswer,
  );
  if (acceptedValues.includes(typedValue)) {
    return {isCorrect: true, hasDiacriticError: false, typedFormCode: null};
  }

  const typedForm = forms.find(
    form => normalizeAnswer(form.value) === typedValue,
  );
  return {
    isCorrect: false,
    hasDiacriticError: acceptedValues
      .map(removeDiacritics)
      .includes(removeDiacritics(typedValue)),
    typedFormCode: typedForm?.code ?? null,
  };
}
