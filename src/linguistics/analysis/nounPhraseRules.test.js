import {createSampleAnalysis} from '../../../test/support/analyzeSample.js';

const {getMarkedReading} = createSampleAnalysis();

test.each([
  ['rejectNumeralAfterAmount', 'Ootan sind [kuus] päeva.', 'kuus SgN'],
  ['rejectNumeralAfterAmount', 'Käin kolm korda [kuus].', 'kuu SgIn'],
  ['rejectNumeralAfterAmount', 'Käin kord [kuus].', 'kuu SgIn'],
  ['selectGenitiveOfClockTime', 'Ootan [kella] 9-15.', 'kell SgG'],
  ['selectPartitiveAfterQuantifier', 'Siin on kaks [maja].', 'maja SgP'],
  ['selectPartitiveAfterQuantifier', 'Siin on üks [maja].', 'maja SgN'],
  ['selectAgreementWithHead', '[Vana] mehe auto seisab.', 'vana SgG'],
  ['selectAgreementWithHead', 'Ma ostsin [vana] auto.', 'vana SgG'],
  ['selectAgreementWithHead', 'Tulen [hea] sõbraga.', 'hea SgG'],
  [
    'selectAgreementWithCertainModifier',
    'Sellist [kala] poes pole.',
    'kala SgP',
  ],
  ['selectAgreementWithModifier', 'Võta see [kala]!', 'kala SgN'],
  ['selectPossessivePronoun', '[Meie] kodu on siin.', 'meie PlG'],
  ['selectPossessivePronoun', 'Siis ostame [meie] auto.', 'meie PlN'],
  ['selectGenitiveAttribute', '[Maja] uks on lahti.', 'maja SgG'],
  ['selectCaseOfConjunct', 'Siin on vett ja [kala].', 'kala SgP'],
])('%s reads "%s" as %s', async (_, markedText, expectedReading) => {
  expect(await getMarkedReading(markedText)).toBe(expectedReading);
});
