// A sense carries no part of speech, but the ending of its Russian equivalent
// shows it, and nearly every sense has one.
const RUSSIAN_ADJECTIVE = /^\S+(ый|[гкхжчшщн]ий|[^б]ой)$/;
const POS_TESTS = {
  adjective: russian => RUSSIAN_ADJECTIVE.test(russian),
  adverb: russian => !RUSSIAN_ADJECTIVE.test(russian),
};

// "pain (noir)", "to tend to", "wait for something", "нести/отнести", "how are you?"
const ANNOTATION =
  /\s*\([^)]*\)|^to (?!the )| (something|someone|somebody)$|\/\S+|[!?]+$/g;

// Some German equivalents belong to a related word: "Sänger" (singer) for "to
// sing". A German verb ends in -n, and only a noun has a capital letter.
const GERMAN_SPELLINGS = {
  verb: /(^| )\p{Ll}+n$/u,
  noun: /\p{Lu}\S*$/u,
  adjective: /^\p{Ll}/u,
};

function isUsableValue(value, values, pos, lang) {
  // "зубик" (little tooth) may be listed before "зуб".
  const base = value.replace(/ч?ик$/, '');
  if (base !== value && values.includes(base)) return false;
  const isAbbreviation = value.endsWith('.');
  return (
    !isAbbreviation &&
    (lang !== 'de' ||
      !GERMAN_SPELLINGS[pos] ||
      GERMAN_SPELLINGS[pos].test(value))
  );
}

/** Returns the equivalents of sense in lang. A built-in sense has no meaningId. */
function listValues({translations, meaningId}, pos, lang) {
  const values = (translations[lang] ?? [])
    .map(value => value.replace(ANNOTATION, '').trim())
    .filter(Boolean);
  return values.filter(
    value => meaningId === null || isUsableValue(value, values, pos, lang),
  );
}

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

function chooseInLanguage({senses, pos}, hints, lang) {
  const values = senses
    .map(sense => listValues(sense, pos, lang))
    .find(list => list.length > 0);
  if (!values) return null;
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
  const selection = {pos: word.pos, senses: selectSenses(word, hints)};
  return (
    chooseInLanguage(selection, hints, lang) ??
    chooseInLanguage(selection, hints, 'en') ??
    chooseInLanguage(word, hints, lang) ??
    chooseInLanguage(word, hints, 'en')
  );
}
