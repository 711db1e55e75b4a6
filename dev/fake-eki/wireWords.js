import {createWordId} from '../sample-dictionary/createWordId.js';
import {
  removeStressMarks,
  toStressMarkup,
} from '../sample-dictionary/stressMarks.js';

const LANGUAGE_CODES = {en: 'eng', ru: 'rus', uk: 'ukr', fr: 'fra', de: 'deu'};
const WORD_FLAGS = {prefixoid: false, suffixoid: false, foreign: false};
const MAX_SENSE_COUNT = 100;

export const POS_CODES = {
  noun: {ekilex: 's', etlex: 'S'},
  properNoun: {ekilex: 'prop', etlex: 'S'},
  verb: {ekilex: 'v', etlex: 'V'},
  adjective: {ekilex: 'adj', etlex: 'A'},
  genitiveAttribute: {ekilex: 'adjg', etlex: 'G'},
  adverb: {ekilex: 'adv', etlex: 'D'},
  pronoun: {ekilex: 'pron', etlex: 'P'},
  numeral: {ekilex: 'num', etlex: 'N'},
  ordinal: {ekilex: 'ord', etlex: 'O'},
  conjunction: {ekilex: 'konj', etlex: 'J'},
  postposition: {ekilex: 'postp', etlex: 'K'},
  preposition: {ekilex: 'prep', etlex: 'K'},
  interjection: {ekilex: 'interj', etlex: 'I'},
};

export function getMeaningId(entry, senseIndex) {
  return entry.wordId * MAX_SENSE_COUNT + senseIndex;
}

/** Returns the fields that every Ekilex endpoint sends for an Estonian word. */
export function buildHeadword({wordId, lemma, homonymNr, typeCodes}) {
  return {
    wordId,
    wordValue: lemma,
    wordValuePrese: lemma,
    homonymNr,
    lang: 'est',
    ...(typeCodes.length > 0 ? {wordTypeCodes: typeCodes} : {}),
    ...WORD_FLAGS,
  };
}

/** Returns the translations of a sense as Ekilex words. */
export function buildForeignWords({translations}) {
  return Object.entries(translations).flatMap(([lang, values]) =>
    values.map(value => {
      const wordValue = removeStressMarks(value);
      return {
        wordId: createWordId({lemma: wordValue, lang}),
        wordValue,
        wordValuePrese: toStressMarkup(value),
        homonymNr: 1,
        lang: LANGUAGE_CODES[lang],
        ...WORD_FLAGS,
      };
    }),
  );
}
