import {getLanguageCell, mapValues} from '../../tables.js';
import {CONCEPTS} from '../vocabulary/concepts.js';
import {CONSTRUCTION_VERBS} from '../vocabulary/constructionVerbs.js';
import {
  DETERMINERS,
  POSSESSIVES,
  REFLEXIVES,
} from '../vocabulary/determiners.js';
import {RELATIONS} from '../vocabulary/relations.js';
import {ENGLISH} from './english/english.js';
import {FRENCH} from './french/french.js';
import {GERMAN} from './german/german.js';
import {RUSSIAN} from './russian/russian.js';
import {UKRAINIAN} from './ukrainian/ukrainian.js';

const keepText = text => text;

/** What a language gets for each optional field that its table leaves out. */
const DEFAULT_GRAMMAR = {
  /** Target verb -> relation -> a marking that overrides RELATIONS. */
  verbRelations: {},
  /** Estonian suffix -> function that derives the translation from the base's. */
  derivations: {},
  /** Whether an impersonal clause with an object becomes a passive. */
  prefersPassive: false,
  /** Whether "he said that" has no comma, which Estonian always writes. */
  omitsCommaBeforeComplement: false,
  /** Translations of adpositions that follow their noun. */
  postpositions: [],
  /** Concept -> its translation after another negative word. */
  laterNegativeWords: {},
  toSuperlative: keepText,
  getGender: () => 'masculine',
  getPrepositionCase: () => 'prepositional',
  /** 'determiner' (Mari's), 'attribute' (car door), 'complement' (of a car). */
  getPossessorStyle: () => 'complement',
  /** Returns the agreement of a noun that follows the quantifier. */
  applyQuantifier: agreement => agreement,
  chooseArticle: () => '',
  listPostposedModifiers: () => [],
  inflectModifier: keepText,
  adaptPronounToPreposition: keepText,
  /** Whether running text uses formatOrdinal, as a chip always does. */
  marksOrdinals: false,
  spellName: keepText,
  /** Adjusts adjacent words to each other: "a apple" becomes "an apple". */
  applySoundChanges: keepText,
};

/** Tables with one cell per language. A grammar gets its own column of each. */
const VOCABULARY = {
  concepts: CONCEPTS,
  constructionVerbs: CONSTRUCTION_VERBS,
  determiners: DETERMINERS,
  possessives: POSSESSIVES,
  reflexives: REFLEXIVES,
  relations: RELATIONS,
};

const GRAMMARS = Object.fromEntries(
  [ENGLISH, RUSSIAN, UKRAINIAN, FRENCH, GERMAN].map(table => [
    table.lang,
    {
      ...DEFAULT_GRAMMAR,
      ...table,
      ...mapValues(VOCABULARY, rows =>
        mapValues(rows, row => getLanguageCell(row, table.lang)),
      ),
    },
  ]),
);

/** Returns the table of lang. english.js documents the required fields. */
export const getGrammar = lang => GRAMMARS[lang];
