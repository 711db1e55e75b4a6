import {createWordSet, getEntry} from '../../tables.js';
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

// These verbs take the recipient first and with no preposition: "tell me".
const DOUBLE_OBJECT_VERBS = createWordSet(
  'allow answer ask bring buy call forgive give let offer send show teach tell',
);

function getSlotOrder({type, contentVerb}) {
  const objects = DOUBLE_OBJECT_VERBS.has(contentVerb?.equivalent?.text)
    ? 'indirectObject recipient pronoun object'
    : 'pronoun object indirectObject recipient';
  const predicate = `negation adverb main causee predicate infinitive ${objects} particle rest time`;
  return parseSlotOrder(
    type === 'question'
      ? `opener questionParticle questionWord finite subject ${predicate} topic`
      : `opener questionParticle questionWord topic subject finite ${predicate}`,
  );
}

// The article of "a apple" or "a hour", but not of "a euro" or "a unit".
const ARTICLE_BEFORE_VOWEL =
  /(^| )a (?![Ee]u|one\b|[Uu](?:k|ni[^mn]|s[eu]))(?=[aeiouAEIOU]|hour|hon[eo][sur])/g;

const NO_PREPOSITION = [''];
const BARE_RECIPIENT = {
  indirectObject: NO_PREPOSITION,
  recipient: NO_PREPOSITION,
};

// After one negative word, English uses these: "nobody knows anything".
const LATER_NEGATIVE_WORDS = {
  never: 'ever',
  nobody: 'anybody',
  nothing: 'anything',
  nowhere: 'anywhere',
};

/** Estonian builds the superlative from the comparative: "kõige suurem". */
const toSuperlative = comparative =>
  getEntry({better: 'best', worse: 'worst', less: 'least'}, comparative) ??
  comparative.replace(/^more\b/, 'most').replace(/^(\S+)er$/, '$1est');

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
    need: 'these them',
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
    as: 'as',
    atClockTime: 'at',
    atHome: 'at home',
    atWhatTime: 'at what time',
    calendarYear: '',
    dummySubject: 'it',
    equally: 'as',
    everyone: 'all',
    everything: 'everything',
    genericSubject: 'one',
    halfHourBefore: 'half an hour before',
    homeward: 'home',
    how: 'how',
    howMany: 'how many',
    howMuch: 'how much',
    inOrderTo: 'in order',
    let: 'let',
    many: 'many',
    more: 'more',
    much: 'much',
    namedLanguage: '',
    never: 'never',
    no: 'no',
    nobody: 'nobody',
    nothing: 'nothing',
    nowhere: 'nowhere',
    old: 'old',
    only: 'only',
    own: 'own',
    please: 'please',
    questionParticle: '',
    soThat: 'that',
    than: 'than',
    upTo: 'up to',
    when: 'when',
    whether: 'whether',
    which: 'which',
    who: 'who',
    within: 'within',
    yearsOldSuffix: '-year-old',
    yet: 'yet',
  },

  // Relation of chooseRelation.js -> [preposition, case].
  relations: {
    predicate: NO_PREPOSITION,
    indirectObject: ['to'],
    result: NO_PREPOSITION,
    about: ['about'],
    among: ['of'],
    as: ['as'],
    atEvent: ['at'],
    atPerson: ['for'],
    deadline: ['by'],
    duration: ['for'],
    forPeriod: ['for'],
    fromPerson: ['from'],
    in: ['in'],
    inCyclicPeriod: ['in'],
    inPeriod: ['in'],
    into: ['to'],
    language: NO_PREPOSITION,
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
    ...Object.fromEntries(
      [...DOUBLE_OBJECT_VERBS].map(verb => [verb, BARE_RECIPIENT]),
    ),
    answer: {...BARE_RECIPIENT, onto: NO_PREPOSITION},
    arrive: {into: ['at'], onto: ['at']},
    ask: {fromPerson: NO_PREPOSITION},
    contact: {with: NO_PREPOSITION},
    depend: {outOf: ['on']},
    listen: {object: ['to']},
    wait: {object: ['for']},
  },

  // Construction of findConstruction.js -> its verb.
  constructionVerbs: {
    age: 'be',
    become: 'become',
    can: 'can',
    exist: 'be',
    feel: 'be',
    have: 'have',
    knowHow: 'can',
    like: 'like',
    may: 'may',
    must: 'must',
    necessary: 'must',
    need: 'need',
    needNot: 'have to',
    permitted: 'may',
    possible: 'can',
    precipitate: 'fall',
  },
  // Construction -> the relations of its experiencer (default: subject) and
  // theme (default: object), and a fixed subject word.
  constructionPatterns: {
    age: {theme: 'adverbial'},
    exist: {subject: 'there', theme: 'subject'},
    precipitate: {theme: 'subject'},
  },

  impersonalSubject: {text: 'people', number: 'plural'},
  negation: {negation: 'not'},
  getSlotOrder,
  conjugate: conjugateEnglishVerb,
  inflectNonFinite: inflectEnglishNonFinite,
  inflectNoun: inflectEnglishNoun,
  joinCompound: (modifier, head) => `${modifier} ${head}`,

  // Optional fields, which getGrammar.js documents.
  prefersPassive: true,
  omitsCommaBeforeComplement: true,
  postpositions: ['ago'],
  laterNegativeWords: LATER_NEGATIVE_WORDS,
  toSuperlative,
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
