import {ESTONIAN, TRANSLATION_LANGUAGES} from '../../linguistics/languages.js';
import {CEFR_LEVELS} from '../../linguistics/levels.js';
import {requireList, toList} from '../http/responseLists.js';
import {toPlainText} from './ekilexText.js';
import {
  DATASET_CODE,
  LANGUAGES_BY_CODE,
  PARTS_OF_SPEECH_BY_CODE,
} from './ekilexValues.js';
import {mergeParadigms} from './parseParadigms.js';
import {parseHeadword} from './parseSearchResults.js';
import {parseSynonyms} from './parseSynonyms.js';

// wwUnif marks what Sõnaveeb publishes, wwLite what its learner edition does.
const isPublished = row => row.wwUnif || row.wwLite;

const isDictionaryLexeme = lexeme =>
  isPublished(lexeme) && (lexeme.datasetCode ?? DATASET_CODE) === DATASET_CODE;

/** Returns the published Estonian rows, those written for learners first. */
function getEstonianRows(rows) {
  const publishedRows = toList(rows).filter(
    row =>
      isPublished(row) && row.value && LANGUAGES_BY_CODE[row.lang] === ESTONIAN,
  );
  return [
    ...publishedRows.filter(row => row.wwLite),
    ...publishedRows.filter(row => !row.wwLite),
  ];
}

const getUniqueTexts = rows => [
  ...new Set(rows.filter(row => row.value).map(row => toPlainText(row.value))),
];

function parseSense(lexeme) {
  const pos = toList(lexeme.pos)
    .map(({code}) => PARTS_OF_SPEECH_BY_CODE[code])
    .find(Boolean);
  const level = lexeme.lexemeProficiencyLevelCode;
  const definitions = getEstonianRows(lexeme.meaning?.definitions);
  return {
    meaningId: lexeme.meaningId,
    pos: pos ?? null,
    cefr: CEFR_LEVELS.includes(level) ? level : null,
    ...parseSynonyms(lexeme),
    definition: getUniqueTexts(definitions)[0] ?? null,
    governments: getUniqueTexts(toList(lexeme.governments)),
    registers: toList(lexeme.registers).map(({code}) => code),
    examples: getUniqueTexts(getEstonianRows(lexeme.usages)),
  };
}

const hasContent = sense =>
  sense.definition !== null ||
  sense.examples.length > 0 ||
  Object.keys({...sense.translations, ...sense.nearSynonyms}).length > 0;

function parseTranslatedExamples(lexemes) {
  const examplesByKey = new Map();
  for (const usage of lexemes.flatMap(({usages}) => getEstonianRows(usages))) {
    for (const translation of toList(usage.translations)) {
      const lang = LANGUAGES_BY_CODE[translation.lang];
      if (!translation.value || !TRANSLATION_LANGUAGES.includes(lang)) continue;

      const et = toPlainText(usage.value);
      const key = `${lang}:${et}`;
      if (examplesByKey.has(key)) continue;
      examplesByKey.set(key, {et, tr: toPlainText(translation.value), lang});
    }
  }
  return [...examplesByKey.values()];
}

function findImageUrl(lexemes) {
  const image = lexemes
    .flatMap(lexeme => toList(lexeme.meaning?.images))
    .find(({url}) => /^https?:\/\//.test(url));
  return image?.url ?? null;
}

function findPartOfSpeech(senses, wordClass) {
  const pos = senses.find(sense => sense.pos)?.pos;
  return pos ?? (wordClass === 'verb' ? 'verb' : null);
}

/**
 * Parses a word/details body, keeping about 1% of it. Returns null for a word
 * that is unpublished or unknown; the latter has status 200 and an empty body.
 */
export function parseWordDetails(body) {
  if (body === '' || body.word.wordPublic === false) return null;

  const lexemes = requireList(body.lexemes, 'lexemes').filter(
    isDictionaryLexeme,
  );
  const senses = lexemes.map(parseSense);
  const {wordClass, forms} = mergeParadigms(toList(body.word.paradigms));
  const lowestLevel = CEFR_LEVELS.find(level =>
    senses.some(sense => sense.cefr === level),
  );
  return {
    ...parseHeadword(body.word),
    pos: findPartOfSpeech(senses, wordClass),
    cefr: lowestLevel ?? null,
    wordClass,
    forms,
    imageUrl: findImageUrl(lexemes),
    examples: parseTranslatedExamples(lexemes),
    senses: senses.filter(hasContent),
  };
}
