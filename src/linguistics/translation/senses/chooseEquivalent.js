import {getFallbackLanguages} from '../../glosses.js';

// A sense carries no part of speech, but the ending of its Russian equivalent
// shows it, and nearly every sense has one.
const RUSSIAN_ADJECTIVE = /^\S+(ый|[гкхжчшщн]ий|[^б]ой)$/;
const POS_TESTS = {
  adjective: russian => RUSSIAN_ADJECTIVE.test(russian),
  adverb: russian => !RUSSIAN_ADJECTIVE.test(russian),
};

// "pain (noir)", "to tend to", "wait for something"
const ANNOTATION = /\s*\([^)]*\)|^to (?=\w)| (something|someone|somebody)$/g;
const ABBREVIATION = /\.$/;

function listValues(sense, lang) {
  const values = (sense.translations[lang] ?? [])
    .map(value => value.replace(ANNOTATION, '').trim())
    .filter(Boolean);
  const fullValues = values.filter(value => !ABBREVIATION.test(value));
  return fullValues.length > 0 ? fullValues : values;
}

/** "vale" is "a lie" as a noun and "wrong" as an adjective. */
function matchesPos({translations}, pos) {
  const russian = translations.ru?.[0];
  return !russian || !POS_TESTS[pos] || POS_TESTS[pos](russian);
}

function chooseInLanguage({senses, pos, senseHint}, lang) {
  const hasHint = sense => sense.translations.en?.includes(senseHint);
  const translatedSenses = senses.filter(
    sense => sense.translations[lang]?.length,
  );
  const sense =
    translatedSenses.find(hasHint) ??
    translatedSenses.find(candidate => matchesPos(candidate, pos)) ??
    translatedSenses[0];
  const values = sense ? listValues(sense, lang) : [];
  if (values.length === 0) return null;
  return {
    text: values.includes(senseHint) ? senseHint : values[0],
    values,
    lang,
  };
}

/**
 * Returns {text, values, lang} for the best sense of word in lang, else in
 * English, or null. values holds every equivalent of that sense.
 */
export function chooseEquivalent(word, lang) {
  for (const fallbackLang of getFallbackLanguages(lang)) {
    const equivalent = chooseInLanguage(word, fallbackLang);
    if (equivalent) return equivalent;
  }
  return null;
}
