import {getFallbackLanguages} from '../../linguistics/glosses.js';

const RUSSIAN = 'ru';

function isReadable({definition, examples, translations, nearSynonyms}, lang) {
  const hasEquivalent = getFallbackLanguages(lang).some(
    code => translations[code]?.length || nearSynonyms[code]?.length,
  );
  return hasEquivalent || Boolean(definition) || examples.length > 0;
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
  const senses = word.senses
    .map(sense => ({
      ...sense,
      examples: sense.examples.filter(text => !translatedTexts.has(text)),
    }))
    .filter(sense => isReadable(sense, lang));
  return {senses, russianExamples};
}
