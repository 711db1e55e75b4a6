/** The app's language code for each Ekilex code. Other languages are dropped. */
export const LANGUAGES_BY_CODE = {
  est: 'et',
  eng: 'en',
  rus: 'ru',
  ukr: 'uk',
  fra: 'fr',
  deu: 'de',
};

export const PARTS_OF_SPEECH_BY_CODE = {
  s: 'noun',
  v: 'verb',
  adj: 'adjective',
  adjg: 'adjective',
  adjid: 'adjective',
  adv: 'adverb',
  pron: 'pronoun',
  num: 'numeral',
  ord: 'ordinal',
  prop: 'properNoun',
  konj: 'conjunction',
  adp: 'adposition',
  prep: 'adposition',
  postp: 'adposition',
  interj: 'interjection',
};

export const WORD_CLASSES_BY_CODE = {
  noomen: 'nominal',
  verb: 'verb',
  muutumatu: 'indeclinable',
};

/** EKI's combined dictionary. The other datasets are specialist term bases. */
export const DATASET_CODE = 'eki';
