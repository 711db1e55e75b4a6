import {parseSlotOrder} from '../inflection.js';
import {
  chooseEnglishArticle,
  getEnglishPossessorStyle,
  inflectEnglishNoun,
} from './englishNouns.js';
import {
  conjugateEnglishVerb,
  inflectEnglishNonFinite,
  toPresentParticiple,
} from './englishVerbs.js';

const AFTER_SUBJECT =
  'negation adverb main causee predicate infinitive pronoun object rest time';
const STATEMENT_ORDER = parseSlotOrder(
  `opener questionParticle questionWord topic subject finite ${AFTER_SUBJECT}`,
);
const QUESTION_ORDER = parseSlotOrder(
  `opener questionParticle questionWord finite subject ${AFTER_SUBJECT} topic`,
);

// The article of "a apple" or "a hour", but not of "a euro" or "a unit".
const ARTICLE_BEFORE_VOWEL =
  /(^| )a (?!eu|one\b|uni[^mn]|us[eu])(?=[aeiou]|hour|hon[eo])/g;

const NO_PREPOSITION = [''];

export const ENGLISH = {
  lang: 'en',

  // Pronoun -> its forms in pronounCases. Any other case takes the last form.
  pronounCases: ['nominative', 'accusative'],
  pronouns: {
    mina: 'I me',
    sina: 'you you',
    tema: 'he/she him/her',
    meie: 'we us',
    teie: 'you you',
    nemad: 'they them',
    see: 'this it',
    kõik: 'everything everything',
  },
  reflexives: {
    mina: 'myself',
    sina: 'yourself',
    tema: 'himself/herself',
    meie: 'ourselves',
    teie: 'yourself',
    nemad: 'themselves',
  },
  possessives: {
    mina: 'my',
    sina: 'your',
    tema: 'his/her',
    meie: 'our',
    teie: 'your',
    nemad: 'their',
    need: 'their',
    see: 'its',
    kes: 'whose',
    mis: 'whose',
  },
  // Pronouns whose translation before a noun differs from their gloss.
  determiners: {ükski: 'any'},

  // The concepts of markConcepts.js, and words that Estonian does not have.
  words: {
    afterPeriod: 'in',
    ago: 'ago',
    as: 'as',
    atClockTime: 'at',
    dummySubject: 'it',
    how: 'how',
    howMany: 'how many',
    howMuch: 'how much',
    inOrderTo: 'in order',
    many: 'many',
    more: 'more',
    much: 'much',
    never: 'ever',
    no: 'no',
    nobody: 'anyone',
    nothing: 'anything',
    nowhere: 'anywhere',
    only: 'only',
    own: 'own',
    please: 'please',
    questionParticle: '',
    soThat: 'that',
    than: 'than',
    when: 'when',
    which: 'which',
    who: 'who',
    within: 'within',
    yet: 'yet',
  },

  // Relation of chooseRelation.js -> [preposition, case].
  relations: {
    subject: ['', 'nominative'],
    predicate: NO_PREPOSITION,
    object: NO_PREPOSITION,
    indirectObject: NO_PREPOSITION,
    adverbial: NO_PREPOSITION,
    result: NO_PREPOSITION,
    about: ['about'],
    among: ['of'],
    as: ['as'],
    atPerson: ['for'],
    deadline: ['by'],
    duration: ['for'],
    forPeriod: ['for'],
    fromPerson: ['from'],
    in: ['in'],
    inCyclicPeriod: ['in'],
    inPeriod: ['in'],
    into: ['to'],
    means: ['by'],
    measured: ['of'],
    of: ['of'],
    off: ['from'],
    on: ['on'],
    onDate: ['on'],
    onDay: ['on'],
    onto: ['to'],
    ontoSurface: ['on'],
    outOf: ['from'],
    per: ['per'],
    purpose: ['for'],
    recipient: ['to'],
    since: ['from'],
    than: ['than'],
    until: ['until'],
    with: ['with'],
    without: ['without'],
  },
  verbRelations: {
    answer: {recipient: NO_PREPOSITION, onto: NO_PREPOSITION},
    arrive: {into: ['at'], onto: ['at']},
    ask: {fromPerson: NO_PREPOSITION},
    buy: {recipient: ['for']},
    call: {recipient: NO_PREPOSITION, into: NO_PREPOSITION},
    contact: {with: NO_PREPOSITION},
    depend: {outOf: ['on']},
    listen: {object: ['to']},
    tell: {recipient: NO_PREPOSITION},
    wait: {object: ['for']},
  },

  // Construction of findConstruction.js -> its verb, the relations of its
  // experiencer (default: subject) and theme (default: object), and the subject
  // to use when it has no experiencer.
  constructions: {
    can: {verb: 'can'},
    exist: {verb: 'be', subject: 'there', theme: 'subject'},
    feel: {verb: 'be'},
    have: {verb: 'have'},
    knowHow: {verb: 'can'},
    like: {verb: 'like'},
    may: {verb: 'may'},
    must: {verb: 'must'},
    necessary: {verb: 'must', subject: 'one'},
    need: {verb: 'need', subject: 'one'},
    permitted: {verb: 'may', subject: 'one'},
    possible: {verb: 'can', subject: 'one'},
  },

  impersonalSubject: {text: 'people', number: 'plural'},
  negation: {negation: 'not'},
  getSlotOrder: ({type}) =>
    type === 'question' ? QUESTION_ORDER : STATEMENT_ORDER,
  conjugate: conjugateEnglishVerb,
  inflectNonFinite: inflectEnglishNonFinite,
  inflectNoun: inflectEnglishNoun,
  joinCompound: (modifier, head) => `${modifier} ${head}`,

  // Optional fields, which getGrammar.js documents.
  prefersPassive: true,
  derivations: {
    mine: toPresentParticiple,
    v: toPresentParticiple,
    m: text => `more ${text}`,
    ke: text => `little ${text}`,
    tu: text => `${text}-less`,
  },
  chooseArticle: chooseEnglishArticle,
  getPossessorStyle: getEnglishPossessorStyle,
  markPossessor: text => (text.endsWith('s') ? `${text}'` : `${text}'s`),
  applySoundChanges: text =>
    text
      .replace(ARTICLE_BEFORE_VOWEL, '$1an ')
      .replace(/\bcan not\b/g, 'cannot'),
};
