import {listCompoundSplits} from './listCompoundSplits.js';

const createLevels = (...lemmas) => ({
  findByLemma: value => lemmas.filter(lemma => lemma === value),
});

const getHeads = form => listCompoundSplits(form, null).map(({head}) => head);

test('puts the cut between two common words first', () => {
  const [split] = listCompoundSplits('autovõtmega', createLevels('auto'));

  expect(split).toEqual({modifier: 'auto', head: 'võtmega'});
});

test('cuts only at a hyphen when there is one', () => {
  expect(listCompoundSplits('5-aastane', null)).toEqual([
    {modifier: '5', head: 'aastane', isExplicit: true},
  ]);
});

test('omits a head that no Estonian word could start with', () => {
  expect(getHeads('kassitoit')).not.toContain('ssitoit');
});

test('omits a head that is a suffix with a case ending', () => {
  expect(getHeads('lugemisega')).not.toContain('misega');
});
