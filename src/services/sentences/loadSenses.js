import {buildGlosses, pickGloss} from '../../linguistics/glosses.js';
import {tolerateFailure} from './combineLookups.js';
import {splitHeadword} from './guessCompound.js';

// A part that is itself a compound with no translation is replaced by its parts.
async function loadPartSenses(parts, lookup) {
  const loadedParts = await Promise.all(
    parts.map(part => loadSenses(part, lookup)),
  );
  return loadedParts.flatMap(part => part.parts ?? part);
}

async function loadHeadwordParts(lemma, lookup) {
  return loadPartSenses(await splitHeadword(lemma, lookup), lookup);
}

/**
 * Returns word, an analysis or a part, with its senses or those of its parts.
 * Many compounds are headwords with no translation, so those get parts too.
 */
export async function loadSenses(word, lookup) {
  if (word.parts)
    return {...word, parts: await loadPartSenses(word.parts, lookup)};
  if (!word.wordId) return word;

  const senses = await lookup.getSenses(word);
  if (pickGloss(buildGlosses(senses), lookup.lang)) return {...word, senses};

  const parts = await tolerateFailure(
    loadHeadwordParts(word.lemma, lookup),
    lookup,
  );
  return {...word, senses, ...(parts.length > 0 && {parts})};
}
