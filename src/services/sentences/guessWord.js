import {createAnalysis} from '../../linguistics/analysis/createAnalysis.js';
import {listCompoundSplits} from '../../linguistics/analysis/listCompoundSplits.js';
import {listDerivations} from '../../linguistics/analysis/listDerivations.js';
import {findCandidates, lookUpForm} from './lookUpForm.js';

const NO_LEVEL_WORDS = [];

const createPart = (surface, word) => ({
  surface,
  lemma: word?.lemma ?? surface,
  wordId: word?.wordId ?? null,
});

async function guessDerivation(form, lookup) {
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

async function guessCompound(form, lookup) {
  const levelWords = lookup.levels?.words ?? NO_LEVEL_WORDS;
  for (const {modifier, head} of listCompoundSplits(form, levelWords)) {
    const heads = await lookUpForm(head, lookup);
    if (heads.length === 0) continue;
    const [modifierWord] = await findCandidates(modifier, lookup);
    if (!modifierWord && !modifier.endsWith('-')) continue;
    return heads.map(({lemma, wordId, pos, formCode}) =>
      createAnalysis({
        lemma: modifier + lemma,
        pos,
        formCode,
        source: 'compound',
        parts: [
          createPart(modifier, modifierWord),
          createPart(head, {lemma, wordId}),
        ],
      }),
    );
  }
  return [];
}

/** Returns the analyses of form as a derivation or a compound, or []. */
export async function guessWord(form, lookup) {
  const derivations = await guessDerivation(form, lookup);
  return derivations.length > 0 ? derivations : guessCompound(form, lookup);
}
