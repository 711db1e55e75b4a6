import {parseFormList} from '../../../test/support/parseFormList.js';
import {buildVerbTable} from './buildVerbTable.js';

const findGroup = (formList, category) =>
  buildVerbTable(parseFormList(formList)).find(
    group => group.category === category,
  );

const findCell = (group, category) =>
  group.rows.find(row => row.category === category).cell;

const formatCell = cell =>
  cell.forms.map(form => `${form.prefix} ${form.value}`.trim());

test('puts a pronoun before each personal form', () => {
  const group = findGroup('IndPrSg1=elan, IndPrPl3=elavad', 'present');

  expect(group.personCells.flatMap(formatCell)).toEqual([
    'ma elan',
    'nad elavad',
  ]);
});

test('lists a contracted negative beside the regular one', () => {
  const group = findGroup('IndPrPs_=ole, IndPrPsN=pole', 'present');

  expect(formatCell(findCell(group, 'negative'))).toEqual(['ei ole', 'pole']);
});

test('builds the perfect from the past participle', () => {
  const group = findGroup('PtsPtPs=elanud', 'perfect');

  expect(formatCell(group.personCells[0])).toEqual(['ma olen elanud']);
});

test('negates the imperative with the forms of "ära"', () => {
  const group = findGroup('ImpPrSg2=ela, ImpPrPl2=elage', 'imperative');

  expect(formatCell(findCell(group, 'negative'))).toEqual([
    'ära ela',
    'ärge elage',
  ]);
});

test('assigns a reused form code to one cell only', () => {
  const cells = buildVerbTable(parseFormList('PtsPtPs=elanud')).flatMap(
    group => [...group.personCells, ...group.rows.map(row => row.cell)],
  );

  expect(
    cells.flatMap(cell => cell.codes).filter(code => code === 'PtsPtPs'),
  ).toHaveLength(1);
});

test('leaves out groups that have no forms', () => {
  const groups = buildVerbTable(parseFormList('Sup=elama'));

  expect(groups.map(group => group.category)).toEqual(['infinitives']);
});
