import {pickGloss} from '../../linguistics/glosses.js';
import {loadOptional} from './loadOptional.js';

/**
 * Returns the current headword of a word whose listed id and lemma match no
 * entry, or null if the dictionary has dropped the word.
 */
async function findReplacement(word, dictionary, options) {
  // The id can belong to another form: "rulluisud" (roller skates) is filed under "rulluisk".
  const formMatches = await dictionary.searchForm(word.lemma, options);
  return (
    formMatches.find(({wordId}) => wordId === word.wordId) ??
    dictionary.findHeadword(word, options)
  );
}

async function loadHeadword(word, dictionary, options) {
  const loadParadigm = ({wordId}) =>
    loadOptional(dictionary.getParadigm(wordId, options));
  const [senses, paradigm] = await Promise.all([
    dictionary.getSenses(word, options),
    loadParadigm(word),
  ]);
  if (senses.length > 0) {
    return {headword: word, paradigm};
  }
  const headword = await findReplacement(word, dictionary, options);
  return {headword, paradigm: headword && (await loadParadigm(headword))};
}

/** Returns the sense that gloss came from, if the full entry is already cached. */
async function findCachedSense({wordId}, gloss, dictionary) {
  const entry = await loadOptional(
    dictionary.getEntry(wordId, {cacheOnly: true}),
  );
  return (
    entry?.senses.find(({translations}) => translations[gloss?.lang]?.length) ??
    entry?.senses[0]
  );
}

function buildCard({word, headword, gloss = null, paradigm, sense}) {
  return {
    word,
    headword: headword && {wordId: headword.wordId, lemma: headword.lemma},
    gloss,
    forms: paradigm?.forms ?? [],
    audioUrl: paradigm?.audioUrl ?? null,
    governments: sense?.governments ?? [],
    example: sense?.examples[0] ?? null,
  };
}

async function loadDictionaryCard(word, lang, dictionary, options) {
  const {headword, paradigm} = await loadHeadword(word, dictionary, options);
  if (!headword) {
    return buildCard({word, headword});
  }
  const glosses = await dictionary.getGlosses(headword, {
    ...options,
    definitionFallbackLang: lang,
  });
  const gloss = pickGloss(glosses, lang);
  const sense = await findCachedSense(headword, gloss, dictionary);
  return buildCard({word, headword, gloss, paradigm, sense});
}

/**
 * Returns the flashcard of word. Progress is recorded under card.word, and
 * card.headword is the entry to open. headword and gloss are null when the
 * dictionary has none; such a card can still be answered, so that every level
 * can reach 100%.
 */
export async function loadCard(word, {lang, dictionary, ...options}) {
  const lookup = loadDictionaryCard(word, lang, dictionary, options);
  // A favorite carries its own glosses, so its card survives a failed lookup.
  const savedGloss = word.glosses && pickGloss(word.glosses, lang);
  if (!savedGloss) {
    return lookup;
  }
  return (
    (await loadOptional(lookup)) ??
    buildCard({word, headword: word, gloss: savedGloss})
  );
}
