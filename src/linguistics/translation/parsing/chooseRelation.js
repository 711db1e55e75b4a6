import {
  isCyclicPeriod,
  isDay,
  isMeasure,
  isMonth,
  isTimeNoun,
  isTimeSpan,
  isTimeUnit,
} from '../../analysis/nounClasses.js';
import {
  createLemmaTest,
  isAdjective,
  isCopula,
  isName,
  isNumeral,
} from '../../analysis/readings.js';
import {
  createWordSet,
  findMatchingRule,
  getOwnValue,
  matchAny,
} from '../../tables.js';
import {
  hasLemma,
  isAnimate,
  isComparative,
  isPersonalPronoun,
} from './wordClasses.js';

// Verbs that give a case a meaning of their own: verb -> case -> relation.
const VERB_GOVERNMENTS = {
  'alla kirjutama': {allative: 'object'}, // sign
  'aru saama': {elative: 'object'}, // understand
  'osa võtma': {elative: 'in'}, // take part
  'puudust tundma': {elative: 'object'}, // miss
  'teada saama': {elative: 'about'}, // find out
  aitama: {adessive: 'object'}, // help
  jääma: {illative: 'in', allative: 'on'}, // stay
  käima: {inessive: 'into', adessive: 'onto'}, // go and come back
  laskma: {adessive: 'indirectObject'}, // let
  lubama: {adessive: 'indirectObject'}, // allow
  mõtlema: {allative: 'about'}, // think
  paluma: {adessive: 'object'}, // ask
};

// think (twice), write, hear, speak, know, notify, dream
const takesTopic = createLemmaTest(
  'arvama mõtlema kirjutama kuulma rääkima teadma teatama unistama',
);
// Vehicles and means of payment or contact.
const MEANS = createWordSet(
  'buss tramm troll rong auto takso laev lennuk jalgratas kaart post e-post ülekanne',
);
// work, party, meeting, concert, course, exam, lecture, address
const EVENTS = createWordSet(
  'töö pidu koosolek kontsert kursus eksam loeng aadress',
);
// become, remain, change (twice), consider, name
const RESULT_VERBS = createWordSet(
  'saama jääma muutuma muutma pidama nimetama',
);

const NUMERIC_DATE = /^\d+\.\d+\.\d+$/;

const isCounted = phrase =>
  Boolean(phrase?.quantifiers.length) || phrase?.head.kind === 'number';
/** "reede" (Friday), "kuus" (six o'clock), "kuu lõpp" (the end of the month). */
const isPointInTime = ({head, possessor}) =>
  isTimeNoun(head) || isNumeral(head) || isTimeUnit(possessor?.head);
const isAnimatePhrase = ({head}) => isAnimate(head);

const CORE_CASE_RULES = {
  // klaas vett (a glass of water)
  measured: (phrase, {previous}) =>
    phrase.case === 'partitive' &&
    Boolean(previous) &&
    isMeasure(previous.head),
  // kabinetis 214 (in room 214), 5. mail 2027 (on 5 May 2027)
  label: ({head}, {previous}) =>
    head.kind === 'number' &&
    !head.textAfter &&
    previous?.head.index === head.index - 1 &&
    (previous.isNominal || previous.head.source === 'abbreviation'),
  // iga päev (every day), kaks korda (twice), 15.01.2027
  adverbial: phrase =>
    (hasLemma(phrase.head, 'kord') && isCounted(phrase)) ||
    (isTimeNoun(phrase.head) &&
      hasLemma(phrase.modifiers[0], 'iga', 'terve', 'kogu')) ||
    NUMERIC_DATE.test(phrase.head.surface),
  // Ma räägin eesti keelt. (I speak Estonian.)
  language: ({head}, {verb}) =>
    hasLemma(verb, 'rääkima') && head.lemma.endsWith('keel'),
  // Ta on arst. (He is a doctor.) suurem kui maja (bigger than a house)
  predicate: (phrase, {verb, previous}) =>
    phrase.case === 'nominative' &&
    (!verb ||
      isCopula(verb) ||
      isAdjective(phrase.head) ||
      phrase.head.lemma === 'ise' ||
      hasLemma(previous?.head, 'kui', 'nagu')),
  // Ootasin kaks tundi. (I waited for two hours.)
  duration: phrase => isTimeUnit(phrase.head) && isCounted(phrase),
  object: matchAny,
};

/** case -> relation -> condition. The first relation that applies is used. */
const RELATION_RULES = {
  nominative: CORE_CASE_RULES,
  genitive: CORE_CASE_RULES,
  partitive: CORE_CASE_RULES,
  illative: {
    // Clothes go "into" the back, foot or head: "selga" (on the back).
    ontoSurface: ({head}) => hasLemma(head, 'selg', 'jalg', 'pea', 'kael'),
    into: matchAny,
  },
  inessive: {
    // 600 eurot kuus (600 euros per month)
    per: (phrase, {previous}) =>
      isTimeUnit(phrase.head) &&
      phrase.modifiers.length === 0 &&
      (isCounted(previous) || previous?.head.concept === 'once'),
    in: matchAny,
  },
  elative: {
    // minust vanem (older than me)
    than: (phrase, {next}) => Boolean(next) && isComparative(next.head),
    // esmaspäevast (from Monday)
    since: isPointInTime,
    // Rääkisime ilmast. (We spoke about the weather.)
    about: (phrase, {verb}) => takesTopic(verb),
    // üks neist (one of them)
    among: (phrase, {previous}) =>
      hasLemma(previous?.head, 'üks', 'mõni', 'keegi', 'kumb', 'enamik'),
    outOf: matchAny,
  },
  allative: {
    // Anna mulle raamat. (Give me the book.)
    indirectObject: ({head}, {verb}) =>
      Boolean(verb) && !isCopula(verb) && isPersonalPronoun(head),
    // emale (to mother)
    recipient: isAnimatePhrase,
    // Venemaale (to Russia)
    into: ({head}) => isName(head),
    // Pane lauale. (Put it on the table.)
    ontoSurface: (phrase, {verb}) =>
      hasLemma(verb, 'panema', 'asetama', 'istuma', 'kukkuma', 'vajutama'),
    onto: matchAny,
  },
  adessive: {
    // igal hommikul (every morning)
    adverbial: ({head, modifiers}) =>
      isTimeNoun(head) && hasLemma(modifiers[0], 'iga'),
    // 5. mail (on 5 May)
    onDate: ({head}) => isMonth(head),
    // reedel (on Friday)
    onDay: ({head}) => isDay(head),
    // talvel (in winter)
    inCyclicPeriod: ({head}) => isCyclicPeriod(head),
    // sel nädalal (in this week), where Russian and Ukrainian say "on"
    inWeek: ({head}) => head.lemma === 'nädal',
    // sel aastal (in this year)
    inPeriod: ({head}) => isTimeSpan(head),
    // tööl (at work)
    atEvent: ({head}) => EVENTS.has(head.lemma),
    // Venemaal (in Russia)
    in: ({head}) => isName(head) && !isAnimate(head),
    atPerson: isAnimatePhrase,
    on: matchAny,
  },
  ablative: {
    fromPerson: isAnimatePhrase,
    outOf: ({head}) => isName(head),
    off: matchAny,
  },
  translative: {
    // kaheks päevaks (for two days)
    forPeriod: ({head, possessor}) => isTimeUnit(head) && !possessor,
    // reedeks (by Friday)
    deadline: isPointInTime,
    // Ta sai arstiks. (He became a doctor.)
    result: ({head}, {verb}) =>
      isAdjective(head) || RESULT_VERBS.has(verb?.lemma),
    purpose: matchAny,
  },
  terminative: {until: matchAny},
  essive: {result: ({head}) => isAdjective(head), as: matchAny},
  abessive: {without: matchAny},
  comitative: {
    // bussiga (by bus)
    means: ({head, modifiers, possessor}) =>
      MEANS.has(head.lemma) && modifiers.length === 0 && !possessor,
    with: matchAny,
  },
};

/**
 * Returns what the case of phrase means in clause, as a key of RELATIONS.
 */
export function chooseRelation(phrase, clause) {
  const {phrases, contentVerb: verb} = clause;
  const index = phrases.indexOf(phrase);
  const findGovernment = word =>
    getOwnValue(VERB_GOVERNMENTS, word?.lemma)?.[phrase.case];
  const governedRelation =
    findGovernment(verb) ?? findGovernment(clause.verb?.main);
  if (governedRelation && !isTimeNoun(phrase.head)) return governedRelation;
  return findMatchingRule(RELATION_RULES[phrase.case], phrase, {
    verb,
    previous: phrases[index - 1],
    next: phrases[index + 1],
  });
}
