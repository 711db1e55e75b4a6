import {parseWordDetails} from './parseWordDetails.js';

const WORD = {wordId: 1, wordValue: 'sild', homonymNr: 2, public: false};

const createText = (value, fields) => ({
  value,
  lang: 'est',
  wwUnif: true,
  ...fields,
});

const createLexeme = fields => ({
  meaningId: 7,
  datasetCode: 'eki',
  wwUnif: true,
  meaning: {definitions: [createText('tee üle vee')]},
  ...fields,
});

const createSynonym = (type, markup, {weight = 1, ...fields} = {}) => ({
  type,
  weight,
  words: [
    {
      lang: 'rus',
      wordValue: markup.replace(/<.*?>/g, ''),
      wordValuePrese: markup,
      lexemePublic: type === 'MEANING_WORD',
      ...fields,
    },
  ],
});

const parseLexemes = (...lexemeFields) =>
  parseWordDetails({word: WORD, lexemes: lexemeFields.map(createLexeme)});

const parseSense = fields => parseLexemes(fields).senses[0];

const parseRussianSynonyms = (...synonyms) =>
  parseSense({synonymLangGroups: [{lang: 'rus', synonyms}]});

describe('the entry', () => {
  test('is null for the empty body of an unknown id', () => {
    expect(parseWordDetails('')).toBeNull();
  });

  test('is null for an unpublished word', () => {
    const body = {word: {...WORD, wordPublic: false}, lexemes: []};

    expect(parseWordDetails(body)).toBeNull();
  });

  test('has the first part of speech that a sense names', () => {
    const entry = parseLexemes(
      {pos: null},
      {pos: [{code: 'x'}, {code: 'postp'}]},
    );

    expect(entry.pos).toBe('adposition');
  });

  test('is a verb if only its paradigm says so', () => {
    const word = {...WORD, paradigms: [{wordClass: 'verb', forms: null}]};

    expect(parseWordDetails({word, lexemes: []}).pos).toBe('verb');
  });

  test('has the lowest level of its senses', () => {
    const entry = parseLexemes(
      {lexemeProficiencyLevelCode: 'B2'},
      {lexemeProficiencyLevelCode: 'A2'},
    );

    expect(entry.cefr).toBe('A2');
  });

  test('has the first picture with an absolute URL', () => {
    const url = 'https://eki.invalid/sild.svg';
    const images = [{url: null}, {url, public: false}];

    expect(parseLexemes({meaning: {images}}).imageUrl).toBe(url);
  });

  test('lists each translated example once', () => {
    const translations = [{value: 'Мост длинный.', lang: 'rus', public: false}];
    const usages = [
      createText('Sild on pikk.', {translations}),
      createText('Uus sild.'),
    ];

    expect(parseLexemes({usages}, {usages}).examples).toEqual([
      {et: 'Sild on pikk.', tr: 'Мост длинный.', lang: 'ru'},
    ]);
  });
});

describe('a sense', () => {
  test.each([
    ['is unpublished', {wwUnif: false, wwLite: false}],
    ['belongs to a term base', {datasetCode: 'esterm'}],
    ['has nothing to show', {meaning: {definitions: null}}],
  ])('is dropped if it %s', (_, fields) => {
    expect(parseLexemes(fields).senses).toEqual([]);
  });

  test('accepts null for every list', () => {
    const sense = parseSense({
      pos: null,
      governments: null,
      registers: null,
      usages: null,
      synonymLangGroups: [{lang: 'eng', synonyms: null}],
    });

    expect(sense).toEqual({
      meaningId: 7,
      pos: null,
      cefr: null,
      translations: {},
      nearSynonyms: {},
      definition: 'tee üle vee',
      governments: [],
      registers: [],
      examples: [],
    });
  });

  test('prefers the Estonian definition for learners', () => {
    const definitions = [
      createText('vihje', {wwUnif: false}),
      createText('a structure', {lang: 'eng', wwLite: true}),
      createText('rajatis takistuse ületamiseks'),
      createText('tee üle vee', {wwUnif: false, wwLite: true}),
    ];

    expect(parseSense({meaning: {definitions}}).definition).toBe('tee üle vee');
  });

  test('lists published examples, those for learners first', () => {
    const usages = [
      createText('Mustand.', {wwUnif: false}),
      createText('Sild varises.'),
      createText('Sild on pikk.', {wwLite: true}),
    ];

    expect(parseSense({usages}).examples).toEqual([
      'Sild on pikk.',
      'Sild varises.',
    ]);
  });

  test('has no markup or line break in its text', () => {
    const usages = [
      createText('Sild\n<eki-foreign>Tower</eki-foreign>, 1 < 2'),
    ];

    expect(parseSense({usages}).examples).toEqual(['Sild Tower, 1 < 2']);
  });

  test('has its governments and register codes', () => {
    const sense = parseSense({
      governments: [{value: 'üle mille', public: false}, {value: 'üle mille'}],
      registers: [{code: 'kõnek', value: 'kõnekeelne'}],
    });

    expect(sense).toMatchObject({
      governments: ['üle mille'],
      registers: ['kõnek'],
    });
  });
});

describe('translations', () => {
  test.each([
    ['м<eki-stress>о</eki-stress>стик', 'мо\u0301стик'],
    ['эт<eki-stress>о </eki-stress>мост', 'это\u0301 мост'],
    ['прол<eki-stress>ё</eki-stress>т', 'пролёт'],
  ])('mark the stress of %s', (markup, expected) => {
    const sense = parseRussianSynonyms(createSynonym('MEANING_WORD', markup));

    expect(sense.translations).toEqual({ru: [expected]});
  });

  test('exclude an unpublished equivalent', () => {
    const synonym = createSynonym('MEANING_WORD', 'мост', {
      lexemePublic: false,
    });

    expect(parseRussianSynonyms(synonym).translations).toEqual({});
  });

  test('make near synonyms unnecessary', () => {
    const {translations, nearSynonyms} = parseRussianSynonyms(
      createSynonym('MEANING_REL', 'переход'),
      createSynonym('MEANING_WORD', 'мост'),
    );

    expect([translations, nearSynonyms]).toEqual([{ru: ['мост']}, {}]);
  });

  test('stay apart from near synonyms, which are listed closest first', () => {
    const {translations, nearSynonyms} = parseRussianSynonyms(
      createSynonym('MEANING_REL', 'переход', {weight: 0.7}),
      createSynonym('MEANING_REL', 'виадук', {weight: 0.9}),
    );

    expect([translations, nearSynonyms]).toEqual([
      {},
      {ru: ['виадук', 'переход']},
    ]);
  });
});
