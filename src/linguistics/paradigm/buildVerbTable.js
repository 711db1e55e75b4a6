import {PRONOUNS} from './estonianGrammarTerms.js';
import {getForms} from './forms.js';
import {VERB_TABLE_LAYOUT} from './verbTableLayout.js';

const ORDERED_PRONOUNS = [...PRONOUNS.singular, ...PRONOUNS.plural];

const hasForms = cell => cell.forms.length > 0;

function buildCell(forms, slots, pronoun) {
  return {
    codes: slots.filter(slot => !slot.isReused).map(slot => slot.code),
    forms: slots.flatMap(({code, auxiliary}) =>
      getForms(forms, code).map(form => ({
        ...form,
        prefix: [pronoun, auxiliary].filter(Boolean).join(' '),
      })),
    ),
  };
}

function buildGroup(forms, {category, persons, rows}) {
  const personCells = persons.map((slot, index) =>
    buildCell(forms, slot ? [slot] : [], ORDERED_PRONOUNS[index]),
  );
  return {
    category,
    personCells: personCells.some(hasForms) ? personCells : [],
    rows: Object.entries(rows)
      .map(([rowCategory, slots]) => ({
        category: rowCategory,
        cell: buildCell(forms, slots),
      }))
      .filter(row => hasForms(row.cell)),
  };
}

/**
 * Returns a verb's forms as groups {category, personCells, rows}, by mood and
 * tense. personCells is empty or has six cells, singular first; a row is
 * {category, cell}. A cell is {codes, forms}, and each of its forms has the
 * prefix ("ma", "ei", "ma olen") that precedes it. Empty groups are left out.
 */
export function buildVerbTable(forms) {
  return VERB_TABLE_LAYOUT.map(group => buildGroup(forms, group)).filter(
    group => group.personCells.length > 0 || group.rows.length > 0,
  );
}
