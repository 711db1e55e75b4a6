import {createSampleAnalysis} from '../../../test/support/analyzeSample.js';

const {getMarkedToken, getMarkedReading} = createSampleAnalysis();

test.each([
  ['Ta läks [üle] tee.', 'preposition'],
  ['Tulen [pärast] pikka päeva.', 'preposition'],
  ['Neid on [üle] 60.', 'preposition'],
  ['Kass läks laua [alla].', 'postposition'],
  ['Ta tuli kaks päeva [tagasi].', 'postposition'],
  ['Ta tuli [tagasi].', 'adverb'],
  ['Kass läks [alla].', 'adverb'],
])('reads "%s" as %s', async (markedText, expectedUse) => {
  const {analyses, pos} = await getMarkedToken(markedText);

  expect(analyses[0].position ?? pos).toBe(expectedUse);
});

test.each([
  ['[Maja] ees.', 'maja SgG'],
  ['Pärast [kooli].', 'kool SgP'],
  ['Üle [tee].', 'tee SgG'],
])(
  'selectGovernedCase reads "%s" as %s',
  async (markedText, expectedReading) => {
    expect(await getMarkedReading(markedText)).toBe(expectedReading);
  },
);
