import {ESTONIAN, TRANSLATION_LANGUAGES} from './languages.js';

const MAX_GLOSS_WORD_COUNT = 2;
const GLOSS_SEPARATOR = /[,;] /;
// EKI translates only the main senses of a word into this many languages.
const MAIN_SENSE_LANGUAGE_COUNT = 4;

/** Returns the languages to try in order when lang has no translation. */
export function getFallbackLanguages(lang) {
  return [...new Set([lang, 'en', ESTONIAN])];
}

/** Returns the distinct values of the foreign words, [{lang, value}], by language. */
export function groupTranslations(words) {
  const translations = {};
  for (const {lang, value} of words) {
    if (lang === ESTONIAN) continue;
    translations[lang] ??= [];
    if (!translations[lang].includes(value)) translations[lang].push(value);
  }
  return translations;
}

export function countSenseLanguages({translations}) {
  return Object.values(translations).filter(values => values.length).length;
}

function buildGloss(senses, lang) {
  const [bestSense, ...otherSenses] = senses.filter(
    ({translations}) => translations[lang]?.length,
  );
  if (!bestSense) return null;

  const values = bestSense.translations[lang];
  const otherMainValue = otherSenses
    .filter(sense => countSenseLanguages(sense) >= MAIN_SENSE_LANGUAGE_COUNT)
    .map(sense => sense.translations[lang][0])
    .find(value => !values.includes(value));
  return otherMainValue
    ? `${values[0]}; ${otherMainValue}`
    : values.slice(0, MAX_GLOSS_WORD_COUNT).join(', ');
}

/**
 * Returns one short gloss per language that has a translation. senses is
 * ordered best first. A gloss names two main senses if they translate
 * differently ("month; moon"), else the best sense ("house, building").
 */
export function buildGlosses(senses) {
  return Object.fromEntries(
    TRANSLATION_LANGUAGES.map(lang => [lang, buildGloss(senses, lang)]).filter(
      ([, gloss]) => gloss,
    ),
  );
}

/**
 * Returns {text, lang} in lang, else English, else the Estonian definition
 * (glosses.et), or null if glosses has none of them.
 */
export function pickGloss(glosses, lang) {
  const glossLang = getFallbackLanguages(lang).find(code => glosses[code]);
  return glossLang ? {text: glosses[glossLang], lang: glossLang} : null;
}

/** Returns whether glossText lists translation whole: "household" does not list "house". */
export function listsTranslation(glossText, translation) {
  const values = glossText.split(GLOSS_SEPARATOR);
  // A translation can itself contain a comma.
  return translation
    .split(GLOSS_SEPARATOR)
    .every(part => values.includes(part));
}
