import {getFallbackLanguages} from '../../linguistics/glosses.js';
import {markWordForms} from '../../linguistics/paradigm/markWordForms.js';

const RUSSIAN = 'ru';

function isReadable({definition, examples, translations, nearSynonyms}, lang) {
  const hasEquivalent = getFallbackLanguages(lang).some(
    code => translations[code]?.length || nearSynonyms[code]?.length,
  );
  return hasEquivalent || Boolean(definition) || examples.length > 0;
}

// Some examples show only a compound ("Arvutipood." for "pood"); they go last.
function sortByOccurrence(examples, word) {
  const matches = examples.filter(text =>
    markWordForms(text, word).some(segment => segment.isMatch),
  );
  return [...new Set([...matches, ...examples])];
}

/**
 * Returns the {senses, russianExamples} of word to show to a reader of lang.
 * An example that is shown with its Russian translation is not repeated in its sense.
 */
export function selectContent(word, lang) {
  const russianExamples =
    lang === RUSSIAN
      ? word.examples.filter(example => example.lang === RUSSIAN)
      : [];
  const translatedTexts = new Set(russianExamples.map(example => example.et));
  const selectExamples = examples =>
    sortByOccurrence(
      examples.filter(text => !translatedTexts.has(text)),
      word,
    );
  const senses = word.senses
    .map(sense => ({...sense, examples: selectExamples(sense.examples)}))
    .filter(sense => isReadable(sense, lang));
  return {senses, russianExamples};
}
