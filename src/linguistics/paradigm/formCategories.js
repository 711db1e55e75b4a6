import {parseMorphCode} from '../morphCodes.js';

const FINITE_CATEGORIES = {
  indicative: {present: 'present', past: 'past'},
  conditional: {present: 'conditional', past: 'pastConditional'},
  quotative: {present: 'quotative', past: 'pastQuotative'},
  imperative: {present: 'imperative', past: 'imperative'},
};
const PARTICIPLE_CATEGORIES = {
  present: {personal: 'vParticiple', impersonal: 'tavParticiple'},
  past: {personal: 'nudParticiple', impersonal: 'tudParticiple'},
};
const SUPINE_CATEGORIES = {
  inessive: 'masForm',
  elative: 'mastForm',
  translative: 'maksForm',
  abessive: 'mataForm',
};

function getVerbCategory(features) {
  const {mood, tense, voice, nonFinite, isNegative} = features;
  if (mood) {
    return FINITE_CATEGORIES[mood][tense];
  }
  switch (nonFinite) {
    case 'participle':
      // After "ei", a past participle is the negative simple past: ei läinud.
      return isNegative ? 'past' : PARTICIPLE_CATEGORIES[tense][voice];
    case 'supine':
      return SUPINE_CATEGORIES[features.case] ?? 'maInfinitive';
    case 'infinitive':
      return 'daInfinitive';
    case 'gerund':
      return 'desForm';
    default:
      return 'negation';
  }
}

/**
 * Returns the heading under which a textbook teaches formCode: a case
 * ('genitive'), a tense or mood ('past', 'conditional') or a non-finite form
 * ('daInfinitive'). Returns null for an indeclinable or unknown code.
 */
export function getFormCategory(formCode) {
  const features = parseMorphCode(formCode);
  return features.wordClass === 'verb'
    ? getVerbCategory(features)
    : features.case;
}

/** Returns whether formCode is impersonal although its category also has personal forms. */
export function isImpersonalVariant(formCode) {
  const {voice, nonFinite, isNegative} = parseMorphCode(formCode);
  return voice === 'impersonal' && (nonFinite !== 'participle' || isNegative);
}
