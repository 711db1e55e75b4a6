import {buildListItems} from './buildListItems.js';

const createSection = (kind, rowCount) => ({
  kind,
  rows: Array.from({length: rowCount}, (_, wordId) => ({
    wordId,
    lemma: `sõna${wordId}`,
    homonymNr: 1,
  })),
});

const listHiddenCounts = (sections, expandedKinds = []) =>
  buildListItems(sections, expandedKinds)
    .filter(item => item.type === 'showMore')
    .map(item => item.hiddenCount);

const LONG_SECTION = createSection('translation', 9);
const LAST_SECTION = createSection('prefix', 20);

test('collapses a long section to five rows, but not the last section', () => {
  expect(listHiddenCounts([LONG_SECTION, LAST_SECTION])).toEqual([4]);
});

test('does not collapse an expanded section', () => {
  expect(
    listHiddenCounts([LONG_SECTION, LAST_SECTION], ['translation']),
  ).toEqual([]);
});

test('does not hide a single row', () => {
  expect(
    listHiddenCounts([createSection('translation', 6), LAST_SECTION]),
  ).toEqual([]);
});

test('numbers a first homonym only beside another homonym', () => {
  const rows = [
    {wordId: 1, lemma: 'tee', homonymNr: 1},
    {wordId: 2, lemma: 'tee', homonymNr: 2},
    {wordId: 3, lemma: 'tegema', homonymNr: 1},
  ];

  const [, ...items] = buildListItems([{kind: 'estonian', rows}], []);

  expect(items.map(item => item.showsHomonymNr)).toEqual([true, true, false]);
});
