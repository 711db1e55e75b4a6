import {parseFormList} from '../../../test/support/parseFormList.js';
import {buildCaseTable} from './buildCaseTable.js';

const buildTable = (lemma, formList) =>
  buildCaseTable({lemma, forms: parseFormList(formList)});

test('lists only the cases that the word has, in the order of Estonian grammars', () => {
  const {rows} = buildTable('tuba', 'SgIll=toasse, SgAdt=tuppa, SgN=tuba');

  expect(rows.map(row => row.category)).toEqual([
    'nominative',
    'shortIllative',
    'illative',
  ]);
});

test('puts the variants of a form in one cell', () => {
  const {rows} = buildTable(
    'tuba',
    'SgN=tuba, PlN=toad, PlP=tube, PlP=tubasid',
  );
  const [, pluralCell] = rows.at(-1).cells;

  expect(pluralCell.forms.map(form => form.value)).toEqual(['tube', 'tubasid']);
});

test('leaves out the theoretical singular of a plural-only word', () => {
  expect(buildTable('püksid', 'SgN=püks, PlN=püksid').numbers).toEqual([
    'plural',
  ]);
});

test('leaves out a number that has no nominative', () => {
  expect(buildTable('mina', 'SgN=mina, PlG=meie').numbers).toEqual([
    'singular',
  ]);
});

test('has no rows for an indeclinable word', () => {
  expect(buildTable('ja', 'ID=ja').rows).toEqual([]);
});
