import {isPluralOnly} from '../paradigm/forms.js';
import {isNaturalNounForm} from './isNaturalNounForm.js';
import {isNaturalVerbForm} from './isNaturalVerbForm.js';
import {getLevelFormCodes} from './levelForms.js';

/** "püksid" (trousers) has no singular, and its nominative plural is the prompt itself. */
function convertToPluralCodes(formCodes) {
  const pluralCodes = formCodes.map(code => code.replace(/^Sg/, 'Pl'));
  return [...new Set(pluralCodes)].filter(code => code !== 'PlN');
}

/** Returns the morph codes of level that word ({lemma, forms}) has and that suit its meaning. */
export function getAskableFormCodes(word, {kind, level}) {
  const levelCodes = getLevelFormCodes(kind, level);
  const isNaturalForm = kind === 'noun' ? isNaturalNounForm : isNaturalVerbForm;
  const hasForm = code =>
    word.forms.some(form => form.code === code && !form.isQuestionable);

  return (isPluralOnly(word) ? convertToPluralCodes(levelCodes) : levelCodes)
    .filter(hasForm)
    .filter(code => isNaturalForm(word.lemma, code));
}
