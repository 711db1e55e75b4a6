import fc from 'fast-check';
import {MAX_TEXT_LENGTH, tokenize, truncateText} from './tokenize.js';

const getSurfaces = text => tokenize(text).map(({surface}) => surface);

const anyText = fc.oneof(
  fc.string({unit: 'binary'}),
  fc.string({unit: 'grapheme'}),
  fc.string({unit: fc.constantFrom(..."aõ1 .,-'@/\u0303\u200D\uD83D")}),
);

describe('tokenize', () => {
  test('returns the surface, offset and kind of each token', () => {
    expect(tokenize('Üür 600!')).toEqual([
      {surface: 'Üür', offset: 0, kind: 'word'},
      {surface: '600', offset: 4, kind: 'number'},
      {surface: '!', offset: 7, kind: 'punctuation'},
    ]);
  });

  test.each([
    '45,60',
    '15.01.2027',
    '10:30',
    '5.-7',
    '10 000',
    '5-aastane',
    'e-post',
    "Tom'ile",
    'mari@näide.ee',
    'https://example.org/a?b=1',
    '...',
    '👩🏽\u200D🏫',
    '🇪🇪',
  ])('keeps %s as one token', text => {
    expect(getSurfaces(text)).toEqual([text]);
  });

  test('separates the full stop from a date', () => {
    expect(getSurfaces('15.01.2027.')).toEqual(['15.01.2027', '.']);
  });

  test('separates quotation marks from a word', () => {
    expect(getSurfaces("„maja“ 'uks'")).toEqual([
      '„',
      'maja',
      '“',
      "'",
      'uks',
      "'",
    ]);
  });

  test('loses nothing but whitespace of any Unicode text', () => {
    const removeWhitespace = text => text.replace(/\s/g, '');
    fc.assert(
      fc.property(anyText, text => {
        expect(removeWhitespace(getSurfaces(text).join(''))).toBe(
          removeWhitespace(text),
        );
      }),
    );
  });

  test('gives each token the offset of its surface in any Unicode text', () => {
    fc.assert(
      fc.property(anyText, text => {
        for (const {surface, offset} of tokenize(text)) {
          expect(text.slice(offset, offset + surface.length)).toBe(surface);
        }
      }),
    );
  });
});

describe('truncateText', () => {
  test('keeps a text of exactly the maximum length', () => {
    const text = 'a'.repeat(MAX_TEXT_LENGTH);

    expect(truncateText(text)).toEqual({text, isTruncated: false});
  });

  test('cuts a 1 MB text at a word boundary', () => {
    expect(truncateText('raamat '.repeat(150000))).toEqual({
      text: 'raamat '.repeat(71).trim(),
      isTruncated: true,
    });
  });

  test('measures the length after normalisation', () => {
    expect(truncateText(`suur${' '.repeat(600)}maja`)).toEqual({
      text: 'suur maja',
      isTruncated: false,
    });
  });

  test('does not cut inside a surrogate pair', () => {
    expect(truncateText(`a${'😀'.repeat(300)}`).text).toBe(
      `a${'😀'.repeat(249)}`,
    );
  });
});
