import a1Adjectives from './a1/adjectives.js';
import a1Adverbs from './a1/adverbs.js';
import a1Nouns1 from './a1/nouns1.js';
import a1Nouns2 from './a1/nouns2.js';
import a1Verbs from './a1/verbs.js';
import a2Adjectives from './a2/adjectives.js';
import a2Nouns from './a2/nouns.js';
import a2Verbs from './a2/verbs.js';
import b1Adjectives from './b1/adjectives.js';
import b1Adverbs from './b1/adverbs.js';
import b1Nouns from './b1/nouns.js';
import b1Verbs from './b1/verbs.js';
import b2Adjectives from './b2/adjectives.js';
import b2Nouns from './b2/nouns.js';
import b2Verbs from './b2/verbs.js';
import c1Adjectives from './c1/adjectives.js';
import c1Nouns from './c1/nouns.js';
import c1Verbs from './c1/verbs.js';
import multiwordVerbs from './expressions/verbs.js';
import adpositions from './function-words/adpositions.js';
import conjunctions from './function-words/conjunctions.js';
import numerals from './function-words/numerals.js';
import pronouns from './function-words/pronouns.js';
import noLevelNouns from './no-level/nouns.js';
import noLevelVerbs from './no-level/verbs.js';

export const ENTRY_TEXTS = [
  a1Adjectives,
  a1Adverbs,
  a1Nouns1,
  a1Nouns2,
  a1Verbs,
  a2Adjectives,
  a2Nouns,
  a2Verbs,
  b1Adjectives,
  b1Adverbs,
  b1Nouns,
  b1Verbs,
  b2Adjectives,
  b2Nouns,
  b2Verbs,
  c1Adjectives,
  c1Nouns,
  c1Verbs,
  multiwordVerbs,
  adpositions,
  conjunctions,
  numerals,
  pronouns,
  noLevelNouns,
  noLevelVerbs,
];
