import {parseFormList} from '../../../test/support/parseFormList.js';
import {checkAnswer} from './checkAnswer.js';

const MAJA = parseFormList('SgG=maja, PlN=majad, PlP=maju, PlP=majasid');
const SOBER = parseFormList('SgN=sõber, SgG=sõbra, SgP=sõpra');

describe('a correct answer', () => {
  test.each([
    ['the exact form', 'sõbra'],
    ['upper case and surrounding spaces', ' SÕBRA '],
    ['a decomposed diacritic', 'so\u0303bra'],
    ['the placeholder that iOS dictation leaves', 'sõbra\uFFFC'],
  ])('can have %s', (_, answer) => {
    const result = checkAnswer(answer, {forms: SOBER, formCode: 'SgG'});

    expect(result.isCorrect).toBe(true);
  });

  test.each(['maju', 'majasid'])('can be the variant %s', answer => {
    const result = checkAnswer(answer, {forms: MAJA, formCode: 'PlP'});

    expect(result.isCorrect).toBe(true);
  });

  test('can be the short illative', () => {
    const forms = parseFormList('SgAdt=tuppa, SgIll=toasse');

    const result = checkAnswer('tuppa', {forms, formCode: 'SgIll'});

    expect(result.isCorrect).toBe(true);
  });

  test('can be the conditional without its personal ending', () => {
    const forms = parseFormList('KndPrSg1=teeksin, KndPrPs=teeks');

    const result = checkAnswer('teeks', {forms, formCode: 'KndPrSg1'});

    expect(result.isCorrect).toBe(true);
  });
});

describe('a wrong answer', () => {
  test.each([
    ['missing', 'sobra'],
    ['different', 'söbra'],
    ['extra', 'sõbrä'],
  ])('reports a diacritic that is %s', (_, answer) => {
    const result = checkAnswer(answer, {forms: SOBER, formCode: 'SgG'});

    expect(result).toMatchObject({isCorrect: false, hasDiacriticError: true});
  });

  test('reports no diacritic error when another letter is wrong too', () => {
    const result = checkAnswer('sobre', {forms: SOBER, formCode: 'SgG'});

    expect(result).toMatchObject({isCorrect: false, hasDiacriticError: false});
  });

  test('names the form that was typed instead', () => {
    const result = checkAnswer('sõpra', {forms: SOBER, formCode: 'SgG'});

    expect(result).toMatchObject({isCorrect: false, typedFormCode: 'SgP'});
  });

  test.each(['', '-', '.*'])('includes %j', answer => {
    const result = checkAnswer(answer, {forms: MAJA, formCode: 'SgG'});

    expect(result.isCorrect).toBe(false);
  });
});

test('lists the regular plural before the rare short one', () => {
  const forms = parseFormList('PlG=majade, PlIn=majus, PlIn=majades');

  const result = checkAnswer('', {forms, formCode: 'PlIn'});

  expect(result.acceptedAnswers).toEqual(['majades', 'majus']);
});
