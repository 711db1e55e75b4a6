import {hasCase} from '../parsing/groupPhrases.js';
import {isAnimate, isInfinitive, isNumeral} from '../parsing/wordClasses.js';
import {findMatchingRule, getEntry} from '../tables.js';

// A hint is an equivalent in any language. It selects the dictionary sense that
// lists it, and with that sense the equivalents in the other languages. A hint
// that the dictionary does not list has no effect.

/**
 * The dictionary lists the original sense first (laud: board), and synonyms in
 * no useful order. These beginner words have another everyday translation.
 */
const EVERYDAY_HINTS = {
  esitama: 'submit',
  hammas: 'tooth зуб',
  helistama: 'call',
  jõudma: 'arrive',
  kaart: 'card карта картка',
  kandma: 'wear',
  kasutama: 'use использовать',
  kena: 'nice',
  koor: 'cream',
  käima: 'go ходить ходити aller',
  küsimus: 'question вопрос',
  laud: 'table',
  laul: 'song песня',
  lõuna: 'lunch',
  minut: 'minute минута хвилина',
  mugav: 'comfortable',
  mõtlema: 'think думать',
  nina: 'nose нос',
  pakkumine: 'offer',
  parandama: 'repair',
  peatuma: 'stop',
  pidama: 'hold проводить проводити',
  puhkus: 'holiday отпуск',
  päike: 'sun солнце',
  raha: 'money деньги',
  ruum: 'room помещение',
  salat: 'salad',
  tablett: 'tablet',
  tegema: 'do',
  toimuma: 'happen происходить',
  tulema: 'come приходить приходити kommen',
  tõusma: 'rise подниматься monter',
  tähistama: 'celebrate',
  täitma: 'fill заполнять',
  vaatama: 'watch',
  vana: 'old старый',
  vorm: 'form',
  ütlema: 'say сказать',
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

/** lemma -> hints -> condition on the clause. The first that applies is used. */
const CONTEXTUAL_HINTS = {
  // Mis kell on? (What is the time?)
  kell: {
    time: ({words}) =>
      words.some(word => word.lemma === 'mis' || isNumeral(word)),
  },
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
  // Lift ei tööta. (The lift does not work.)
  töötama: {'work fonctionner': withInanimateSubject},
  // Ta õpib. (He studies.) Russian and Ukrainian use another verb with no object.
  õppima: {
    'study учиться учитися': clause =>
      !withCase('partitive', 'genitive')(clause),
  },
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

/** Returns the equivalents that word most likely has in clause, or []. */
export function findSenseHints(word, clause) {
  const rules = getEntry(CONTEXTUAL_HINTS, word.lemma) ?? {};
  const hints =
    findMatchingRule(rules, clause, word) ??
    getEntry(EVERYDAY_HINTS, word.lemma);
  return hints?.split(' ') ?? [];
}
