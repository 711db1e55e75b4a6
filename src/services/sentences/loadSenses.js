import {buildGlosses, pickGloss} from '../../linguistics/glosses.js';
import {splitHeadword} from './guessCompound.js';

function loadPartSenses(parts, lookup) {
  return Promise.all(
    parts.map(async part =>
      part.wordId ? {...part, senses: await lookup.getSenses(part)} : part,
    ),
  );
}

/**
 * Returns analysis with its senses, or with the senses of its parts. Many
 * compounds are headwords with no translation, so those get parts too.
 */
export async function loadSenses(analysis, lookup) {
  if (analysis.parts) {
    return {...analysis, parts: await loadPartSenses(analysis.parts, lookup)};
  }
  if (!analysis.wordId) return analysis;

  const senses = await lookup.getSenses(analysis);
  if (pickGloss(buildGlosses(senses), lookup.lang))
    return {...analysis, senses};

  const parts = await splitHeadword(analysis.lemma, lookup)
    .then(result => loadPartSenses(result, lookup))
    .catch(lookup.recordFailure);
  return {...analysis, senses, ...(parts?.length > 0 && {parts})};
}
