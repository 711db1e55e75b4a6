import {isAdjective} from '../../parsing/wordClasses.js';
import {createWordSet} from '../../tables.js';
import {parseSlotOrder, replaceEnding} from '../inflection.js';
import {
  conjugateFrenchVerb,
  FRENCH_NEGATION,
  inflectFrenchNonFinite,
} from './frenchVerbs.js';

function getSlotOrder({type, verb, phrases}) {
  const hasSlot = name => phrases.some(({slot}) => slot === name);
  // A pronoun precedes its own verb: "je te vois", "je veux te voir".
  const pronouns = 'indirectObject pronoun';
  const followsFinite =
    hasSlot('infinitive') || (verb?.mood === 'imperative' && !verb.isNegative);
  const finite = `negationPrefix causee ${followsFinite ? '' : pronouns} finite negation`;
  // "Où est la gare?"
  const isInverted =
    type === 'question' &&
    hasSlot('questionWord') &&
    verb?.main.equivalent?.text === 'être';
  return parseSlotOrder(`
    opener questionParticle questionWord topic
    ${isInverted ? `${finite} subject` : `subject ${finite}`}
    adverb main predicate ${followsFinite ? pronouns : ''}
    infinitive object recipient particle rest time`);
}

const PLURAL_ENDINGS = {
  s: 's',
  x: 'x',
  z: 'z',
  au: 'aux',
  eu: 'eux',
  al: 'aux',
  '^mon': 'mes',
  '^ton': 'tes',
  '^son': 'ses',
  '^notre': 'nos',
  '^votre': 'vos',
  '^ce': 'ces',
  '^tout': 'tous',
  '^bleu': 'bleus',
  '^œil': 'yeux',
  '^travail': 'travaux',
  '^qui': 'qui',
};

/** The dictionary gives no gender, so only the number is inflected. */
const inflectNumber = (text, {number}) =>
  number === 'plural'
    ? text.replace(
        /^\p{L}+/u,
        word => replaceEnding(word, PLURAL_ENDINGS, 0) ?? `${word}s`,
      )
    : text;

const ADJECTIVES_BEFORE_NOUN = createWordSet(
  'beau bon cher dernier grand gros jeune joli mauvais meilleur nouveau petit vieux',
);

/** "un livre très intéressant": an adverb moves with its adjective. */
const listPostposedModifiers = modifiers =>
  modifiers.filter((word, index) => {
    const head =
      modifiers.slice(index).find(({pos}) => pos !== 'adverb') ?? word;
    return (
      (isAdjective(head) || head.pos === 'verb') &&
      !ADJECTIVES_BEFORE_NOUN.has(head.equivalent?.text)
    );
  });

const ELISION =
  /(^| )(j|n|m|t|s|d|l|qu)e (?=[aeiouyàâéèêîôœ]|h(ab|eu|is|iv|om|ô|ui|um))/gi;

export const FRENCH = {
  lang: 'fr',
  pronounCases: ['nominative', 'accusative', 'dative', 'prepositional'],
  pronouns: {
    mina: 'je me me moi',
    sina: 'tu te te toi',
    tema: 'il/elle le/la lui lui/elle',
    meie: 'nous nous nous nous',
    teie: 'vous vous vous vous',
    nemad: 'ils les leur eux',
    see: 'cela cela cela cela',
    need: 'ceux-ci ceux-ci ceux-ci ceux-ci',
    mis: 'quoi que quoi quoi',
  },
  possessives: {
    mina: 'mon',
    sina: 'ton',
    tema: 'son',
    meie: 'notre',
    teie: 'votre',
    nemad: 'leur',
    need: 'leur',
    see: 'son',
  },
  determiners: {mis: 'quel'},
  words: {
    afterPeriod: 'dans',
    as: 'que',
    atClockTime: 'à',
    atHome: 'à la maison',
    atWhatTime: 'à quelle heure',
    calendarYear: '',
    dummySubject: 'il',
    equally: 'aussi',
    everyone: 'tous',
    everything: 'tout',
    genericSubject: 'on',
    halfHourBefore: 'une demi-heure avant',
    homeward: 'à la maison',
    how: 'combien',
    howMany: 'combien de',
    howMuch: 'combien',
    inOrderTo: 'pour',
    let: 'que',
    many: 'beaucoup de',
    more: 'encore',
    much: 'beaucoup de',
    namedLanguage: '',
    never: 'jamais',
    no: 'non',
    nobody: 'personne',
    nothing: 'rien',
    nowhere: 'nulle part',
    old: '',
    only: 'seulement',
    own: 'propre',
    please: "s'il vous plaît",
    questionParticle: 'est-ce que',
    soThat: 'que',
    than: 'que',
    upTo: "jusqu'à",
    when: 'quand',
    whether: 'si',
    which: 'qui',
    who: 'qui',
    within: 'dans un délai de',
    yearsOldSuffix: ' ans',
    yet: 'encore',
  },
  relations: {
    predicate: [''],
    adverbial: [''],
    result: [''],
    about: ['de'],
    among: ['de'],
    as: ['comme'],
    atEvent: ['à'],
    atPerson: ['chez'],
    deadline: ['pour'],
    duration: ['pendant'],
    forPeriod: ['pour'],
    fromPerson: ['de'],
    in: ['dans'],
    inCyclicPeriod: ['pendant'],
    inPeriod: ['en'],
    into: ['à'],
    language: [''],
    means: ['par'],
    measured: ['de'],
    of: ['de'],
    off: ['de'],
    on: ['sur'],
    onDate: ['le'],
    onDay: [''],
    onto: ['à'],
    ontoSurface: ['sur'],
    outOf: ['de'],
    per: ['par'],
    purpose: ['pour'],
    recipient: ['à'],
    since: ['de'],
    than: ['que'],
    until: ["jusqu'à"],
    with: ['avec'],
    without: ['sans'],
  },
  constructionVerbs: {
    age: 'avoir',
    become: 'devenir',
    can: 'pouvoir',
    exist: 'y avoir',
    feel: 'avoir',
    have: 'avoir',
    knowHow: 'savoir',
    like: 'aimer',
    may: 'avoir le droit de',
    must: 'devoir',
    necessary: 'devoir',
    need: 'avoir besoin de',
    needNot: 'avoir besoin de',
    permitted: 'avoir le droit de',
    possible: 'pouvoir',
    precipitate: 'tomber',
  },
  constructionPatterns: {
    exist: {subject: 'il'},
    precipitate: {theme: 'subject'},
  },
  impersonalSubject: {text: 'on'},
  negation: FRENCH_NEGATION,
  getSlotOrder,
  conjugate: conjugateFrenchVerb,
  inflectNonFinite: inflectFrenchNonFinite,
  inflectNoun: inflectNumber,
  inflectModifier: inflectNumber,
  joinCompound: (modifier, head) => `${head} de ${modifier}`,
  derivations: {m: text => `plus ${text}`, tu: text => `sans ${text}`},
  omitsCommaBeforeComplement: true,
  listPostposedModifiers,
  applySoundChanges: text => text.replace(ELISION, "$1$2'"),
};
