import {summarizeLevelProgress} from './levelProgress.js';

function summarizeProgress({knownCount, totalWords, placementPct = 0}) {
  const knownWordIds = Array.from({length: knownCount}, (_, index) => index);
  return summarizeLevelProgress({
    level: 'A1',
    knownWordIds,
    totalWords,
    placementPct,
  });
}

test('rounds the share of confirmed words', () => {
  expect(summarizeProgress({knownCount: 2, totalWords: 3}).percent).toBe(67);
});

test('shows the placement result while it exceeds the confirmed share', () => {
  expect(
    summarizeProgress({knownCount: 10, totalWords: 100, placementPct: 75}),
  ).toEqual({
    level: 'A1',
    percent: 75,
    confirmedCount: 10,
    totalWords: 100,
  });
});

test('shows the confirmed share once it exceeds the placement result', () => {
  expect(
    summarizeProgress({knownCount: 80, totalWords: 100, placementPct: 75})
      .percent,
  ).toBe(80);
});

test('stops at 100% when the list has become shorter than the known words', () => {
  expect(summarizeProgress({knownCount: 12, totalWords: 10})).toMatchObject({
    percent: 100,
    confirmedCount: 10,
  });
});

test('is 0% before the level lists have loaded', () => {
  expect(summarizeProgress({knownCount: 0, totalWords: 0}).percent).toBe(0);
});
