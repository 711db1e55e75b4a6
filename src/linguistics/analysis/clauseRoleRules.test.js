import {createSampleAnalysis} from '../../../test/support/analyzeSample.js';

const {getMarkedToken} = createSampleAnalysis();

test.each([
  ['selectInvertedSubject', 'Homme läheb [ema] poodi.', 'SgN'],
  ['selectOnlyObject', 'Joon [kohvi] piimaga.', 'SgP'],
  ['selectOnlyObject', 'Kontsert toimub [kooli] aias.', 'SgG'],
  ['selectDestination', 'Ta läks [poodi].', 'SgAdt'],
  ['selectDestination', 'Ta viis lapse [kooli].', 'SgAdt'],
  ['selectDestination', 'Ta toob [piima].', 'SgP'],
  ['selectPartitiveOfAbsence', 'Mul pole [raha].', 'SgP'],
  ['selectPartitiveOfAbsence', 'Mul on [raha] vaja.', 'SgP'],
  ['selectPartitiveOfAbsence', 'See pole [raha].', 'SgN'],
  ['selectSubject', '[Ema] loeb.', 'SgN'],
  ['selectCoordinatedSubject', 'Ema ja [isa] töötavad.', 'SgN'],
  ['selectPluralPredicative', 'Need on [head].', 'PlN'],
  ['selectTotalObject', 'Ma ostsin [auto].', 'SgG'],
  ['selectTotalObject', 'Ma sõin [kala] ära.', 'SgG'],
  ['selectTotalObject', 'Palun tooge [arve].', 'SgN'],
  ['selectPartitiveObject', 'Ma söön [kala].', 'SgP'],
  ['rejectUngovernedGenitive', 'Siin on [piima].', 'SgP'],
])('%s reads "%s" as %s', async (_, markedText, formCode) => {
  expect(await getMarkedToken(markedText)).toMatchObject({formCode});
});
