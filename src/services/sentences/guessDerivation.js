import {createAnalysis} from '../../linguistics/analysis/createAnalysis.js';
import {createPart} from '../../linguistics/analysis/createPart.js';
import {guessPos} from '../../linguistics/analysis/guessPos.js';
import {listDerivations} from '../../linguistics/analysis/listDerivations.js';
import {findCandidates, lookUpForm} from './lookUpForm.js';

/** Returns the analyses of form as a dictionary word with a suffix, or []. */
export async function guessDerivation(form, lookup) {
  const analyses = await Promise.all(
    listDerivations(form).map(async ({baseForm, baseCode, ...derivation}) => {
      const bases = await lookUpForm(baseForm, lookup);
      const base = bases.find(({formCode}) => formCode === baseCode);
      if (!base) return [];
      const parts = [createPart(baseForm, base)];
      return createAnalysis({...derivation, source: 'derivation', parts});
    }),
  );
  return analyses.flat();
}

/**
 * Returns {suffix, parts} for an adverb in -lt, which is spelled like the
 * ablative of its adjective: "rangelt" (strictly) from "range". Else null.
 */
export async function findAdverbBase({lemma, pos}, lookup) {
  if (pos !== 'adverb' || !lemma.endsWith('lt')) return null;
  const candidates = await findCandidates(lemma, lookup);
  const base = candidates.find(
    candidate =>
      (candidate.pos ?? guessPos(candidate.lemma, 'nominal')) === 'adjective',
  );
  return base ? {suffix: 'lt', parts: [createPart(base.lemma, base)]} : null;
}
