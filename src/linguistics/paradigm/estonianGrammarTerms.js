import {parseMorphCode} from '../morphCodes.js';
import {getFormCategory, isImpersonalVariant} from './formCategories.js';

/** Estonian school-grammar terms by form category, number, polarity and voice. */
export const ESTONIAN_TERMS = {
  nominative: 'nimetav',
  genitive: 'omastav',
  partitive: 'osastav',
  shortIllative: 'lühike sisseütlev',
  illative: 'sisseütlev',
  inessive: 'seesütlev',
  elative: 'seestütlev',
  allative: 'alaleütlev',
  adessive: 'alalütlev',
  ablative: 'alaltütlev',
  translative: 'saav',
  terminative: 'rajav',
  essive: 'olev',
  abessive: 'ilmaütlev',
  comitative: 'kaasaütlev',
  present: 'olevik',
  past: 'lihtminevik',
  perfect: 'täisminevik',
  pluperfect: 'enneminevik',
  conditional: 'tingiv kõneviis',
  pastConditional: 'tingiva kõneviisi minevik',
  imperative: 'käskiv kõneviis',
  quotative: 'kaudne kõneviis',
  pastQuotative: 'kaudse kõneviisi minevik',
  infinitives: 'tegevusnimed',
  maInfinitive: 'ma-tegevusnimi',
  daInfinitive: 'da-tegevusnimi',
  masForm: 'mas-vorm',
  mastForm: 'mast-vorm',
  maksForm: 'maks-vorm',
  mataForm: 'mata-vorm',
  desForm: 'des-vorm',
  participles: 'kesksõnad',
  vParticiple: 'v-kesksõna',
  tavParticiple: 'tav-kesksõna',
  nudParticiple: 'nud-kesksõna',
  tudParticiple: 'tud-kesksõna',
  negation: 'eitus',
  affirmative: 'jaatav',
  negative: 'eitav',
  impersonal: 'umbisikuline',
};

const NUMBER_TERMS = {singular: 'ainsuse', plural: 'mitmuse'};

// For a person, for a thing and, in the local cases, for a place.
const QUESTION_WORDS = {
  nominative: 'kes? mis?',
  genitive: 'kelle? mille?',
  partitive: 'keda? mida?',
  shortIllative: 'kuhu?',
  illative: 'kellesse? millesse? kuhu?',
  inessive: 'kelles? milles? kus?',
  elative: 'kellest? millest? kust?',
  allative: 'kellele? millele? kuhu?',
  adessive: 'kellel? millel? kus?',
  ablative: 'kellelt? millelt? kust?',
  translative: 'kelleks? milleks?',
  terminative: 'kelleni? milleni?',
  essive: 'kellena? millena?',
  abessive: 'kelleta? milleta?',
  comitative: 'kellega? millega?',
};

/** Short personal pronouns by number, in order of person. */
export const PRONOUNS = {
  singular: ['ma', 'sa', 'ta'],
  plural: ['me', 'te', 'nad'],
};

// These codes name no person, but one word typically precedes the form.
const CUES_BY_CODE = {
  IndPrPs_: 'ei',
  IndPrIps_: 'ei',
  PtsPtPsNeg: 'ei',
  PtsPtIpsNeg: 'ei',
  KndPrPs: 'ta',
  KndPtPs: 'ta',
  ImpPrPs: 'ta',
};

/** Returns the Estonian name of formCode ('ainsuse omastav'), or null. */
export function getEstonianFormName(formCode) {
  const term = ESTONIAN_TERMS[getFormCategory(formCode)];
  if (!term) {
    return null;
  }
  const {wordClass, number} = parseMorphCode(formCode);
  if (wordClass === 'nominal') {
    return `${NUMBER_TERMS[number]} ${term}`;
  }
  return isImpersonalVariant(formCode)
    ? `${term}, ${ESTONIAN_TERMS.impersonal}`
    : term;
}

/**
 * Returns the Estonian words that call for formCode: the question words of a
 * case ('kelle? mille?'), or a verb form's pronoun or "ei". Otherwise null.
 */
export function getFormCue(formCode) {
  const features = parseMorphCode(formCode);
  if (features.wordClass === 'nominal') {
    return QUESTION_WORDS[features.case];
  }
  if (features.person) {
    return PRONOUNS[features.number][features.person - 1];
  }
  return CUES_BY_CODE[formCode] ?? null;
}
