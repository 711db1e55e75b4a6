import {distance} from 'fastest-levenshtein';
import {getFallbackLanguages} from '../../linguistics/glosses.js';
import {TRANSLATION_LANGUAGES} from '../../linguistics/languages.js';
import {CEFR_LEVELS, getLevelRank} from '../../linguistics/levels.js';
import {shuffleItems} from './shuffleItems.js';

export const ITEMS_PER_LEVEL = 4;
const OPTION_COUNT = 4;

// In this module a word is a level word with its senses, best sense first.

function getTranslations(word, lang) {
  return word.senses.flatMap(({translations}) => translations[lang] ?? []);
}

const getOptionText = (word, lang) => getTranslations(word, lang)[0];

// Every language is compared, since synonyms often overlap in only one of them.
function hasSharedTranslation(word, otherWord) {
  return TRANSLATION_LANGUAGES.some(lang => {
    const texts = getTranslations(word, lang).map(text => text.toLowerCase());
    return getTranslations(otherWord, lang).some(text =>
      texts.includes(text.toLowerCase()),
    );
  });
}

/** Returns whether word can be guessed without any Estonian, as "projekt" can. */
function isLoanword(word) {
  const lemma = word.lemma.toLowerCase();
  const english = getOptionText(word, 'en')?.toLowerCase() ?? '';
  return distance(lemma, english) <= Math.max(lemma.length, english.length) / 2;
}

/** Returns words with the best questions first: no loanword, then translated into lang. */
function rankQuestionWords(words, lang) {
  const lacksTranslation = word => !getOptionText(word, lang);
  return [...words].sort(
    (a, b) =>
      isLoanword(a) - isLoanword(b) ||
      lacksTranslation(a) - lacksTranslation(b),
  );
}

/**
 * Returns the words of answerWord's part of speech, least used first and then
 * nearest in level, so that neither repetition nor difficulty gives one away.
 */
function rankDistractors(answerWord, words, usedWords) {
  const countUses = word => usedWords.filter(used => used === word).length;
  const getLevelGap = word =>
    Math.abs(getLevelRank(word.cefr) - getLevelRank(answerWord.cefr));
  return words
    .filter(word => word !== answerWord && word.pos === answerWord.pos)
    .sort(
      (a, b) => countUses(a) - countUses(b) || getLevelGap(a) - getLevelGap(b),
    );
}

function pickOptionWords(answerWord, distractors, lang) {
  const optionWords = [answerWord];
  for (const word of distractors) {
    const isUsable =
      getOptionText(word, lang) &&
      !optionWords.some(optionWord => hasSharedTranslation(word, optionWord));
    if (isUsable) {
      optionWords.push(word);
    }
    if (optionWords.length === OPTION_COUNT) {
      return optionWords;
    }
  }
  return null;
}

/** Returns {optionWords, optionLang} in the first language that has four options, or null. */
function findOptions(answerWord, distractors, lang) {
  for (const optionLang of getFallbackLanguages(lang)) {
    const optionWords =
      getOptionText(answerWord, optionLang) &&
      pickOptionWords(answerWord, distractors, optionLang);
    if (optionWords) {
      return {optionWords, optionLang};
    }
  }
  return null;
}

function buildItem(word, {optionWords, optionLang}, random) {
  const options = optionWords.map(optionWord =>
    getOptionText(optionWord, optionLang),
  );
  return {
    wordId: word.wordId,
    lemma: word.lemma,
    level: word.cefr,
    lang: optionLang,
    answer: getOptionText(word, optionLang),
    options: shuffleItems(options, random),
  };
}

/**
 * Returns one list of items per level, A1 first. A list has fewer than
 * ITEMS_PER_LEVEL items when words does not hold enough translated ones.
 */
export function buildItemLists(words, lang, random) {
  const usedWords = [];
  return CEFR_LEVELS.map(level => {
    const items = [];
    const levelWords = words.filter(({cefr}) => cefr === level);
    for (const word of rankQuestionWords(levelWords, lang)) {
      const options = findOptions(
        word,
        rankDistractors(word, words, usedWords),
        lang,
      );
      if (options) {
        usedWords.push(...options.optionWords);
        items.push(buildItem(word, options, random));
      }
      if (items.length === ITEMS_PER_LEVEL) {
        break;
      }
    }
    return shuffleItems(items, random);
  });
}
