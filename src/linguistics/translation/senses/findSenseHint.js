import {hasCase} from '../parsing/groupPhrases.js';
import {isAnimate, isInfinitive} from '../parsing/wordClasses.js';
import {findMatchingRule, getEntry} from '../tables.js';

// A hint is an English equivalent. It selects the dictionary sense that lists
// it, and so the equivalent in every language.

/**
 * The dictionary lists the original sense first (laud: board). For these
 * beginner words another sense is the everyday one.
 */
const EVERYDAY_SENSES = {
  esitama: 'submit',
  helistama: 'call',
  jõudma: 'arrive',
  kaart: 'card',
  kandma: 'wear',
  koor: 'cream',
  käima: 'go',
  laud: 'table',
  laul: 'song',
  lõuna: 'lunch',
  mugav: 'comfortable',
  parandama: 'repair',
  peatuma: 'stop',
  pidama: 'hold',
  puhkus: 'holiday',
  ruum: 'room',
  salat: 'salad',
  tablett: 'tablet',
  tegema: 'do',
  tõusma: 'rise',
  tähistama: 'celebrate',
  täitma: 'fill',
  vaatama: 'watch',
  vorm: 'form',
};

const withCase =
  (...cases) =>
  ({phrases}) =>
    phrases.some(phrase => hasCase(phrase, ...cases));

const withInfinitive = ({words}, word) =>
  words.some(other => other !== word && isInfinitive(other));

const withAnimateObject = ({phrases}) =>
  phrases.some(
    ({relation, head}) =>
      relation === 'object' && isAnimate(head) && head.lemma !== 'ise',
  );

const withInanimateSubject = ({subject}) =>
  Boolean(subject) && !isAnimate(subject.head);

const withPossessor = ({phrases}, word) =>
  phrases.some(({head, possessor}) => head === word && possessor);

const always = () => true;

/** lemma -> hint -> condition on the clause. The first that applies is used. */
const CONTEXTUAL_SENSES = {
  // Ta jäi haigeks. (He became ill.)
  jääma: {become: withCase('translative')},
  // Pilet on kallis. (The ticket is expensive.)
  kallis: {expensive: withInanimateSubject},
  // Pilet maksab (the ticket costs), ma maksan (I pay)
  maksma: {cost: withInanimateSubject, pay: always},
  // minu mees (my husband), minu naine (my wife)
  mees: {husband: withPossessor},
  naine: {wife: withPossessor},
  // Pean teda sõbraks. (I consider him a friend.)
  pidama: {consider: withCase('translative')},
  // Püüan aidata. (I try to help.)
  püüdma: {try: withInfinitive},
  // Raske on õppida. (It is difficult to learn.)
  raske: {difficult: withInfinitive},
  // Ta sai arstiks. (He became a doctor.)
  saama: {become: withCase('translative')},
  // Ma tunnen teda. (I know him.)
  tundma: {know: withAnimateObject},
  // Ütle mulle. (Tell me.)
  ütlema: {tell: withCase('allative')},
  rääkima: {tell: withCase('allative')},
};

/** Returns the English equivalent that word most likely has in clause, if known. */
export function findSenseHint(word, clause) {
  const rules = getEntry(CONTEXTUAL_SENSES, word.lemma) ?? {};
  return (
    findMatchingRule(rules, clause, word) ??
    getEntry(EVERYDAY_SENSES, word.lemma)
  );
}
