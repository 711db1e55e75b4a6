import {createAnalysis} from '../../linguistics/analysis/createAnalysis.js';
import {createPart} from '../../linguistics/analysis/createPart.js';
import {listDerivations} from '../../linguistics/analysis/listDerivations.js';
import {lookUpForm} from './lookUpForm.js';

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
