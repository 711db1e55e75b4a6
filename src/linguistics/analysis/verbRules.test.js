import {createSampleAnalysis} from '../../../test/support/analyzeSample.js';

const {getMarkedReading} = createSampleAnalysis(`
kadunud | adjective | A1
  sense: missing

kaduma | verb | A2
  forms: kaduma, kaduda, kaon, kaotud
  sense: disappear
`);

test.each([
  ['selectVerbAfterNegation', 'Ma ei [tee] seda.', 'tegema IndPrPs_'],
  ['selectVerbAfterNegation', 'Sa ei [või] minna.', 'võima IndPrPs_'],
  ['rejectConnegativeWithoutNegation', 'Minu [tee].', 'tee SgN'],
  ['selectProhibitive', '[Ära] mine!', 'ära ImpPrSg2'],
  ['selectProhibitive', 'Mine [ära]!', 'ära ID'],
  ['selectImperativeAfterProhibitive', 'Ära seda [tee]!', 'tegema ImpPrSg2'],
  ['rejectLateImperative', 'Meie [pea].', 'pea SgN'],
  ['rejectSecondFiniteVerb', 'Ostsin leiba ja [teed].', 'tee SgP'],
  ['rejectVerbAfterAdjective', 'Magus [sai].', 'sai SgN'],
  ['selectOnlyFiniteVerb', '[Tee] uks lahti!', 'tegema ImpPrSg2'],
  ['selectOnlyFiniteVerb', '[Saada] mulle pilt!', 'saatma ImpPrSg2'],
  ['rejectSecondFiniteVerb', 'Laual on [sai].', 'sai SgN'],
  ['selectParticipleInCompoundTense', 'Võti on [kadunud].', 'kaduma PtsPtPs'],
  ['selectPersonOfSubject', 'Sa [tulid].', 'tulema IndIpfSg2'],
  ['selectPersonOfSubject', 'Nad [on] siin.', 'olema IndPrPl3'],
])('%s reads "%s" as %s', async (_, markedText, expectedReading) => {
  expect(await getMarkedReading(markedText)).toBe(expectedReading);
});
