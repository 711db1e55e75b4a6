import fc from 'fast-check';
import {
  isSendablePattern,
  toHeadwordPattern,
  toSearchLiteral,
} from './searchPattern.js';

describe('toSearchLiteral', () => {
  test.each([
    ['kes?', 'kes'],
    ['50%', '50'],
    ['a/b', 'a b'],
    ['aru\nsaama', 'aru saama'],
    ['so\u0303ber', 'sõber'],
    ['maja\ud83d', 'maja'],
    ['*\\_', ''],
  ])('converts %j to %j', (text, expected) => {
    expect(toSearchLiteral(text)).toBe(expected);
  });

  test('leaves no wildcard or rejected character in any text', () => {
    fc.assert(
      fc.property(fc.string({unit: 'binary-ascii'}), text => {
        expect(toSearchLiteral(text)).not.toMatch(/[*?_/\\%\r\n]/);
      }),
    );
  });
});

describe('isSendablePattern', () => {
  test.each(['maja', '* võtma', 'ім?я', 'e-post', 'jne.', '6'])(
    'accepts %j',
    pattern => {
      expect(isSendablePattern(pattern)).toBe(true);
    },
  );

  test.each([
    '',
    '*',
    '* ?',
    '..',
    '50%',
    'a/b',
    'a\\b',
    'a\nb',
    '😀',
    'a\ud83d',
  ])('rejects %j', pattern => {
    expect(isSendablePattern(pattern)).toBe(false);
  });

  test('accepts only text that encodes to a permitted path segment', () => {
    const unit = fc.constantFrom(...'aõ.*%/\\\n ', '\ud83d', '\ude00');
    fc.assert(
      fc.property(fc.string({unit}).filter(isSendablePattern), pattern => {
        expect(encodeURIComponent(pattern)).not.toMatch(
          /%25|%2F|%5C|%0A|^[.*]*$/,
        );
      }),
    );
  });

  test('rejects a pattern that is longer than any headword', () => {
    expect(isSendablePattern('a'.repeat(500))).toBe(false);
  });
});

test('toHeadwordPattern replaces a reserved character with a wildcard', () => {
  expect(toHeadwordPattern('km/h')).toBe('km?h');
});
