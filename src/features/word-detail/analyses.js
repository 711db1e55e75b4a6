import {listFormCodes} from '../../linguistics/analysis/listFormCodes.js';
import {findFunctionWords} from '../../linguistics/function-words/functionWords.js';

const MAX_ALTERNATIVE_COUNT = 6;

const WORD_KINDS = ['compound', 'derivation', 'name', 'number', 'abbreviation'];
const UNLISTED_SOURCES = ['compound', 'derivation', 'name', 'number', 'ending'];

/** Returns whether the analyzer has already found that the dictionary lacks the word. */
export const isUnlisted = ({wordId, source}) =>
  !wordId && UNLISTED_SOURCES.includes(source);

/**
 * Returns what to call a word that has no entry, or null for a built-in function
 * word, whose own gloss is sufficient.
 */
export function getUnlistedKind({source}) {
  if (source === 'functionWord') {
    return null;
  }
  return WORD_KINDS.includes(source) ? source : 'unknown';
}

/** Identifies a word, including a built-in one that has no wordId. */
export const getWordKey = ({wordId, lemma, pos, position}) =>
  String(wordId ?? [lemma, pos, position].join(':'));

export const isSameWord = (first, second) =>
  getWordKey(first) === getWordKey(second);

// A token carries the senses of its best analysis only.
function addBuiltInSenses(analysis) {
  const builtInWord = findFunctionWords(analysis.lemma).find(word =>
    isSameWord(word, analysis),
  );
  return builtInWord ? {...analysis, senses: builtInWord.senses} : analysis;
}

/**
 * Returns the analyses of a selection ({word, occurrence}), the selected word
 * first and merged with everything that the caller knows about it.
 */
export function listAnalyses({word, occurrence}) {
  const analyses = occurrence?.analyses ?? [];
  const selectedAnalysis = analyses.find(
    ({wordId, lemma}) => wordId === word.wordId && lemma === word.lemma,
  );
  return [
    {...selectedAnalysis, ...word},
    ...analyses
      .filter(analysis => analysis !== selectedAnalysis)
      .map(addBuiltInSenses),
  ];
}

/**
 * Returns the indexes of the analyses to offer beside analyses[currentIndex]:
 * each other form of the same word, and the best analysis of each other word.
 */
export function findAlternativeIndexes(analyses, currentIndex) {
  const current = analyses[currentIndex];
  const keys = analyses.map(analysis =>
    isSameWord(analysis, current)
      ? `form:${analysis.formCode ?? current.formCode}`
      : getWordKey(analysis),
  );
  return [...new Set(keys)]
    .filter(key => key !== keys[currentIndex])
    .slice(0, MAX_ALTERNATIVE_COUNT)
    .map(key => keys.indexOf(key));
}

/** Returns the form code of analysis, from the forms of word if it has none. */
export function resolveFormCode({formCode, clitic, respelling}, surface, word) {
  const spelling = respelling ?? surface;
  const form = clitic ? spelling.slice(0, -clitic.length) : spelling;
  return formCode ?? listFormCodes(form.toLowerCase(), word)[0] ?? null;
}
