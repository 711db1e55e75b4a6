import fc from 'fast-check';
import {normalizeText} from './normalizeText.js';

test.each([
  ['the object replacement character of iOS dictation', 'maja\uFFFC', 'maja'],
  ['a soft hyphen', 'elamis\u00ADluba', 'elamisluba'],
  ['a zero-width space', 'ma\u200Bja', 'maja'],
  ['a zero-width joiner inside a word', 'ma\u200Dja', 'maja'],
  ['a byte order mark', '\uFEFFmaja', 'maja'],
  ['direction marks', '\u202Amaja\u202C\u200E', 'maja'],
  ['surrounding whitespace', ' \tmaja\n', 'maja'],
])('removes %s', (_, text, expected) => {
  expect(normalizeText(text)).toBe(expected);
});

test('composes a decomposed letter', () => {
  expect(normalizeText('so\u0303ber')).toBe('sõber');
});

test('replaces line breaks and non-breaking spaces with one space', () => {
  expect(normalizeText('aru\u00A0 \r\nsaama')).toBe('aru saama');
});

test('replaces a non-breaking hyphen', () => {
  expect(normalizeText('e\u2011post')).toBe('e-post');
});

test.each(['\uFB01lm', 'ｆｉｌｍ', '𝐟𝐢𝐥𝐦'])(
  'replaces the styled letters of %s',
  text => {
    expect(normalizeText(text)).toBe('film');
  },
);

test.each(['Maja.', 'край', 'їжа', '👩\u200D🏫'])('preserves %s', text => {
  expect(normalizeText(text)).toBe(text);
});

test('is idempotent for any Unicode text', () => {
  fc.assert(
    fc.property(fc.string({unit: 'binary'}), text => {
      expect(normalizeText(normalizeText(text))).toBe(normalizeText(text));
    }),
  );
});
