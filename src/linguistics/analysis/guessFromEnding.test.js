import {guessFromEnding} from './guessFromEnding.js';

test.each([
  ['a case ending', 'Olenale', 'Olena', 'SgAll'],
  ['the stem vowel of a foreign name', 'Bostonis', 'Boston', 'SgIn'],
  ['an ending after a hyphen', 'NATO-ga', 'NATO', 'SgKom'],
  ['an ending after an acronym', 'USAs', 'USA', 'SgIn'],
  ['an ending after an apostrophe', "Smith'ile", 'Smith', 'SgAll'],
  ['the genitive of an acronym', 'ELi', 'EL', 'SgG'],
])('removes %s', (_, surface, lemma, formCode) => {
  expect(guessFromEnding(surface)[0]).toMatchObject({lemma, formCode});
});

test.each(['Olena', 'Anita', 'Olga', 'Kalle'])(
  'keeps the name %s whole',
  surface => {
    expect(guessFromEnding(surface)[0].lemma).toBe(surface);
  },
);

test('offers the whole word as an alternative to a guessed ending', () => {
  expect(guessFromEnding('Andres')[1]).toMatchObject({
    lemma: 'Andres',
    formCode: 'SgN',
  });
});
