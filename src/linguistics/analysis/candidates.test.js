import {createCandidates, filterLikelyCandidates} from './candidates.js';

const createLevels = (...words) => ({
  getWord: id => words.find(({wordId}) => wordId === id) ?? null,
  findByLemma: value => words.filter(({lemma}) => lemma === value),
});

const getLikelyLemmas = (...candidates) =>
  filterLikelyCandidates(candidates).map(({lemma}) => lemma);

describe('createCandidates', () => {
  test('finds the level by lemma when the level index has a replaced id', () => {
    const levels = createLevels({
      wordId: 1,
      lemma: 'rida',
      pos: 'noun',
      cefr: 'A2',
    });

    expect(
      createCandidates('rida', [{wordId: 2, lemma: 'rida'}], levels),
    ).toMatchObject([{wordId: 2, cefr: 'A2'}]);
  });

  test('gives an inflected form a part of speech that inflects', () => {
    const word = {
      wordId: 1,
      lemma: 'kord',
      pos: 'adverb',
      posList: ['adverb', 'noun'],
    };

    expect(createCandidates('korda', [word], createLevels(word))[0].pos).toBe(
      'noun',
    );
  });

  test('recognises a verb without the level index', () => {
    expect(createCandidates('poob', [{lemma: 'pooma'}], null)[0].pos).toBe(
      'verb',
    );
  });

  test('does not take a noun in -ma for a verb', () => {
    expect(createCandidates('emad', [{lemma: 'ema'}], null)[0].pos).toBeNull();
  });

  test('keeps only names for a capitalised form', () => {
    const headwords = [{lemma: 'eesti'}, {lemma: 'Eesti'}];

    expect(createCandidates('Eesti', headwords, null)).toMatchObject([
      {lemma: 'Eesti'},
    ]);
  });
});

describe('filterLikelyCandidates', () => {
  test('drops a rare word beside a word with a level', () => {
    expect(
      getLikelyLemmas({lemma: 'laps', cefr: 'A1'}, {lemma: 'last'}),
    ).toEqual(['laps']);
  });

  test('keeps every word when none has a level', () => {
    expect(getLikelyLemmas({lemma: 'laps'}, {lemma: 'last'})).toEqual([
      'laps',
      'last',
    ]);
  });

  test('keeps a rare adverb in -lt', () => {
    expect(
      getLikelyLemmas({lemma: 'uhke', cefr: 'B1'}, {lemma: 'uhkelt'}),
    ).toContain('uhkelt');
  });
});
