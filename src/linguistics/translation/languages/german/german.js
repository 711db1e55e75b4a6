import {splitWords} from '../../../tables.js';
import {createPrepositionRule} from '../inflection.js';
import {
  conjugateGermanVerb,
  GERMAN_NEGATION,
  inflectGermanNonFinite,
} from './germanVerbs.js';

const createSlotOrder = (start, end = '') =>
  splitWords(
    `opener questionParticle questionWord ${start} reflexive causee pronoun indirectObject time adverb object recipient negation predicate rest particle infinitive main ${end}`,
  );

// The finite verb is second in a statement and last in a subordinate clause.
const SLOT_ORDERS = {
  statement: createSlotOrder('subject finite'),
  topicStatement: createSlotOrder('topic finite subject'),
  question: createSlotOrder('finite subject topic'),
  subordinate: createSlotOrder('subject topic', 'finite'),
};

function getSlotOrder({type, phrases}) {
  const hasTopic = phrases.some(({slot}) => slot === 'topic');
  return SLOT_ORDERS[
    type === 'statement' && hasTopic ? 'topicStatement' : type
  ];
}

export const GERMAN = {
  lang: 'de',
  pronounCases: ['nominative', 'accusative', 'dative'],
  pronouns: {
    mina: 'ich mich mir',
    sina: 'du dich dir',
    tema: 'er/sie ihn/sie ihm/ihr',
    meie: 'wir uns uns',
    teie: 'Sie Sie Ihnen',
    nemad: 'sie sie ihnen',
    see: 'das das dem',
    kes: 'wer wen wem',
  },
  verbRelations: {
    anrufen: {indirectObject: '+acc', recipient: '+acc'},
    denken: {about: 'an+acc'},
    helfen: {object: '+dat'},
    warten: {object: 'auf+acc'},
  },
  constructionPatterns: {
    exist: {subject: 'es'},
    feel: {experiencer: 'indirectObject'},
  },
  impersonalSubject: {text: 'man'},
  negation: GERMAN_NEGATION,
  getSlotOrder,
  conjugate: conjugateGermanVerb,
  inflectNonFinite: inflectGermanNonFinite,
  // A German plural cannot be derived from the singular, so it is labelled,
  // unless a quantifier shows it.
  inflectNoun: (text, {number}) =>
    number === 'plural' ? `${text} (Pl.)` : text,
  applyQuantifier: agreement => ({...agreement, number: 'singular'}),
  joinCompound: (modifier, head) => `${modifier}-${head}`,
  derivations: {m: text => `mehr ${text}`, tu: text => `ohne ${text}`},
  getPrepositionCase: createPrepositionRule('dative', {
    accusative: 'durch, für, gegen, ohne, um, über',
    'dative accusative': 'an, auf, hinter, in, neben, unter, vor, zwischen',
  }),
  formatOrdinal: digits => `${digits}.`,
  marksOrdinals: true,
};
