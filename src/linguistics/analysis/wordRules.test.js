import {createSampleAnalysis} from '../../../test/support/analyzeSample.js';

const {getMarkedToken} = createSampleAnalysis(`
lõpp | noun | A1
  forms: lõpp, lõpu, lõppu, lõppu, lõppude, lõppe
  sense: end

vanem 1 | noun | A2
  forms: vanem, vanema, vanemat, -, vanemate, vanemaid
  sense: parent

vanem 2 | adjective
  forms: vanem, vanema, vanemat, -, vanemate, vanemaid
  sense: older

lõpuks | adverb | A2
  sense: finally
`);

test.each([
  ['selectHomonymByCue', 'Ma joon [teed].', {lemma: 'tee', homonymNr: 2}],
  ['selectHomonymByCue', 'Ma küsin [teed].', {lemma: 'tee', homonymNr: 1}],
  ['selectLexicalizedAdverb', 'Ta tuli [lõpuks].', {lemma: 'lõpuks'}],
  ['selectLexicalizedAdverb', 'Sobib heaks [lõpuks].', {lemma: 'lõpp'}],
  ['selectLexicalizedAdverb', 'Maksa kuu [lõpuks].', {lemma: 'lõpp'}],
  ['selectComparative', 'Ta on minust [vanem].', {pos: 'adjective'}],
  ['rejectDanglingConjunction', 'Laual on leib ja [või].', {pos: 'noun'}],
  ['rejectDanglingConjunction', 'Tee [või] kohv?', {pos: 'conjunction'}],
  [
    'rejectDanglingConjunction',
    'Tuled, [või] jääd koju?',
    {pos: 'conjunction'},
  ],
  ['selectDemonstrativeForThings', 'Ostsin [neid].', {lemma: 'need'}],
  ['selectDemonstrativeForThings', '[Neil] on koer.', {lemma: 'nemad'}],
  ['selectBestWord', 'Ootan, [kuid] ei näe.', {pos: 'conjunction'}],
])('%s reads "%s" as %j', async (_, markedText, expectedAnalysis) => {
  const {analyses} = await getMarkedToken(markedText);

  expect(analyses[0]).toMatchObject(expectedAnalysis);
});
