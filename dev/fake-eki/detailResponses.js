import {MISSING_FORM_VALUE} from '../sample-dictionary/deriveParadigms.js';
import {
  getAudioFileName,
  getPictureFileName,
} from '../sample-dictionary/mediaFileNames.js';
import {IMAGE_URL} from './fakeConfig.js';
import {
  buildForeignWords,
  buildHeadword,
  getMeaningId,
  POS_CODES,
} from './wireWords.js';

const PUBLISHED_FLAGS = {public: true, wwUnif: true, wwLite: true};

const buildText = (value, lang) => ({value, valuePrese: value, lang});

function buildForm({code, value, displayForm}) {
  return {
    value,
    valuePrese: displayForm.replace(/\[(.+)/, '<eki-form>$1</eki-form>'),
    displayForm,
    morphCode: code,
  };
}

function buildSynonymLangGroups(sense) {
  const words = buildForeignWords(sense);
  return [...new Set(words.map(word => word.lang))].map(lang => ({
    lang,
    synonyms: words
      .filter(word => word.lang === lang)
      .map(word => ({
        type: 'MEANING_WORD',
        words: [{...word, lexemePublic: true}],
        wordLang: lang,
        weight: 1,
      })),
  }));
}

function buildMeaning(sense, meaningId) {
  const pictureFileName = getPictureFileName(sense);
  return {
    meaningId,
    definitions: sense.definition
      ? [{...buildText(sense.definition, 'est'), ...PUBLISHED_FLAGS}]
      : [],
    images: pictureFileName
      ? [{url: `${IMAGE_URL}/${pictureFileName}`, public: false, wwLite: true}]
      : [],
  };
}

function buildLexeme(entry, sense, senseIndex) {
  const meaningId = getMeaningId(entry, senseIndex);
  const pos = entry.posList.map(name => ({
    name: 'POS',
    code: POS_CODES[name].ekilex,
  }));
  return {
    wordId: entry.wordId,
    meaningId,
    datasetCode: 'eki',
    level1: senseIndex + 1,
    level2: 1,
    lexemeProficiencyLevelCode: senseIndex === 0 ? entry.cefr : null,
    pos: pos.length > 0 ? pos : null,
    meaning: buildMeaning(sense, meaningId),
    governments: sense.governments.map(value => ({value, public: false})),
    registers: sense.registers.map(code => ({name: 'REGISTER', code})),
    usages: sense.examples.map(({et, ru}) => ({
      ...buildText(et, 'est'),
      translations: ru ? [{...buildText(ru, 'rus'), public: false}] : null,
      ...PUBLISHED_FLAGS,
    })),
    synonymLangGroups: buildSynonymLangGroups(sense),
    ...PUBLISHED_FLAGS,
  };
}

/** Returns undefined for an unknown wordId, which Ekilex answers with an empty body. */
export function buildWordDetails(dictionary, wordId) {
  const entry = dictionary.findById(Number(wordId));
  if (!entry) {
    return undefined;
  }
  return {
    word: {
      ...buildHeadword(entry),
      paradigms: dictionary.getParadigms(entry).map(({wordClass, forms}) => ({
        wordClass,
        forms: forms.map(buildForm),
      })),
      wordPublic: true,
      public: false,
    },
    lexemes: entry.senses.map((sense, senseIndex) =>
      buildLexeme(entry, sense, senseIndex),
    ),
    wordRelationDetails: {
      primaryWordRelationGroups: [],
      secondaryWordRelationGroups: [],
    },
  };
}

export function buildParadigmDetails(dictionary, wordId) {
  const entry = dictionary.findById(Number(wordId));
  if (!entry) {
    return [];
  }
  return dictionary.getParadigms(entry).map(({wordClass, forms}, index) => ({
    wordId: entry.wordId,
    wordClass,
    secondary: index > 0,
    paradigmForms: forms.map(form => ({
      ...buildForm(form),
      audioFile: form.value === entry.lemma ? getAudioFileName(entry) : null,
      morphExists: form.value !== MISSING_FORM_VALUE,
      questionable: false,
    })),
  }));
}
