import {isAdjective} from '../../../analysis/readings.js';
import {createWordSet, splitWords} from '../../../tables.js';
import {replaceEnding} from '../inflection.js';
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
  return splitWords(`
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
  /(^| )(j|n|m|t|s|d|l|qu)e (?=[aeiouyàâéèêîôœ]|h(ab|eu|is|iv|om|ô|uil|um))/gi;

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
  constructionPatterns: {exist: {subject: 'il'}},
  impersonalSubject: {text: 'on'},
  negation: FRENCH_NEGATION,
  getSlotOrder,
  conjugate: conjugateFrenchVerb,
  inflectNonFinite: inflectFrenchNonFinite,
  inflectNoun: inflectNumber,
  inflectModifier: inflectNumber,
  joinCompound: (modifier, head) => `${head} de ${modifier}`,
  formatOrdinal: digits => (digits === '1' ? '1er' : `${digits}e`),
  toSuperlative: comparative =>
    comparative.replace(/^(plus |meilleur)/, 'le $1'),
  derivations: {m: text => `plus ${text}`, tu: text => `sans ${text}`},
  omitsCommaBeforeComplement: true,
  listPostposedModifiers,
  applySoundChanges: text =>
    text.replace(ELISION, "$1$2'").replace(/\bsi il/g, "s'il"),
};
