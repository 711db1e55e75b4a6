import {getGrammar} from './getGrammar.js';

const VERB_FORMS = {
  present: {},
  past: {tense: 'past'},
  perfect: {isPerfect: true},
  passive: {isPassive: true},
  imperative: {mood: 'imperative', person: 2, isBounded: true},
  condition: {mood: 'conditional', isCondition: true},
};

function conjugateVerb(lang, equivalents, formName) {
  const values = equivalents.split(', ');
  const {finite, main} = getGrammar(lang).conjugate(
    {text: values[0], values},
    {
      mood: 'indicative',
      tense: 'present',
      person: 3,
      number: 'singular',
      gender: 'masculine',
      ...VERB_FORMS[formName],
    },
  );
  return [finite, main].filter(Boolean).join(' ');
}

test.each([
  ['en', 'past', 'prefer', 'preferred'],
  ['ru', 'passive', 'брать, взять', 'взят'],
  ['ru', 'passive', 'переводить', 'переводится'],
  ['ru', 'imperative', 'отвечать, ответить', 'ответь'],
  ['ru', 'past', 'выйти', 'вышел'],
  ['ru', 'present', 'гнать', 'гнать'],
  ['uk', 'passive', 'будувати, збудувати', 'збудований'],
  ['uk', 'imperative', 'залишати, залишити', 'залиш'],
  ['uk', 'present', 'закінчуватися', 'закінчується'],
  ['fr', 'present', 'répéter', 'répète'],
  ['fr', 'condition', 'avoir', 'avait'],
  ['fr', 'imperative', 'être', 'sois'],
  ['fr', 'past', 'coudre', 'coudre'],
  ['de', 'perfect', 'aufstehen', 'ist aufgestanden'],
  ['de', 'imperative', 'sein', 'sei'],
])('%s: the %s of "%s" is "%s"', (lang, formName, equivalents, expected) => {
  expect(conjugateVerb(lang, equivalents, formName)).toBe(expected);
});

test.each([
  ['en', 'plural', 'German', 'Germans'],
  ['ru', 'plural', 'наличные', 'наличных'],
  ['ru', 'plural', 'овощ', 'овощей'],
  ['uk', 'singular', 'будинок', 'будинку'],
  ['uk', 'singular', 'автобус', 'автобуса'],
  ['uk', 'plural', 'книжка', 'книжок'],
  ['uk', 'plural', 'сестра', 'сестра'],
])('%s: the %s of "%s" after "of" is "%s"', (lang, number, noun, expected) => {
  expect(getGrammar(lang).inflectNoun(noun, {case: 'genitive', number})).toBe(
    expected,
  );
});
