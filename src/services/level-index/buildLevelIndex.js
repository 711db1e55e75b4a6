import {CEFR_LEVELS} from '../../linguistics/levels.js';

/**
 * Indexes listsByLevel, {A1: [{wordId, lemma, pos}], …}. A word that is listed
 * more than once gets its lowest level and all of its parts of speech.
 */
export function buildLevelIndex(listsByLevel) {
  const wordsById = new Map();
  const wordsByLemma = new Map();
  const wordsByLevel = new Map(CEFR_LEVELS.map(cefr => [cefr, []]));

  function addWord({wordId, lemma, pos}, cefr) {
    const word = {wordId, lemma, pos, posList: [], cefr};
    wordsById.set(wordId, word);
    wordsByLevel.get(cefr).push(word);
    if (wordsByLemma.has(lemma)) wordsByLemma.get(lemma).push(word);
    else wordsByLemma.set(lemma, [word]);
    return word;
  }

  for (const cefr of CEFR_LEVELS) {
    for (const row of listsByLevel[cefr] ?? []) {
      const {posList} = wordsById.get(row.wordId) ?? addWord(row, cefr);
      if (row.pos && !posList.includes(row.pos)) posList.push(row.pos);
    }
  }

  return {
    words: [...wordsById.values()],
    getWord: wordId => wordsById.get(wordId) ?? null,
    findByLemma: lemma => wordsByLemma.get(lemma) ?? [],
    getLevelWords: cefr => wordsByLevel.get(cefr) ?? [],
  };
}
