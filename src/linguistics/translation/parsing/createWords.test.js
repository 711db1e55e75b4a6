import {createSampleTranslator} from '../../../../test/support/createSampleTranslator.js';

const {translateText} = createSampleTranslator();

test.each`
  rule                                                  | text                       | expected
  ${'replaces a split phrasal verb by its meaning'}     | ${'Ma sain sinust aru.'}   | ${'I understood you.'}
  ${'gives a fixed phrase no preposition'}              | ${'Tere hommikust!'}       | ${'Good morning!'}
  ${'keeps a currency sign with its amount'}            | ${'Ma maksin 45 € eile.'}  | ${'I paid 45 € yesterday.'}
  ${'does not end a sentence at the dot of an ordinal'} | ${'Ta tuli 2020. aastal.'} | ${'He/she came in 2020.'}
  ${'moves quotes with their word'}                     | ${'Ma tahan „sind“ näha.'} | ${'I want to see „you“.'}
  ${'reads "palun" as "please"'}                        | ${'Palun istuge.'}         | ${'Please sit.'}
  ${'reads "ma palun" as a verb'}                       | ${'Ma palun abi.'}         | ${'I ask help.'}
  ${'reads "las" as "let"'}                             | ${'Las lapsed mängivad.'}  | ${'Let the children play.'}
`('$rule: $text', async ({text, expected}) => {
  expect(await translateText(text)).toBe(expected);
});
