import {tokenize} from '../tokenize.js';
import {splitSegments} from './splitSegments.js';

const getSegmentTexts = text =>
  splitSegments(tokenize(text)).map(words =>
    words.map(({surface}) => surface).join(' '),
  );

const getSurfacesWith = (property, text) =>
  splitSegments(tokenize(text))
    .flat()
    .filter(word => word[property])
    .map(({surface}) => surface);

test('splits at clause punctuation', () => {
  expect(getSegmentTexts('Tean, et tuled. Hea!')).toEqual([
    'Tean',
    'et tuled',
    'Hea',
  ]);
});

test('does not split at a quotation mark or a currency sign', () => {
  expect(getSegmentTexts('"Kevade" maksab 5 € tükk')).toHaveLength(1);
});

test.each(['Tulen 5. mail', 'Osta nt. piima'])(
  'does not split at the dot in "%s"',
  text => {
    expect(getSegmentTexts(text)).toHaveLength(1);
  },
);

test('marks a number before an inner dot as an ordinal', () => {
  expect(getSurfacesWith('isOrdinal', 'Tulen 5. mail kell 6. Oota!')).toEqual([
    '5',
  ]);
});

test('marks the first word of a sentence or a quotation', () => {
  expect(
    getSurfacesWith('isSentenceStart', 'Tere, Mari! Loen "Kevadet" Tartus'),
  ).toEqual(['Tere', 'Loen', 'Kevadet']);
});
