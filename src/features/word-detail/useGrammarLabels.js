import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {parseMorphCode} from '../../linguistics/morphCodes.js';
import {
  getFormCategory,
  isImpersonalVariant,
} from '../../linguistics/paradigm/formCategories.js';

function getVerbQualifiers(t, formCode) {
  const {number, person, voice, isNegative} = parseMorphCode(formCode);
  return [
    person &&
      t('personWithNumber', {
        person: t(`person.${person}`),
        number: t(`number.${number}`),
      }),
    isImpersonalVariant(formCode) && t('form.impersonal.name'),
    // The negation word itself has no voice and needs no qualifier.
    isNegative && voice && t('form.negative.name'),
  ].filter(Boolean);
}

function createGrammarLabels(t) {
  const getCategoryLabel = category => t(`form.${category}.name`);
  const getCategoryExplanation = category => t(`form.${category}.explanation`);
  const getNumberLabel = number => t(`number.${number}`);

  function getFormLabel(formCode) {
    const category = getFormCategory(formCode);
    if (!category) {
      return null;
    }
    const name = getCategoryLabel(category);
    const {wordClass, number} = parseMorphCode(formCode);
    return wordClass === 'nominal'
      ? t('caseWithNumber', {name, number: getNumberLabel(number)})
      : [name, ...getVerbQualifiers(t, formCode)].join(', ');
  }

  function getFormExplanation(formCode) {
    const category = getFormCategory(formCode);
    if (!category) {
      return null;
    }
    const explanation = parseMorphCode(formCode).isNegative
      ? t([
          `form.${category}.negativeExplanation`,
          `form.${category}.explanation`,
        ])
      : getCategoryExplanation(category);
    return isImpersonalVariant(formCode)
      ? t('impersonalExplanation', {explanation})
      : explanation;
  }

  return {
    getCategoryLabel,
    getCategoryExplanation,
    getNumberLabel,
    getFormLabel,
    getFormExplanation,
    getPosLabel: pos => (pos ? t(`pos.${pos}`) : null),
    getExpressionKindLabel: kind => t(`expressionKind.${kind}`),
    getRegisterLabel: code => t(`register.${code}`, {defaultValue: code}),
  };
}

/**
 * Returns functions that name grammar in the interface language, in the letter
 * case used inside a sentence: getFormLabel('SgG') is "genitive singular".
 * getPosLabel, getFormLabel and getFormExplanation return null when there is
 * nothing to name, as for a null argument or an indeclinable word.
 */
export function useGrammarLabels() {
  const {t} = useTranslation('grammar');
  return useMemo(() => createGrammarLabels(t), [t]);
}
