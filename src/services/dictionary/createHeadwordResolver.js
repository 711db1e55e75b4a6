import {ESTONIAN} from '../../linguistics/languages.js';
import {getLevelRank} from '../../linguistics/levels.js';
import {sortByKeys} from '../../linguistics/search/sortByKeys.js';
import {toHeadwordPattern} from '../../linguistics/searchPattern.js';

/** Returns the functions that find the current Ekilex id of a lemma. */
export function createHeadwordResolver({searches, levelIndex}) {
  async function findHomonyms(lemma, options) {
    const words = await searches
      .searchWords(toHeadwordPattern(lemma), options)
      .then(rows => rows.filter(row => row.lang === ESTONIAN))
      .catch(error => {
        if (error.kind !== 'offline') throw error;
        return searches.searchForm(lemma, {cacheOnly: true});
      });
    return words.filter(word => word.lemma === lemma);
  }

  /** Prefers a level word with pos, then the lowest level, then the first homonym. */
  function selectHomonym(words, pos) {
    const [word] = sortByKeys(words, ({wordId, homonymNr}) => {
      const levelWord = levelIndex.peekWord(wordId);
      return [
        !levelWord?.posList.includes(pos),
        getLevelRank(levelWord?.cefr),
        homonymNr,
      ];
    });
    return word ? {wordId: word.wordId, lemma: word.lemma} : null;
  }

  /** Resolves to the likeliest {wordId, lemma} for a lemma without an id, or null. */
  async function findHeadword({lemma, pos}, options) {
    return selectHomonym(await findHomonyms(lemma, options), pos);
  }

  /**
   * The level lists link a few common words (ei, mina, rida) to ids that Ekilex
   * has deleted. Resolves to the id that such a word has now, else to null.
   */
  async function findReplacementId(wordId, options) {
    const levelWord = levelIndex.peekWord(wordId);
    if (!levelWord) return null;
    const words = await findHomonyms(levelWord.lemma, options);
    if (words.some(word => word.wordId === wordId)) return null;
    // A homonym that has its own row in the lists is a different word.
    const unlistedWords = words.filter(
      word => !levelIndex.peekWord(word.wordId),
    );
    return selectHomonym(unlistedWords)?.wordId ?? null;
  }

  return {findHeadword, findReplacementId};
}
