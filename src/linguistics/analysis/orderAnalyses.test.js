import {orderAnalyses} from './orderAnalyses.js';

function getBestLemma(form, ...descriptions) {
  const analyses = descriptions.map(description => {
    const [lemma, cefr, formCode = null] = description.split(' ');
    return {lemma, cefr, formCode};
  });
  return orderAnalyses(analyses, form)[0].lemma;
}

test('prefers the word of the lower level', () => {
  expect(getBestLemma('poodi', 'pooma C1 IndIpfIps', 'pood A1 SgP')).toBe(
    'pood',
  );
});

test('prefers a finite verb between equally common words', () => {
  expect(getBestLemma('sai', 'sai A1 SgN', 'saama A1 IndIpfSg3')).toBe('saama');
});

test('prefers a less common word to a literary short plural', () => {
  expect(getBestLemma('mais', 'maa A1 PlIn', 'mai A2 SgIn')).toBe('mai');
});

test('prefers a singular to the plural partitive of another word', () => {
  expect(getBestLemma('arve', 'arv A1 PlP', 'arve A2 SgN')).toBe('arve');
});

test('prefers an adjective to a present participle', () => {
  expect(getBestLemma('sobiv', 'sobima A1 PtsPrPs', 'sobiv B1 SgN')).toBe(
    'sobiv',
  );
});

test('puts an analysis with no form last', () => {
  expect(getBestLemma('vanem', 'vanemad A1', 'vanem A2 SgN')).toBe('vanem');
});
