import {findAspects} from './findAspects.js';

const TABLES = {
  irregularPerfectives: {брать: 'взять'},
  irregularActivities: [],
};

const findFirstAspects = (...values) =>
  findAspects({text: values[0], values}, TABLES);

test('treats a verb with a prefixed perfective as an activity', () => {
  expect(findFirstAspects('читать', 'прочитать')).toEqual({
    imperfective: 'читать',
    perfective: 'прочитать',
    neutral: 'читать',
  });
});

test('treats a verb with a suffixed imperfective as an event', () => {
  expect(findFirstAspects('спрашивать', 'спросить').neutral).toBe('спросить');
});

test('finds the imperfective of a perfective that is listed first', () => {
  expect(findFirstAspects('получить', 'получать').imperfective).toBe(
    'получать',
  );
});

test('does not pair synonyms that share only a prefix', () => {
  expect(findFirstAspects('приходить', 'приезжать').imperfective).toBe(
    'приходить',
  );
});

test('knows an irregular pair that the dictionary does not list', () => {
  expect(findFirstAspects('брать').perfective).toBe('взять');
});
