const MAX_ALTERNATIVE_COUNT = 6;

const GUESSED_SOURCES = ['compound', 'derivation', 'name', 'ending'];
const SELF_DESCRIBING_SOURCES = [
  'compound',
  'derivation',
  'name',
  'number',
  'abbreviation',
];

/** Returns whether analysis comes from the word's shape and not from an entry. */
export const isGuess = ({wordId, source}) =>
  !wordId && GUESSED_SOURCES.includes(source);

/** Returns whether the dictionary is already known to lack the word. */
export const isUnlisted = analysis =>
  isGuess(analysis) || analysis.source === 'number';

/**
 * Returns what to call a word that has no entry, or null for a built-in function
 * word, whose own gloss is sufficient.
 */
export function getUnlistedKind({source}) {
  if (SELF_DESCRIBING_SOURCES.includes(source)) {
    return source;
  }
  return source === 'functionWord' ? null : 'unknown';
}

/** Every entry has a homonymNr, so number 1 needs a second entry among candidates. */
export function hasHomonyms({lemma, homonymNr}, candidates) {
  const wordIds = candidates
    .filter(candidate => candidate.lemma === lemma && candidate.wordId)
    .map(candidate => candidate.wordId);
  return homonymNr > 1 || (homonymNr === 1 && new Set(wordIds).size > 1);
}

/** Identifies a word, including a built-in one that has no wordId. */
export const getWordKey = ({wordId, lemma, pos, position}) =>
  String(wordId ?? [lemma, pos, position].join(':'));

export const isSameWord = (first, second) =>
  getWordKey(first) === getWordKey(second);

/**
 * Returns the analyses of a selection ({word, occurrence}), the selected word
 * first and merged with everything that the caller knows about it.
 */
export function listAnalyses({word, occurrence}) {
  const analyses = occurrence?.analyses ?? [];
  const selectedAnalysis = analyses.find(
    ({wordId, lemma}) => wordId === word.wordId && lemma === word.lemma,
  );
  return [
    {...selectedAnalysis, ...word},
    ...analyses.filter(analysis => analysis !== selectedAnalysis),
  ];
}

/**
 * Returns the indexes of the analyses to offer beside analyses[currentIndex]:
 * each other form of the same word, and the best analysis of each other word.
 */
export function findAlternativeIndexes(analyses, currentIndex) {
  const current = analyses[currentIndex];
  const keys = analyses.map(analysis =>
    isSameWord(analysis, current)
      ? `form:${analysis.formCode ?? current.formCode}`
      : getWordKey(analysis),
  );
  return [...new Set(keys)]
    .filter(key => key !== keys[currentIndex])
    .slice(0, MAX_ALTERNATIVE_COUNT)
    .map(key => keys.indexOf(key));
}

/** Returns the form code of analysis, from forms if the analysis has none. */
export function resolveFormCode({formCode, clitic = ''}, surface, forms) {
  const isSurface = form =>
    `${form.value}${clitic}`.toLowerCase() === surface.toLowerCase();
  return formCode ?? forms.find(isSurface)?.code ?? null;
}
