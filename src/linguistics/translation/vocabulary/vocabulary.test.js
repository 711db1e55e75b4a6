import {TRANSLATION_LANGUAGES} from '../../languages.js';
import {CONCEPT_RULES, NUMBER_CONCEPT_RULES} from '../parsing/conceptRules.js';
import {ADVERBIAL_FORMS, BUILT_IN_WORDS} from './builtInWords.js';
import {CONCEPTS} from './concepts.js';
import {CONSTRUCTION_VERBS} from './constructionVerbs.js';
import {FIXED_CLAUSES, FORMULA_VARIANTS, GREETINGS} from './formulas.js';
import {RELATIONS} from './relations.js';

test('every row has one cell per language', () => {
  const rows = [
    ADVERBIAL_FORMS,
    BUILT_IN_WORDS,
    CONCEPTS,
    CONSTRUCTION_VERBS,
    FIXED_CLAUSES,
    GREETINGS,
    RELATIONS,
  ].flatMap(Object.values);

  expect(
    rows.filter(
      row => row.split(' | ').length !== TRANSLATION_LANGUAGES.length,
    ),
  ).toEqual([]);
});

test('every concept that a rule sets has a row', () => {
  const concepts = [
    ...Object.values(CONCEPT_RULES),
    NUMBER_CONCEPT_RULES,
  ].flatMap(Object.keys);

  expect(concepts.filter(concept => !CONCEPTS[concept])).toEqual([]);
});

test('every variant names a formula', () => {
  expect(
    Object.values(FORMULA_VARIANTS).filter(
      key => !GREETINGS[key] && !FIXED_CLAUSES[key],
    ),
  ).toEqual([]);
});
