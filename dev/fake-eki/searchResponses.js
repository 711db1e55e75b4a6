import {sortByKey} from '../../src/linguistics/sortByKey.js';
import {buildForeignWords, buildHeadword, getMeaningId} from './wireWords.js';

// Ekilex removes every accent but those of õ, ä, ö, ü, š, ž and й.
const FOLDED_LETTER = /(?![õäöü])[à-ÿё]/g;
const WILDCARD_SOURCES = {'*': '.*', '?': '.', _: '.'};

const meaningIndexes = new WeakMap();

function removeAccents(text) {
  return text
    .replace(FOLDED_LETTER, letter => letter.normalize('NFD')[0])
    .replace(/ß/g, 'ss');
}

function compilePattern(pattern) {
  const source = pattern
    .toLowerCase()
    .replace(/\*+/g, '*')
    .replace(
      /[*?_.+^${}()|[\]\\]/g,
      character => WILDCARD_SOURCES[character] ?? `\\${character}`,
    );
  return new RegExp(`^${source}$`);
}

function indexWord(word) {
  const lowerCaseValue = word.wordValue.toLowerCase();
  return {word, keys: [lowerCaseValue, removeAccents(lowerCaseValue)]};
}

function getMeaningIndex(dictionary) {
  if (!meaningIndexes.has(dictionary)) {
    const meanings = dictionary.entries.flatMap(entry =>
      entry.senses.map((sense, senseIndex) => ({
        meaningId: getMeaningId(entry, senseIndex),
        rows: [buildHeadword(entry), ...buildForeignWords(sense)].map(
          indexWord,
        ),
      })),
    );
    meaningIndexes.set(dictionary, meanings);
  }
  return meaningIndexes.get(dictionary);
}

function findMeanings(dictionary, pattern) {
  const regExp = compilePattern(pattern);
  const isMatch = row => row.keys.some(key => regExp.test(key));
  return getMeaningIndex(dictionary)
    .filter(({rows}) => rows.some(isMatch))
    .map(({meaningId, rows}) => ({
      meaningId,
      words: rows.map(row => row.word),
      matchingWords: rows.filter(isMatch).map(row => row.word),
    }));
}

export function buildMeaningSearch(dictionary, pattern) {
  const meanings = sortByKey(
    findMeanings(dictionary, pattern),
    meaning => meaning.matchingWords[0].wordValue,
  );
  return {
    meaningCount: meanings.length,
    resultCount: meanings.length,
    resultExist: meanings.length > 0,
    results: meanings.map(({meaningId, words, matchingWords}) => ({
      meaningId,
      meaningWords: words.map(word => ({
        wordTypeCodes: null,
        ...word,
        matchingWord: matchingWords.includes(word),
        mostPreferred: false,
        leastPreferred: false,
        datasetCodes: ['eki'],
        public: true,
      })),
    })),
  };
}

export function buildWordSearch(dictionary, pattern) {
  const wordsById = new Map(
    findMeanings(dictionary, pattern)
      .flatMap(meaning => meaning.matchingWords)
      .map(word => [word.wordId, word]),
  );
  const words = sortByKey(
    [...wordsById.values()],
    word => `${word.lang} ${word.wordValue} ${word.homonymNr}`,
  );
  return {
    totalCount: words.length,
    words: words.map(word => ({
      ...word,
      datasetCodes: ['eki'],
      wordPublic: true,
      public: false,
    })),
  };
}

export function buildFormSearch(dictionary, form) {
  return sortByKey(
    dictionary.findByForm(form),
    entry => `${entry.lemma} ${entry.homonymNr}`,
  ).map(({wordId, lemma, homonymNr}) => ({
    wordId,
    wordValue: lemma,
    lang: 'est',
    homonymNr,
  }));
}
