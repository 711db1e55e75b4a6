import {hasCase} from '../parsing/groupPhrases.js';
import {
  hasLemma,
  isAnimate,
  isInfinitive,
  isNumeral,
} from '../parsing/wordClasses.js';
import {findMatchingRule, getEntry} from '../tables.js';

// The first hint is an English equivalent. It selects the dictionary sense that
// lists it, for every language. Further hints choose among that sense's synonyms
// in other languages. A hint that the dictionary does not list has no effect.

/**
 * The dictionary lists the original sense first (laud: board), and synonyms in
 * no useful order. These beginner words have another everyday translation.
 */
const EVERYDAY_HINTS = {
  esitama: 'submit',
  hammas: 'tooth зуб',
  helistama: 'call',
  kaart: 'card карта картка',
  kandma: 'wear',
  kasutama: 'use использовать',
  kena: 'nice',
  klaas: 'glass стакан склянка',
  koor: 'cream',
  kõht: 'stomach',
  käima: 'go ходить ходити aller',
  küsimus: 'question вопрос',
  laud: 'table',
  laul: 'song песня',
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
  salat: 'salad',
  tablett: 'tablet',
  toimuma: 'happen происходить',
  tulema: 'come приходить приходити kommen',
  tõusma: 'rise подниматься monter',
  tähistama: 'celebrate',
  täitma: 'fill заполнять',
  vaatama: 'watch',
  vana: 'old старый',
  vastuvõtt: 'reception',
  vorm: 'form',
  ütlema: 'say сказать',
};

const withCase =
  (...cases) =>
  ({phrases}) =>
    phrases.some(phrase => hasCase(phrase, ...cases));

const inCase =
  (...cases) =>
  (clause, word) =>
    cases.includes(word.case);

const withProduct = ({phrases}) =>
  phrases.some(
    ({relation, head}) =>
      relation === 'object' &&
      head.pos === 'noun' &&
      !head.lemma.endsWith('töö'),
  );

const withoutObject = ({phrases}) =>
  phrases.every(({relation}) => relation !== 'object');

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
      words.some(word => hasLemma(word, 'mis', 'palju') || isNumeral(word)),
  },
  // Ma ei jõua tulla (I do not manage to come), but jõuan koju (I arrive home)
  jõudma: {'manage успевать встигати': withInfinitive, arrive: always},
  // lõunasse (to the south), but pärast lõunat (after lunch)
  lõuna: {south: inCase('illative', 'inessive', 'elative'), lunch: always},
  // paremale (to the right); otherwise "parem" is "better"
  parem: {right: inCase('allative', 'adessive', 'ablative')},
  // Siin on ruumi. (There is space here.)
  ruum: {space: inCase('partitive'), 'room помещение': always},
  // teen kooki (I make a cake), but teen seda (I do it)
  tegema: {make: withProduct, do: always},
  // Ta jäi haigeks. (He became ill.)
  jääma: {become: withCase('translative')},
  // Pilet on kallis. (The ticket is expensive.)
  kallis: {expensive: withInanimateSubject},
  // Pilet maksab (the ticket costs), ma maksan (I pay)
  maksma: {
    cost: clause => withInanimateSubject(clause) && !clause.verb?.isPassive,
    pay: always,
  },
  // minu mees (my husband), minu naine (my wife)
  mees: {husband: withPossessor},
  naine: {wife: withPossessor},
  // Pean teda sõbraks. (I consider him a friend.)
  pidama: {consider: withCase('translative')},
  // Lift ei tööta. (The lift does not work.)
  töötama: {'work fonctionner': withInanimateSubject},
  // Ta õpib. (He studies.) Russian and Ukrainian use another verb with no object.
  õppima: {
    'study учиться учитися': withoutObject,
  },
  // Püüan aidata. (I try to help.)
  püüdma: {try: withInfinitive},
  // Raske on õppida. (It is difficult to learn.)
  raske: {difficult: withInfinitive},
  // Ta sai arstiks. (He became a doctor.)
  // Kuidas ma jaama saan? (How do I get to the station?)
  saama: {
    become: withCase('translative'),
    'get попадать потрапляти': withCase('illative'),
  },
  // Ma olen terve (I am healthy), but terve päev (the whole day)
  terve: {
    healthy: ({phrases}, word) => phrases.some(({head}) => head === word),
    whole: always,
  },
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
