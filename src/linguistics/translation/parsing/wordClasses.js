import {isQuantityWord} from '../../analysis/nounClasses.js';
import {PERSONAL_PRONOUNS} from '../../analysis/persons.js';
import {
  createLemmaTest,
  isCoordinator,
  isName,
  isNumeral,
} from '../../analysis/readings.js';
import {QUESTION_ADVERBS} from '../../function-words/adverbs.js';
import {createWordSet} from '../../tables.js';

/** True if word exists and its lemma is one of lemmas. */
export const hasLemma = (word, ...lemmas) => lemmas.includes(word?.lemma);

// Relatives, common roles and pets that PERSON_ENDING does not match.
const PERSON_NOUNS = createWordSet(`
  ema isa vanaema vanaisa õde vend tädi onu beebi poiss tüdruk naaber kolleeg
  klient patsient president kuningas kokk ülemus külaline turist proua härra
  abikaasa pere perekond politsei koer kass hobune lind loom`);

// Agent suffixes (õpeta-ja, eest-lane, amet-nik) and heads of compounds.
const PERSON_ENDING =
  /(..[aeiu]ja|müüja|laulja|ostja|sõitja|andja|üürija|lane|nik|mees|naine|laps|poeg|tütar|inimene|isik|sõber|arst|juht|vanem|liige)$/;

// Adverbs that modify the adjective or adverb after them: very, so, too...
const DEGREE_ADVERBS = createWordSet(`
  väga nii liiga üsna päris kõige eriti täiesti täitsa natuke veidi palju sama
  piisavalt üpris`);

// Adverbs of frequency and attitude, which stand next to the verb: always...
export const isSentenceAdverb = createLemmaTest(`
  alati tihti sageli tavaliselt harva mõnikord kunagi juba ikka veel alles just
  ka samuti ainult vaid isegi peaaegu tõesti tegelikult kindlasti vist ilmselt
  lihtsalt küll`);

// "laua alla" is "to under the table", and "laua all" is "under the table".
export const isDestinationAdposition = createLemmaTest(
  'alla ette juurde kohale kätte kõrvale peale sisse taha vahele äärde',
);

export const isPersonalPronoun = word =>
  word.pos === 'pronoun' && PERSONAL_PRONOUNS.includes(word.lemma);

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
    // who, someone, oneself, everyone, each one
    hasLemma(word, 'kes', 'keegi', 'ise', 'kõik', 'igaüks') ||
    isPersonName(word)
  );
}

/** today, tomorrow, yesterday, now (twice) */
export const isTimeAdverb = createLemmaTest('täna homme eile praegu nüüd');

export const isQuantifier = word =>
  isNumeral(word) || isQuantityWord(word) || word.concept === 'more';
export const isDegreeAdverb = word =>
  (DEGREE_ADVERBS.has(word.lemma) && word.concept !== 'both') ||
  word.concept === 'how';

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

export const isNegativeWord = word =>
  ['never', 'nobody', 'nothing', 'nowhere'].includes(word.concept);

export const isPunctuation = word => word.kind === 'punctuation';
export const isSentenceEnd = word =>
  isPunctuation(word) && /^[.!?…]/.test(word.surface);
export const isYear = word => /^\d{4}$/.test(word?.surface);

/** "ja" (and), "või" (or), and the "kui" of "nii ... kui" (both ... and). */
export const joinsConjuncts = word =>
  isCoordinator(word) || word.concept === 'asWellAs';
