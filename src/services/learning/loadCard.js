import {listsTranslation, pickGloss} from '../../linguistics/glosses.js';
import {loadOptional} from './loadOptional.js';

const MAX_OTHER_TRANSLATION_COUNT = 3;

/** Returns one translation for each sense that gloss leaves out: the learner may know that one. */
function listOtherTranslations(senses, gloss) {
  const texts = senses
    .flatMap(({translations}) => translations[gloss.lang]?.[0] ?? [])
    .filter(text => !listsTranslation(gloss.text, text));
  return [...new Set(texts)].slice(0, MAX_OTHER_TRANSLATION_COUNT);
}

function buildCard({
  word,
  hasEntry = true,
  gloss = null,
  senses = [],
  paradigm,
  entrySense,
}) {
  return {
    word,
    hasEntry,
    gloss,
    otherTranslations: gloss ? listOtherTranslations(senses, gloss) : [],
    forms: paradigm?.forms ?? [],
    audioUrl: paradigm?.audioUrl ?? null,
    governments: entrySense?.governments ?? [],
    example: entrySense?.examples[0] ?? null,
  };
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

/** Returns the headword that word is filed under: "rulluisk" for the listed "rulluisud" (roller skates). */
async function resolveHeadword(word, dictionary, options) {
  const senses = await dictionary.getSenses(word, options);
  if (senses.length > 0) {
    return word;
  }
  const matches = await loadOptional(
    dictionary.searchForm(word.lemma, options),
  );
  return matches?.find(({wordId}) => wordId === word.wordId) ?? word;
}

async function loadDictionaryCard(word, lang, dictionary, options) {
  const [headword, paradigm] = await Promise.all([
    resolveHeadword(word, dictionary, options),
    loadOptional(dictionary.getParadigm(word.wordId, options)),
  ]);
  try {
    const glosses = await dictionary.getGlosses(headword, {
      ...options,
      definitionFallbackLang: lang,
    });
    const gloss = pickGloss(glosses, lang);
    const senses = await dictionary.getSenses(headword, options);
    const entrySense = await findCachedSense(word, gloss, dictionary);
    return buildCard({word, gloss, senses, paradigm, entrySense});
  } catch (error) {
    if (error.kind === 'notFound') {
      return buildCard({word, hasEntry: false});
    }
    throw error;
  }
}

/**
 * Returns the flashcard of word. Its gloss is null if the dictionary has
 * neither a translation nor a definition, or has dropped the word. Such a card
 * can still be answered, so that every level can reach 100%.
 */
export async function loadCard(word, {lang, dictionary, ...options}) {
  const lookup = loadDictionaryCard(word, lang, dictionary, options);
  // A favorite carries its own glosses, so its card survives a failed lookup.
  const savedGloss = word.glosses && pickGloss(word.glosses, lang);
  if (!savedGloss) {
    return lookup;
  }
  const card = (await loadOptional(lookup)) ?? buildCard({word});
  return {...card, gloss: card.gloss ?? savedGloss};
}
