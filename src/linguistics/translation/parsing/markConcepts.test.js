import {createSampleTranslator} from '../../../../test/support/createSampleTranslator.js';

const {translateText} = createSampleTranslator();

test('translates a case form with no modifier as one adverb', async () => {
  expect(await translateText('Me ujume suvel.', 'uk')).toBe(
    'Ми плаваємо улітку.',
  );
});

test('keeps the noun of such a form when it has a modifier', async () => {
  expect(await translateText('Ta on minu kodus.')).toBe(
    'He/she is in my home.',
  );
});
