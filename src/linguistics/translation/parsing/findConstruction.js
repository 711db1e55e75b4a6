import {isTimeNoun} from '../../analysis/nounClasses.js';
import {isAdjective, isCopula, isName} from '../../analysis/readings.js';
import {findMatchingRule} from '../../tables.js';
import {hasCase} from './phrases.js';
import {
  hasLemma,
  isAnimate,
  isInfinitive,
  isPersonalPronoun,
  isQuestionWord,
} from './wordClasses.js';

const isOld = word => word.concept === 'old';

export const isNeedWord = word => hasLemma(word, 'vaja', 'tarvis');

/** The person in "mul on" (at me is) and "mulle meeldib" (to me pleases). */
function findExperiencer({verb, phrases, words}) {
  if (words.some(isOld)) {
    return phrases.find(
      phrase =>
        hasCase(phrase, 'nominative') &&
        !isTimeNoun(phrase.head) &&
        !isOld(phrase.head),
    );
  }
  if (verb.main.lemma === 'saama') {
    return phrases
      .slice(0, 1)
      .find(
        phrase =>
          hasCase(phrase, 'elative') &&
          isAnimate(phrase.head) &&
          !isName(phrase.head),
      );
  }
  if (verb.main.lemma === 'meeldima') {
    return phrases.find(phrase => hasCase(phrase, 'allative'));
  }
  return phrases.find(
    phrase =>
      hasCase(phrase, 'adessive') &&
      (isAnimate(phrase.head) || phrase.head.pos === 'pronoun'),
  );
}

/** The thing that is owned, needed or liked, or that exists. */
function findTheme({verb, phrases, words}, experiencer) {
  // In "meeldib teed juua" (likes to drink tea) the noun belongs to "juua".
  if (
    words.some(isInfinitive) &&
    (!isCopula(verb.main) || words.some(isNeedWord))
  ) {
    return undefined;
  }
  const candidates = phrases.filter(
    phrase =>
      phrase !== experiencer && hasCase(phrase, 'nominative', 'partitive'),
  );
  return candidates.find(({head}) => head.pos === 'noun') ?? candidates[0];
}

const isLocation = phrase =>
  hasLemma(phrase.head, 'siin', 'seal') ||
  (!isTimeNoun(phrase.head) &&
    (Boolean(phrase.adposition) || hasCase(phrase, 'inessive', 'adessive')));

/** A location comes first, or the theme is partitive: "pole piima". */
function isExistential({verb, theme, phrases}) {
  if (
    !isCopula(verb) ||
    !theme ||
    isQuestionWord(theme.head) ||
    isPersonalPronoun(theme.head)
  ) {
    return false;
  }
  if (phrases.some(({head}) => isAdjective(head))) return false;
  return (
    theme.case === 'partitive' ||
    (theme.head.pos === 'noun' &&
      (hasLemma(phrases[0].head, 'kas') || !isQuestionWord(phrases[0].head)) &&
      phrases.slice(0, phrases.indexOf(theme)).some(isLocation))
  );
}

const isModalUse = ({verb, infinitive}, ...lemmas) =>
  Boolean(infinitive) && hasLemma(verb, ...lemmas);

/** Clause patterns whose subject differs between languages. */
const IMPERSONAL_RULES = {
  // Mul on abi vaja. (I need help.)
  need: ({verb, words}) =>
    verb.lemma === 'vaja olema' || (isCopula(verb) && words.some(isNeedWord)),
  // Ma olen 25 aastat vana. (I am 25 years old.)
  age: ({verb, words, experiencer}) =>
    isCopula(verb) && experiencer && words.some(isOld),
  // Mul on külm. (I am cold.)
  feel: ({verb, experiencer, theme}) =>
    isCopula(verb) && experiencer && theme && isAdjective(theme.head),
  // Mul on auto. (I have a car.)
  have: ({verb, experiencer}) =>
    hasLemma(verb, 'olema', 'olemas olema') && experiencer,
  // Mulle meeldib kohv. (I like coffee.)
  like: ({verb, experiencer}) => verb.lemma === 'meeldima' && experiencer,
  // Teil tuleb maksta. (You must pay.) Peab maksma. (One must pay.)
  necessary: context =>
    (isModalUse(context, 'tulema') &&
      context.infinitive.nonFinite === 'infinitive') ||
    (isModalUse(context, 'pidama') && context.isGeneric),
  // Temast sai arst. (He became a doctor.)
  become: ({verb, experiencer, theme}) =>
    verb.lemma === 'saama' && experiencer && theme,
  // Sajab lund. (Snow falls.)
  precipitate: ({verb, theme}) => verb.lemma === 'sadama' && theme,
  // Toas on laud. (There is a table in the room.)
  exist: isExistential,
};

/** Verbs that are modal before an infinitive. Alone, "saama" is "to get". */
const MODAL_RULES = {
  // Siin tohib parkida. (One may park here.)
  permitted: context =>
    context.isGeneric &&
    isModalUse(context, 'tohtima', 'võima') &&
    !isCopula(context.infinitive),
  // Siin saab maksta. (One can pay here.)
  possible: context => context.isGeneric && isModalUse(context, 'saama'),
  // Sa ei pea tulema. (You do not have to come.) "Must not" would forbid.
  needNot: context =>
    isModalUse(context, 'pidama') &&
    context.isNegative &&
    context.verb.mood !== 'conditional',
  // Ma pean minema. (I must go.)
  must: context => isModalUse(context, 'pidama'),
  // Ma saan tulla. (I can come.)
  can: context =>
    context.verb.lemma === 'võima' || isModalUse(context, 'saama', 'suutma'),
  // Kas ma tohin küsida? (May I ask?)
  may: ({verb}) => verb.lemma === 'tohtima',
  // Ma oskan ujuda. (I can swim.)
  knowHow: context => isModalUse(context, 'oskama'),
};

/** Ma tahaksin kohvi. (I would like coffee.) */
const isPoliteWish = ({main, mood}) =>
  mood === 'conditional' && hasLemma(main, 'tahtma', 'soovima');

/** A third-person verb with no subject in its sentence applies to anyone. */
const isGeneric = ({verb, phrases, previous}) =>
  [3, null].includes(verb.person) &&
  !previous?.subject &&
  !phrases.some(phrase => hasCase(phrase, 'nominative'));

/**
 * Returns {name, isModal, replacesSubject, experiencer, theme} if clause has a
 * pattern that cannot be translated word by word, else null. name is a key of
 * CONSTRUCTION_VERBS.
 */
export function findConstruction(clause) {
  if (!clause.verb) return null;
  const experiencer = findExperiencer(clause);
  const theme = findTheme(clause, experiencer);
  const context = {
    verb: clause.verb.main,
    words: clause.words,
    phrases: clause.phrases,
    infinitive: clause.words.find(isInfinitive),
    experiencer,
    theme,
    isGeneric: isGeneric(clause),
    isNegative: clause.verb.isNegative,
  };
  const name = findMatchingRule(IMPERSONAL_RULES, context);
  if (name) {
    const isModal = name === 'necessary';
    return {name, isModal, replacesSubject: true, experiencer, theme};
  }
  if (isPoliteWish(clause.verb)) return {name: 'wouldLike'};
  const modalName = findMatchingRule(MODAL_RULES, context);
  const replacesSubject = ['permitted', 'possible'].includes(modalName);
  return modalName ? {name: modalName, isModal: true, replacesSubject} : null;
}
