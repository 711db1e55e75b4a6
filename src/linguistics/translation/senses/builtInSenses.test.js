import {createSampleTranslator} from '../../../../test/support/createSampleTranslator.js';

const {getBreakdown, translateText} = createSampleTranslator();

test.each([
  [
    'each formula of a sentence',
    'ru',
    'Tere hommikust, kuidas läheb?',
    'Доброе утро, как дела?',
  ],
  ['another wording of a formula', 'de', 'Ilusat päeva!', 'Schönen Tag!'],
  [
    'the complement of a greeting',
    'en',
    'Tere tulemast Tartusse!',
    'Welcome to Tartu!',
  ],
  [
    'no greeting before a verb',
    'en',
    'Head reisi ei tule.',
    expect.not.stringMatching(/have a/i),
  ],
  [
    'no fixed clause inside a longer one',
    'en',
    'Mul on kiire auto.',
    'I have a fast car.',
  ],
  ['a built-in word', 'fr', 'Eesti', 'Estonie'],
])('translates %s', async (_, lang, text, expected) => {
  expect(await translateText(text, lang)).toEqual(expected);
});

test('keeps the own glosses of a formula that is not a headword', async () => {
  const {tokens} = await getBreakdown('Mis su nimi on');

  expect(tokens.map(({gloss}) => gloss)).toEqual([
    'what',
    'your',
    'name',
    'is',
  ]);
});
