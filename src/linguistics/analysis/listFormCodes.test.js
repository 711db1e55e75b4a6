import {parseFormList} from '../../../test/support/parseFormList.js';
import {listFormCodes} from './listFormCodes.js';

test('returns every code of a spelling', () => {
  const forms = parseFormList('SgN=pood, SgP=poodi, SgAdt=poodi, ??=poodi');

  expect(listFormCodes('poodi', {lemma: 'pood', forms})).toEqual([
    'SgP',
    'SgAdt',
  ]);
});

test('ignores the case codes of an indeclinable word', () => {
  const word = {
    lemma: 'vist',
    wordClass: 'indeclinable',
    forms: parseFormList('SgN=vist'),
  };

  expect(listFormCodes('vist', word)).toEqual(['ID']);
});

test('ignores the singular of a plural-only word', () => {
  const forms = parseFormList('SgN=vanem, PlN=vanemad');

  expect(listFormCodes('vanem', {lemma: 'vanemad', forms})).toEqual([]);
});
