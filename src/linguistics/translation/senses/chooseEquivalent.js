// A sense carries no part of speech, but the ending of its Russian equivalent
// shows it, and nearly every sense has one.
const RUSSIAN_ADJECTIVE = /^\S+(ый|[гкхжчшщн]ий|[^б]ой)$/;
const POS_TESTS = {
  adjective: russian => RUSSIAN_ADJECTIVE.test(russian),
  adverb: russian => !RUSSIAN_ADJECTIVE.test(russian),
};

// "pain (noir)", "to tend to", "wait for something", "нести/отнести", "hello!"
const ANNOTATION =
  /\s*\([^)]*\)|^to (?=\w)| (something|someone|somebody)$|\/\S+|!$/g;

/** Returns the equivalents of sense in lang, without abbreviations ("ч."). */
const listValues = (sense, lang) =>
  (sense.translations[lang] ?? [])
    .map(value => value.replace(ANNOTATION, '').trim())
    .filter(
      value => value && (sense.meaningId === null || !value.endsWith('.')),
    );

/** "vale" is "a lie" as a noun and "wrong" as an adjective. */
function matchesPos({translations}, pos) {
  const russian = translations.ru?.[0];
  return !russian || !POS_TESTS[pos] || POS_TESTS[pos](russian);
}

/**
 * Returns the sense that fits word best, then the senses with the same English
 * equivalent, which may have a language that the first lacks.
 */
function selectSenses({senses, pos}, hints) {
  const countHints = ({translations}) =>
    Object.values(translations)
      .flat()
      .filter(value => hints.includes(value)).length;
  const hintedSenses = senses.filter(({translations}) =>
    translations.en?.includes(hints[0]),
  );
  if (hintedSenses.length > 0) {
    return hintedSenses.sort(
      (first, second) => countHints(second) - countHints(first),
    );
  }
  const matchingSenses = senses.filter(sense => matchesPos(sense, pos));
  const candidates = matchingSenses.length > 0 ? matchingSenses : senses;
  const english = candidates[0]?.translations.en?.[0];
  return candidates.filter(
    ({translations}) => !english || translations.en?.[0] === english,
  );
}

function chooseInLanguage(senses, hints, lang) {
  const sense = senses.find(
    candidate => listValues(candidate, lang).length > 0,
  );
  if (!sense) return null;
  const values = listValues(sense, lang);
  return {
    text: values.find(value => hints.includes(value)) ?? values[0],
    values,
    lang,
  };
}

/**
 * Returns {text, values, lang} for word ({senses, pos}), or null. values holds
 * every equivalent of the chosen sense, and hints the equivalents to prefer.
 * English for the right sense is better than lang for another sense: "month"
 * rather than "Mond" (moon).
 */
export function chooseEquivalent(word, lang, hints = []) {
  const senses = selectSenses(word, hints);
  return (
    chooseInLanguage(senses, hints, lang) ??
    chooseInLanguage(senses, hints, 'en') ??
    chooseInLanguage(word.senses, hints, lang) ??
    chooseInLanguage(word.senses, hints, 'en')
  );
}
