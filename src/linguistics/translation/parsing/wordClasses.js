import {isNoun} from '../../analysis/readings.js';
import {QUESTION_ADVERBS} from '../../function-words/adverbs.js';
import {PERSONAL_PRONOUNS} from '../persons.js';
import {createWordSet} from '../tables.js';

// who, someone, oneself, everyone, each one
const PERSON_PRONOUNS = createWordSet('kes keegi ise kõik igaüks');

// Relatives, common roles and pets that PERSON_ENDING does not match.
const PERSON_NOUNS = createWordSet(`
  ema isa vanaema vanaisa õde vend tädi onu beebi poiss tüdruk naaber kolleeg
  klient patsient president kuningas kokk ülemus külaline turist proua härra
  abikaasa pere perekond politsei koer kass hobune lind loom`);

// Agent suffixes (õpeta-ja, eest-lane, amet-nik) and heads of compounds.
const PERSON_ENDING =
  /(..[aeiu]ja|müüja|laulja|ostja|sõitja|andja|üürija|lane|nik|mees|naine|laps|poeg|tütar|inimene|isik|sõber|arst|juht|vanem|liige)$/;

const DAY_NOUN = /(päev|reede|nädalavahetus)$/;
const MONTHS = createWordSet(`
  jaanuar veebruar märts aprill mai juuni juuli august september oktoober
  november detsember`);
// morning, evening, night, spring, summer, autumn, winter
const CYCLIC_PERIODS = createWordSet('hommik õhtu öö kevad suvi sügis talv');
// second, minute, hour, day, 24 hours, week, month, year, century
const TIME_UNITS = createWordSet(
  'sekund minut tund päev ööpäev nädal kuu aasta sajand',
);

// glass, cup, bottle, pack, piece, kilo, gram, litre, amount
const MEASURES = createWordSet(
  'klaas tass pudel pakk tükk kilo gramm liiter hulk',
);

// much, little, more, less, a little (twice), enough, several, a couple, half
const QUANTIFIERS = createWordSet(
  'palju vähe rohkem vähem natuke veidi piisavalt mitu paar pool',
);

// Adverbs that modify the adjective or adverb after them: very, so, too...
const DEGREE_ADVERBS = createWordSet(`
  väga nii liiga üsna päris kõige eriti täiesti täitsa natuke veidi palju sama
  piisavalt üpris`);

// Adverbs of frequency and attitude, which stand next to the verb: always...
const SENTENCE_ADVERBS = createWordSet(`
  alati tihti sageli tavaliselt harva mõnikord kunagi juba ikka veel alles just
  ka samuti ainult vaid isegi peaaegu tõesti tegelikult kindlasti vist ilmselt
  lihtsalt küll`);

// "laua alla" is "to under the table", and "laua all" is "under the table".
const DESTINATION_ADPOSITIONS = createWordSet(
  'alla ette juurde kohale kätte kõrvale peale sisse taha vahele äärde',
);

export const isPersonalPronoun = word =>
  word.pos === 'pronoun' && PERSONAL_PRONOUNS.includes(word.lemma);

export const isName = word => word.pos === 'properNoun';

/** Place names in -maa (land), -mäe (hill) and -saar (island) are not people. */
const isPersonName = word =>
  isName(word) && !/(maa|mäe|saar)$/.test(word.lemma);

/** True for people and animals. The dictionary does not mark animacy. */
export function isAnimate(word) {
  if (word.pos === 'noun') {
    return PERSON_NOUNS.has(word.lemma) || PERSON_ENDING.test(word.lemma);
  }
  return (
    isPersonalPronoun(word) ||
    PERSON_PRONOUNS.has(word.lemma) ||
    isPersonName(word)
  );
}

export const isDay = word => isNoun(word) && DAY_NOUN.test(word.lemma);
export const isMonth = word => MONTHS.has(word.lemma);
export const isCyclicPeriod = word => CYCLIC_PERIODS.has(word.lemma);
export const isTimeUnit = word => TIME_UNITS.has(word.lemma);

export const isTimeNoun = word =>
  isDay(word) || isMonth(word) || isCyclicPeriod(word) || isTimeUnit(word);

/** today, tomorrow, yesterday, now (twice) */
export const isTimeAdverb = word =>
  ['täna', 'homme', 'eile', 'praegu', 'nüüd'].includes(word.lemma);

export const isNumeral = word => word.pos === 'numeral';
export const isAdjective = word => word.pos === 'adjective';
export const isQuantifier = word =>
  isNumeral(word) || QUANTIFIERS.has(word.lemma) || word.concept === 'more';
export const isMeasure = word => MEASURES.has(word.lemma);
export const isDegreeAdverb = word =>
  DEGREE_ADVERBS.has(word.lemma) || word.concept === 'how';
export const isSentenceAdverb = word => SENTENCE_ADVERBS.has(word.lemma);

/** suurem (bigger), rohkem (more), kiiremini (faster) */
export const isComparative = word =>
  ['adjective', 'adverb'].includes(word.pos) &&
  /([aeu]m|mini)$/.test(word.lemma);

/** The -da and -ma infinitives. */
export const isInfinitive = word =>
  word.nonFinite === 'infinitive' ||
  (word.nonFinite === 'supine' && !word.case);

export const isQuestionWord = word =>
  Object.hasOwn(QUESTION_ADVERBS, word.lemma) ||
  ['kes', 'mis', 'milline', 'kumb', 'missugune'].includes(word.lemma) ||
  ['how', 'howMany', 'questionParticle'].includes(word.concept);

export const isDestinationAdposition = word =>
  DESTINATION_ADPOSITIONS.has(word?.lemma);

export const isNegativeWord = word =>
  ['never', 'nobody', 'nothing', 'nowhere'].includes(word.concept);

/** True if word exists and its lemma is one of lemmas. */
export const hasLemma = (word, ...lemmas) => lemmas.includes(word?.lemma);
