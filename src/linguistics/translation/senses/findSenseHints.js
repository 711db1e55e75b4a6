import {isNumeral} from '../../analysis/readings.js';
import {
  findMatchingRule,
  getOwnValue,
  matchAny,
  parsePairs,
} from '../../tables.js';
import {hasCase} from '../parsing/phrases.js';
import {hasLemma, isAnimate, isInfinitive} from '../parsing/wordClasses.js';

// The first hint is an English equivalent. It selects the dictionary sense that
// lists it, for every language. Further hints choose among that sense's synonyms
// in other languages. A hint that the dictionary does not list has no effect.

/**
 * The dictionary lists the original sense first (laud: board), and synonyms in
 * no useful order. These beginner words have a more frequent translation.
 */
const DEFAULT_HINTS = {
  ...parsePairs(`
    esitama=submit garantii=guarantee helistama=call kandma=wear kena=nice
    koor=cream kõht=stomach lahendus=solution laud=table mugav=comfortable
    nurk=corner parandama=repair peatuma=stop programm=program rida=row
    salat=salad sarnane=similar tablett=tablet tähistama=celebrate tõsi=truth
    töökoht=job vaatama=watch vastuvõtt=reception vorm=form`),
  kaart: 'card карта картка',
  kasutama: 'use использовать',
  klaas: 'glass стакан склянка',
  käima: 'go ходить ходити aller',
  küsimus: 'question вопрос',
  laul: 'song песня',
  'meelde tuletama': 'remind напоминать нагадувати',
  minut: 'minute минута хвилина',
  mõtlema: 'think думать',
  number: 'number номер',
  pakkumine: 'offer предложение',
  pidama: 'hold проводить проводити',
  puhkus: 'holiday отпуск',
  punkt: 'point балл бал',
  päike: 'sun солнце',
  pöörama: 'turn поворачивать повертати',
  raha: 'money деньги',
  taotlus: 'application заявка заява',
  toimuma: 'happen происходить',
  tulema: 'come приходить приходити kommen',
  täitma: 'fill заполнять',
  tõusma: 'rise подниматься monter',
  töö: 'work робота',
  vana: 'old старый',
  vanaema: 'grandmother бабуся',
  'vastu võtma': 'accept принимать приймати',
};

const createClauseCaseTest =
  (...cases) =>
  ({phrases}) =>
    phrases.some(phrase => hasCase(phrase, ...cases));

const createWordCaseTest =
  (...cases) =>
  (clause, word) =>
    cases.includes(word.case);

const hasProductObject = ({phrases, verb}) =>
  phrases.some(
    ({relation, head}) =>
      relation === (verb?.isPassive ? 'subject' : 'object') &&
      head.pos === 'noun' &&
      !head.lemma.endsWith('töö'),
  );

const lacksObject = ({phrases}) =>
  phrases.every(({relation}) => relation !== 'object');

const hasInfinitive = ({words}, word) =>
  words.some(other => other !== word && isInfinitive(other));

const hasAnimateObject = ({phrases}) =>
  phrases.some(
    ({relation, head}) =>
      relation === 'object' && isAnimate(head) && head.lemma !== 'ise',
  );

const hasInanimateSubject = ({subject}) =>
  Boolean(subject) && !isAnimate(subject.head);

const hasPossessor = ({phrases}, word) =>
  phrases.some(({head, possessor}) => head === word && possessor);

/** lemma -> hints -> condition on the clause. The first that applies is used. */
const CONTEXTUAL_HINTS = {
  // Mis kell on? (What is the time?)
  kell: {
    time: ({words}) =>
      words.some(word => hasLemma(word, 'mis', 'palju') || isNumeral(word)),
  },
  // Ma ei jõua tulla (I do not manage to come), but jõuan koju (I arrive home)
  jõudma: {'manage успевать встигати': hasInfinitive, arrive: matchAny},
  // lõunasse (to the south), but pärast lõunat (after lunch)
  lõuna: {
    south: createWordCaseTest('illative', 'inessive', 'elative'),
    lunch: matchAny,
  },
  // paremal (on the right); otherwise "parem" is "better"
  parem: {right: createWordCaseTest('allative', 'adessive', 'ablative')},
  // Siin on ruumi. (There is space here.)
  ruum: {space: createWordCaseTest('partitive'), 'room помещение': matchAny},
  // teen kooki (I make a cake), but teen seda (I do it)
  tegema: {make: hasProductObject, do: matchAny},
  // Ta jäi haigeks. (He became ill.)
  jääma: {become: createClauseCaseTest('translative')},
  // Läheb külmaks. (It gets cold.)
  minema: {
    'get становиться ставати': ({phrases}) =>
      phrases.some(({relation}) => relation === 'result'),
  },
  // Pilet on kallis. (The ticket is expensive.)
  kallis: {expensive: hasInanimateSubject},
  // Pilet maksab (the ticket costs), ma maksan (I pay)
  maksma: {
    cost: clause => hasInanimateSubject(clause) && !clause.verb?.isPassive,
    pay: matchAny,
  },
  // minu mees (my husband), minu naine (my wife)
  mees: {husband: hasPossessor},
  naine: {wife: hasPossessor},
  // Pean teda sõbraks. (I consider him a friend.)
  pidama: {consider: createClauseCaseTest('translative')},
  // Lift ei tööta. (The lift does not work.)
  töötama: {'work fonctionner': hasInanimateSubject},
  // Ta õpib. (He studies.) Russian and Ukrainian use another verb with no object.
  õppima: {'study учиться учитися': lacksObject},
  // Püüan aidata. (I try to help.)
  püüdma: {try: hasInfinitive},
  // Raske on õppida. (It is difficult to learn.)
  raske: {difficult: hasInfinitive},
  // Ta sai arstiks. (He became a doctor.)
  // Kuidas ma jaama saan? (How do I get to the station?)
  saama: {
    become: createClauseCaseTest('translative'),
    'get попадать потрапляти': createClauseCaseTest('illative'),
  },
  // Ma olen terve (I am healthy), but terve päev (the whole day)
  terve: {
    healthy: ({phrases}, word) => phrases.some(({head}) => head === word),
    whole: matchAny,
  },
  // Ma tunnen teda. (I know him.)
  tundma: {know: hasAnimateObject},
  // Ütle mulle. (Tell me.)
  ütlema: {tell: createClauseCaseTest('allative')},
  rääkima: {tell: createClauseCaseTest('allative')},
};

export const getDefaultHints = ({lemma}) =>
  getOwnValue(DEFAULT_HINTS, lemma)?.split(' ') ?? [];

/** Returns the equivalents that word most likely has in clause, or []. */
export function findSenseHints(word, clause) {
  const rules = getOwnValue(CONTEXTUAL_HINTS, word.lemma) ?? {};
  return (
    findMatchingRule(rules, clause, word)?.split(' ') ?? getDefaultHints(word)
  );
}
