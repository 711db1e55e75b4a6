import {buildGlosses} from '../../src/linguistics/glosses.js';
import {getSampleDictionary} from './createSampleDictionary.js';
import {removeStressMarks} from './stressMarks.js';

function toPlainSense({translations}) {
  const plainTranslations = Object.entries(translations)
    .filter(([, values]) => values.length > 0)
    .map(([lang, values]) => [lang, values.map(removeStressMarks)]);
  return {translations: Object.fromEntries(plainTranslations)};
}

/** Returns {wordId, lemma, cefr, glosses} of a sample entry; throws if there is none. */
export function getSampleWord(lemma, homonymNr = 1) {
  const {wordId, cefr, senses} = getSampleDictionary().getEntry({
    lemma,
    homonymNr,
  });
  return {wordId, lemma, cefr, glosses: buildGlosses(senses.map(toPlainSense))};
}
