import {createSampleAnalysis} from '../../../test/support/analyzeSample.js';

const {getMarkedToken} = createSampleAnalysis(`
lõpp | noun | A1
  forms: lõpp, lõpu, lõppu, lõppu, lõppude, lõppe
  sense: end

lõpuks | adverb | A2
  sense: finally
`);

test.each([
  ['selectHomonymByCue', 'Ma joon [teed].', {lemma: 'tee', homonymNr: 2}],
  ['selectHomonymByCue', 'Ma küsin [teed].', {lemma: 'tee', homonymNr: 1}],
  ['selectLexicalizedAdverb', 'Ta tuli [lõpuks].', {lemma: 'lõpuks'}],
  ['selectLexicalizedAdverb', 'Sobib heaks [lõpuks].', {lemma: 'lõpp'}],
  ['rejectDanglingConjunction', 'Laual on leib ja [või].', {pos: 'noun'}],
  ['rejectDanglingConjunction', 'Tee [või] kohv?', {pos: 'conjunction'}],
  ['selectDemonstrativeForThings', 'Ostsin [neid].', {lemma: 'need'}],
  ['selectDemonstrativeForThings', '[Neil] on koer.', {lemma: 'nemad'}],
  ['selectBestWord', 'Ootan, [kuid] ei näe.', {pos: 'conjunction'}],
])('%s reads "%s" as %j', async (_, markedText, expectedAnalysis) => {
  const {analyses} = await getMarkedToken(markedText);

  expect(analyses[0]).toMatchObject(expectedAnalysis);
});
