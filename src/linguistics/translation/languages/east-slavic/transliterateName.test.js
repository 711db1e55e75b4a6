import {getGrammar} from '../getGrammar.js';

test.each([
  ['Jüri', 'ru', 'Юри'],
  ['Eva', 'ru', 'Эва'],
  ['Maria', 'ru', 'Мария'],
  ['Paide', 'ru', 'Пайде'],
  ['Maria', 'uk', 'Марія'],
  ['Võru', 'uk', 'Виру'],
])('spells %s in %s as %s', (name, lang, expected) => {
  expect(getGrammar(lang).spellName(name)).toBe(expected);
});

test.each(['Swedbank', 'John', 'NATO', 'info@example.ee'])(
  'keeps %s, which is not spelled as an Estonian name',
  name => {
    expect(getGrammar('ru').spellName(name)).toBe(name);
  },
);
