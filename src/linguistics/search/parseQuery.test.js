import {hasSameApostrophes, parseQuery, toTermPattern} from './parseQuery.js';

describe('parseQuery', () => {
  test.each([
    ['outer punctuation', '„Maja!“', 'maja'],
    ['a stress mark', 'кни\u0301га', 'книга'],
    ['wildcards', 'ma*ja?', 'ma ja'],
    ['emoji around a word', '🏠maja🏠', 'maja'],
  ])('removes %s from the term', (_, text, expectedTerm) => {
    expect(parseQuery(text).term).toBe(expectedTerm);
  });

  test.each(['чай', 'їжа', 'été', 'e-post'])(
    'keeps every letter of decomposed "%s"',
    word => {
      expect(parseQuery(word.normalize('NFD')).term).toBe(word);
    },
  );

  test('keeps letter case and punctuation in the text', () => {
    expect(parseQuery(' Tere,  Mari! ').text).toBe('Tere, Mari!');
  });

  test('does not count punctuation as a word', () => {
    expect(parseQuery('Maja.').wordCount).toBe(1);
  });

  test('has a term for four words', () => {
    expect(parseQuery('come to terms with').term).toBe('come to terms with');
  });

  test('has no term for five words', () => {
    expect(parseQuery('Ta läks eile õhtul poodi').term).toBe('');
  });
});

describe('apostrophes', () => {
  test('become the one-character wildcard', () => {
    expect(toTermPattern("ім'я")).toBe('ім?я');
  });

  test('match another apostrophe character', () => {
    expect(hasSameApostrophes("ім'я", 'імʼя')).toBe(true);
  });

  test('do not match a letter', () => {
    expect(hasSameApostrophes("he's", 'hens')).toBe(false);
  });
});
