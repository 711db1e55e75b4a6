import {detectLanguage} from './detectLanguage.js';

const detectWithoutDictionary = text => detectLanguage(text, () => false);

test.each([
  ['Mul pole aega.', 'et'],
  ['sõber', 'et'],
  ['Buss hilineb', 'et'],
  ['Where is the station?', 'en'],
  ['Je ne sais pas', 'fr'],
  ['Die Tür ist schön', 'de'],
  ['Где ты живёшь?', 'ru'],
  ['Де ти живеш?', 'uk'],
])('detects "%s" as %s', (text, expected) => {
  expect(detectWithoutDictionary(text)).toBe(expected);
});

test.each(['Tür', 'ice cream', '12 345', '😀', ''])(
  'answers "unknown" for "%s"',
  text => {
    expect(detectWithoutDictionary(text)).toBe('unknown');
  },
);

test('does not decide by a word that Estonian shares with another language', () => {
  expect(detectWithoutDictionary('Ma helistan Olenale.')).toBe('unknown');
});

test('counts a repeated word once', () => {
  expect(detectWithoutDictionary('Mul pole la la la la')).toBe('et');
});

test('counts the forms that isEstonianForm knows', () => {
  expect(detectLanguage('Vana maja', word => word === 'maja')).toBe('et');
});

test('takes Cyrillic text with no evidence for Russian', () => {
  expect(detectWithoutDictionary('книга')).toBe('ru');
});
