import {buildGlosses, pickGloss} from '../../linguistics/glosses.js';
import {splitHeadword} from './guessCompound.js';
import {findAdverbBase} from './guessDerivation.js';

// A part that is itself a compound with no translation is replaced by its parts.
async function loadPartSenses(parts, lookup) {
  const loadedParts = await Promise.all(
    parts.map(part => loadSenses(part, lookup)),
  );
  return loadedParts.flatMap(part => part.parts ?? part);
}

/** Returns {parts, suffix} for a derived or compound headword, or null. */
async function loadHeadwordParts(word, lookup) {
  const derivation = await findAdverbBase(word, lookup);
  const parts = derivation?.parts ?? (await splitHeadword(word.lemma, lookup));
  if (parts.length === 0) return null;
  return {...derivation, parts: await loadPartSenses(parts, lookup)};
}

/**
 * Returns word, an analysis or a part, with its senses or those of its parts.
 * A headword with no translation gets parts too.
 */
export async function loadSenses(word, lookup) {
  if (word.parts)
    return {...word, parts: await loadPartSenses(word.parts, lookup)};
  if (!word.wordId) return word;

  const senses = await lookup.getSenses(word);
  if (pickGloss(buildGlosses(senses), lookup.lang)) return {...word, senses};

  const structure = await loadHeadwordParts(word, lookup).catch(
    lookup.recordFailure,
  );
  return {...word, senses, ...structure};
}
