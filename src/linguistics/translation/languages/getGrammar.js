import {ENGLISH} from './english/english.js';
import {FRENCH} from './french/french.js';
import {GERMAN} from './german/german.js';
import {RUSSIAN} from './russian/russian.js';
import {UKRAINIAN} from './ukrainian/ukrainian.js';

const keepText = text => text;

/** What a language gets for each optional field that its table leaves out. */
const DEFAULT_GRAMMAR = {
  /** Target verb -> relations that it marks in a way of its own. */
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
  formatOrdinal: keepText,
  spellName: keepText,
  /** Adjusts adjacent words to each other: "a apple" becomes "an apple". */
  applySoundChanges: keepText,
};

/** These relations need no preposition. A table may override them. */
const CORE_RELATIONS = {
  subject: ['', 'nominative'],
  predicate: ['', 'nominative'],
  object: ['', 'accusative'],
  indirectObject: ['', 'dative'],
  adverbial: ['', 'accusative'],
};

const GRAMMARS = Object.fromEntries(
  [ENGLISH, RUSSIAN, UKRAINIAN, FRENCH, GERMAN].map(table => [
    table.lang,
    {
      ...DEFAULT_GRAMMAR,
      ...table,
      relations: {...CORE_RELATIONS, ...table.relations},
    },
  ]),
);

/** Returns the table of lang. english.js documents the required fields. */
export const getGrammar = lang => GRAMMARS[lang];
