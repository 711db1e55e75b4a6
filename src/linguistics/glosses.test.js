import {buildGlosses, pickGloss} from './glosses.js';

describe('buildGlosses', () => {
  test('keeps the first two translations of the best sense', () => {
    const senses = [{translations: {en: ['house', 'building', 'home']}}];

    expect(buildGlosses(senses)).toEqual({en: 'house, building'});
  });

  const createMainSense = (...en) => ({
    translations: {en, ru: ['-'], uk: ['-'], fr: ['-']},
  });

  test('names a second main sense that translates differently', () => {
    const senses = [createMainSense('month'), createMainSense('moon')];

    expect(buildGlosses(senses).en).toBe('month; moon');
  });

  test('skips a second main sense that repeats a translation', () => {
    const senses = [createMainSense('house', 'home'), createMainSense('home')];

    expect(buildGlosses(senses).en).toBe('house, home');
  });

  test('skips a second sense that few languages translate', () => {
    const senses = [createMainSense('dog'), {translations: {en: ['naughty']}}];

    expect(buildGlosses(senses).en).toBe('dog');
  });

  test('uses a later sense for a language that the best sense lacks', () => {
    const senses = [
      {translations: {en: ['house']}},
      {translations: {de: ['Haus']}},
    ];

    expect(buildGlosses(senses).de).toBe('Haus');
  });
});

describe('pickGloss', () => {
  test.each([
    ['de', {de: 'Haus', en: 'house', et: 'hoone'}],
    ['en', {en: 'house', et: 'hoone'}],
    ['et', {ru: 'дом', et: 'hoone'}],
  ])('picks %s for German from %j', (expectedLang, glosses) => {
    expect(pickGloss(glosses, 'de')).toEqual({
      text: glosses[expectedLang],
      lang: expectedLang,
    });
  });

  test('returns null when no fallback language has a gloss', () => {
    expect(pickGloss({ru: 'дом'}, 'de')).toBeNull();
  });
});
