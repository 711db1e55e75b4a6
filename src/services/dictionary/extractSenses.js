import {ESTONIAN} from '../../linguistics/languages.js';

function toSense({meaningId, words}) {
  const translations = {};
  for (const {lang, value} of words) {
    if (lang === ESTONIAN) continue;
    translations[lang] ??= [];
    if (!translations[lang].includes(value)) translations[lang].push(value);
  }
  return {meaningId, translations};
}

const countLanguages = sense => Object.keys(sense.translations).length;

/** Returns the senses of wordId in a searchMeanings result, best first. */
export function extractSenses(meanings, wordId) {
  return meanings
    .filter(({words}) => words.some(word => word.wordId === wordId))
    .map(toSense)
    .sort(
      (a, b) =>
        countLanguages(b) - countLanguages(a) || a.meaningId - b.meaningId,
    );
}
