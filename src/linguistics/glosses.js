import {ESTONIAN, TRANSLATION_LANGUAGES} from './languages.js';

const MAX_GLOSS_WORD_COUNT = 2;

/** Returns the languages to try in order when lang has no translation. */
export function getFallbackLanguages(lang) {
  return [...new Set([lang, 'en', ESTONIAN])];
}

/**
 * Returns one short gloss per language that has a translation, such as
 * {en: 'house, building', ru: 'дом'}. senses is ordered best first.
 */
export function buildGlosses(senses) {
  const glosses = {};
  for (const lang of TRANSLATION_LANGUAGES) {
    const sense = senses.find(({translations}) => translations[lang]?.length);
    if (sense) {
      glosses[lang] = sense.translations[lang]
        .slice(0, MAX_GLOSS_WORD_COUNT)
        .join(', ');
    }
  }
  return glosses;
}

/**
 * Returns {text, lang} in lang, else English, else the Estonian definition
 * (glosses.et), or null if glosses has none of them.
 */
export function pickGloss(glosses, lang) {
  const glossLang = getFallbackLanguages(lang).find(code => glosses[code]);
  return glossLang ? {text: glosses[glossLang], lang: glossLang} : null;
}
