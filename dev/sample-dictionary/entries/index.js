import a1Adjectives1 from './a1/adjectives1.js';
import a1Adjectives2 from './a1/adjectives2.js';
import a1Adverbs1 from './a1/adverbs1.js';
import a1Adverbs2 from './a1/adverbs2.js';
import a1Nouns1 from './a1/nouns1.js';
import a1Nouns2 from './a1/nouns2.js';
import a1Nouns3 from './a1/nouns3.js';
import a1Nouns4 from './a1/nouns4.js';
import a1Nouns5 from './a1/nouns5.js';
import a1Nouns6 from './a1/nouns6.js';
import a1Verbs1 from './a1/verbs1.js';
import a1Verbs2 from './a1/verbs2.js';
import a1Verbs3 from './a1/verbs3.js';
import a2Adjectives from './a2/adjectives.js';
import a2Adverbs from './a2/adverbs.js';
import a2Nouns1 from './a2/nouns1.js';
import a2Nouns2 from './a2/nouns2.js';
import a2Verbs1 from './a2/verbs1.js';
import a2Verbs2 from './a2/verbs2.js';
import b1Adjectives from './b1/adjectives.js';
import b1Adverbs from './b1/adverbs.js';
import b1Nouns from './b1/nouns.js';
import b1Verbs from './b1/verbs.js';
import b2Adjectives from './b2/adjectives.js';
import b2Adverbs from './b2/adverbs.js';
import b2Nouns from './b2/nouns.js';
import b2Verbs from './b2/verbs.js';
import c1Adjectives from './c1/adjectives.js';
import c1Nouns from './c1/nouns.js';
import c1Verbs from './c1/verbs.js';
import phrases from './expressions/phrases.js';
import multiwordVerbs1 from './expressions/verbs1.js';
import multiwordVerbs2 from './expressions/verbs2.js';
import adpositions1 from './function-words/adpositions1.js';
import adpositions2 from './function-words/adpositions2.js';
import conjunctions from './function-words/conjunctions.js';
import interjections from './function-words/interjections.js';
import numerals from './function-words/numerals.js';
import pronouns from './function-words/pronouns.js';
import noLevelAdverbs from './no-level/adverbs.js';
import noLevelNames from './no-level/names.js';
import noLevelNouns from './no-level/nouns.js';
import noLevelVerbs from './no-level/verbs.js';

export const ENTRY_TEXTS = [
  a1Adjectives1,
  a1Adjectives2,
  a1Adverbs1,
  a1Adverbs2,
  a1Nouns1,
  a1Nouns2,
  a1Nouns3,
  a1Nouns4,
  a1Nouns5,
  a1Nouns6,
  a1Verbs1,
  a1Verbs2,
  a1Verbs3,
  a2Adjectives,
  a2Adverbs,
  a2Nouns1,
  a2Nouns2,
  a2Verbs1,
  a2Verbs2,
  b1Adjectives,
  b1Adverbs,
  b1Nouns,
  b1Verbs,
  b2Adjectives,
  b2Adverbs,
  b2Nouns,
  b2Verbs,
  c1Adjectives,
  c1Nouns,
  c1Verbs,
  phrases,
  multiwordVerbs1,
  multiwordVerbs2,
  adpositions1,
  adpositions2,
  conjunctions,
  interjections,
  numerals,
  pronouns,
  noLevelAdverbs,
  noLevelNames,
  noLevelNouns,
  noLevelVerbs,
];
