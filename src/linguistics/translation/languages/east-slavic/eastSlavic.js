import {splitWords} from '../../../tables.js';
import {SLAVIC_CASES} from './nominals.js';

export const COMPLEMENT_SLOTS =
  'main causee predicate infinitive pronoun indirectObject recipient object particle rest';

const SLOT_ORDER = splitWords(
  `opener questionParticle questionWord topic subject time adverb negationPrefix finite ${COMPLEMENT_SLOTS}`,
);

/** The fields that the Russian and Ukrainian tables share. */
export const EAST_SLAVIC = {
  pronounCases: SLAVIC_CASES,
  // As in Estonian, the person is not the subject: "у меня есть" (at me is).
  constructionPatterns: {
    age: {experiencer: 'recipient', theme: 'adverbial'},
    become: {theme: 'result'},
    exist: {theme: 'subject', negatedTheme: 'of'},
    feel: {experiencer: 'recipient', theme: 'predicate'},
    have: {experiencer: 'atPerson', theme: 'subject', negatedTheme: 'of'},
    like: {experiencer: 'recipient', theme: 'subject'},
    necessary: {experiencer: 'recipient'},
    need: {experiencer: 'recipient', theme: 'subject'},
  },
  impersonalSubject: {number: 'plural'},
  negation: {negationPrefix: 'не'},
  formatOrdinal: digits => `${digits}-й`,
  getSlotOrder: () => SLOT_ORDER,
};
