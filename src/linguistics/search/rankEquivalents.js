import {countSenseLanguages, groupTranslations} from '../glosses.js';
import {ESTONIAN} from '../languages.js';
import {getLevelRank} from '../levels.js';
import {sortByKeys} from './sortByKeys.js';

// Being a meaning's first translation counts as much as three languages.
const FIRST_TRANSLATION_SCORE = 3;

// A search response has no sense numbers, but EKI translates a word's main
// senses into the most languages.
function describeMeaning({words}, lang) {
  const translations = groupTranslations(
    sortByKeys(words, word => [!word.isMatch]),
  );
  const isFirstTranslation = words.find(word => word.lang === lang).isMatch;
  return {
    headwords: words
      .filter(word => word.lang === ESTONIAN)
      .map(({wordId, value, homonymNr}) => ({wordId, lemma: value, homonymNr})),
    translations,
    score:
      countSenseLanguages({translations}) +
      (isFirstTranslation ? FIRST_TRANSLATION_SCORE : 0),
  };
}

/**
 * Returns the Estonian words of the meanings that have a matching word in lang,
 * best first, as [{wordId, lemma, homonymNr, translations}]. translations are
 * those of the word's best matching meaning by language, the matching word first.
 * getLevelWord(word) returns {cefr, pos} if the word has a level. Words with
 * the part of speech pos, if given, are preferred.
 */
export function rankEquivalents(meanings, {lang, pos, getLevelWord}) {
  const matchingMeanings = sortByKeys(
    meanings
      .filter(({words}) =>
        words.some(word => word.isMatch && word.lang === lang),
      )
      .map(meaning => describeMeaning(meaning, lang)),
    meaning => [-meaning.score],
  );

  const candidates = new Map();
  for (const meaning of matchingMeanings) {
    for (const word of meaning.headwords) {
      if (!candidates.has(word.wordId)) {
        candidates.set(word.wordId, {word, meaning, meaningCount: 0});
      }
      candidates.get(word.wordId).meaningCount += 1;
    }
  }

  function getRankKeys({word, meaning, meaningCount}) {
    const levelWord = getLevelWord(word);
    const levelRank = getLevelRank(levelWord?.cefr);
    return [
      !levelWord,
      Boolean(pos) && levelWord?.pos !== pos,
      // A1 words have many marginal senses, so they tie with A2 words here:
      // "turn" is "pöörama" (A2) before "minema" (A1).
      Math.max(levelRank, getLevelRank('A2')) - meaning.score,
      -meaningCount,
      levelRank,
      // A compound is the narrower word: "nimi" (name) before "eesnimi".
      word.lemma.length,
    ];
  }

  return sortByKeys([...candidates.values()], getRankKeys).map(
    ({word, meaning}) => ({...word, translations: meaning.translations}),
  );
}
