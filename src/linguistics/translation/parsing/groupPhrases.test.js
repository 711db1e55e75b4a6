import {createSampleTranslator} from '../../../../test/support/createSampleTranslator.js';

const {translateText} = createSampleTranslator();

test.each`
  rule                                                       | text                                 | expected
  ${'gives an adjective and its noun one preposition'}       | ${'Me elame suures majas.'}          | ${'We live in the big house.'}
  ${'keeps a degree adverb with its adjective'}              | ${'See on väga hea raamat.'}         | ${'This is a very good book.'}
  ${'nests possessors'}                                      | ${'See on minu venna auto.'}         | ${"This is my brother's car."}
  ${'pluralizes a noun after a numeral'}                     | ${'Ma ostsin kolm õuna.'}            | ${'I bought three apples.'}
  ${'keeps an approximation with its numeral'}               | ${'Pilet maksab umbes kümme eurot.'} | ${'The ticket costs about ten euros.'}
  ${'moves a postposition in front'}                         | ${'Kass magab laua all.'}            | ${'The cat sleeps under the table.'}
  ${'attaches a preposition'}                                | ${'Ta tuli ilma autota.'}            | ${'He/she came without the car.'}
  ${'keeps a genitive with its preposition'}                 | ${'Ta läks üle tee poodi.'}          | ${'He/she went over the road to the shop.'}
  ${'reads "kell" before a number as a time'}                | ${'Kontsert algab kell 18.00.'}      | ${'The concert begins at 18.00.'}
  ${'moves a participle and its complement behind the noun'} | ${'Raamatut lugev laps istub.'}      | ${'The child reading a book sits.'}
  ${'does not make a period the owner of a partitive'}       | ${'Ma jõin terve päeva vett.'}       | ${'I drank water the whole day.'}
`('$rule: $text', async ({text, expected}) => {
  expect(await translateText(text)).toBe(expected);
});
