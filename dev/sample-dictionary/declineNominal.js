import {CASE_ENDINGS_BY_CODE} from '../../src/linguistics/morphCodes.js';
import {addEnding, endsInVowel, markEnding} from './formTable.js';

const CASES_WITHOUT_SHORT_PLURAL = ['Ter', 'Es', 'Ab', 'Kom'];

/**
 * The short plural stem comes from the partitive plural: raamatuid -> raamatui-.
 * A vowel plural puts its vowel on the genitive stem: jala, jalgu -> jalu-.
 * A genitive stem that has lost its consonant has none: poe, poode.
 */
function deriveShortPluralStems([genitive], partitivePlurals) {
  return partitivePlurals.flatMap(partitive => {
    if (partitive.endsWith('sid')) {
      return [];
    }
    if (partitive.endsWith('id')) {
      return [partitive.slice(0, -1)];
    }
    const stem = (genitive ?? partitive).slice(0, -1);
    const hasShortPlural =
      !endsInVowel(stem) || partitive.slice(0, -1) === stem;
    return hasShortPlural ? [stem + partitive.at(-1)] : [];
  });
}

function buildCaseForms(numberCode, buildVariants) {
  return Object.fromEntries(
    Object.entries(CASE_ENDINGS_BY_CODE).map(([caseCode, ending]) => [
      numberCode + caseCode,
      buildVariants(ending, caseCode),
    ]),
  );
}

/** Returns the form table of a noun, adjective, numeral or pronoun. */
export function declineNominal({principalParts, irregularForms}) {
  const [SgN, SgG, SgP, SgAdt, PlG, PlP, explicitShortStems] = principalParts;
  const pluralStems = markEnding(PlG, /[dt]e$/);
  const shortStems = explicitShortStems ?? deriveShortPluralStems(SgG, PlP);

  return {
    SgN,
    SgG,
    SgP: markEnding(SgP, /[dt]$/),
    SgAdt,
    ...buildCaseForms('Sg', ending => addEnding(SgG, ending)),
    PlN: addEnding(SgG, 'd'),
    PlG: pluralStems,
    PlP: markEnding(PlP, /s?id$/),
    ...buildCaseForms('Pl', (ending, caseCode) => [
      ...pluralStems.map(stem => stem + ending),
      ...(CASES_WITHOUT_SHORT_PLURAL.includes(caseCode)
        ? []
        : addEnding(shortStems, ending)),
    ]),
    ...irregularForms,
  };
}
