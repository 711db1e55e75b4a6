import {
  createWordSet,
  getOwnValue,
  parsePairs,
  splitWords,
} from '../../../tables.js';
import {replaceEnding} from '../inflection.js';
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
  return splitWords(
    type === 'question'
      ? `opener questionParticle questionWord finite subject ${predicate} topic`
      : `opener questionParticle questionWord topic subject finite ${predicate}`,
  );
}

// The article of "a apple" or "a hour", but not of "a euro" or "a unit".
const ARTICLE_BEFORE_VOWEL =
  /(^| )a (?![Ee]u|one\b|[Uu](?:k|ni[^mn]|s[eu]))(?=[aeiouAEIOU]|hour|hon[eo][sur])/g;

const BARE_RECIPIENT = {indirectObject: '', recipient: ''};

// After one negative word, English uses these: "nobody knows anything".
const LATER_NEGATIVE_WORDS = parsePairs(
  'never=ever nobody=anybody nothing=anything nowhere=anywhere',
);

/** Estonian builds the superlative from the comparative: "kõige suurem". */
const toSuperlative = comparative =>
  getOwnValue({better: 'best', worse: 'worst', less: 'least'}, comparative) ??
  comparative.replace(/^more\b/, 'most').replace(/^(\S+)er$/, '$1est');

/** Only some adjectives take -ly: "strictly", but not "smally". */
const toAdverb = adjective =>
  /(ful|ous|ive|al|[cn]t|ate|ere|less|ed|ing)$/.test(adjective)
    ? `${adjective}ly`
    : `in a ${adjective} way`;

const ORDINAL_ENDINGS = parsePairs('1=1st 2=2nd 3=3rd 11=11th 12=12th 13=13th');
const toOrdinal = digits =>
  replaceEnding(digits, ORDINAL_ENDINGS, 0) ?? `${digits}th`;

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

  // Construction -> the relations of its experiencer (default: subject) and
  // theme (default: object), and a fixed subject word.
  constructionPatterns: {
    age: {theme: 'adverbial'},
    exist: {subject: 'there', theme: 'subject'},
  },

  impersonalSubject: {text: 'people', number: 'plural'},
  negation: {negation: 'not'},
  getSlotOrder,
  conjugate: conjugateEnglishVerb,
  inflectNonFinite: inflectEnglishNonFinite,
  inflectNoun: inflectEnglishNoun,
  joinCompound: (modifier, head) => `${modifier} ${head}`,
  formatOrdinal: text => text.replace(/\d+$/, toOrdinal).replace('.-', '-'),

  // Optional fields, which getGrammar.js documents.
  verbRelations: {
    ...Object.fromEntries(
      [...DOUBLE_OBJECT_VERBS].map(verb => [verb, BARE_RECIPIENT]),
    ),
    answer: {...BARE_RECIPIENT, onto: ''},
    arrive: {into: 'at', onto: 'at'},
    ask: {fromPerson: ''},
    contact: {with: ''},
    depend: {outOf: 'on'},
    listen: {object: 'to'},
    wait: {object: 'for'},
  },
  marksOrdinals: true,
  prefersPassive: true,
  omitsCommaBeforeComplement: true,
  postpositions: ['ago'],
  laterNegativeWords: LATER_NEGATIVE_WORDS,
  toSuperlative,
  derivations: {
    mine: toPresentParticiple,
    v: toPresentParticiple,
    lt: toAdverb,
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
