import {createSampleTranslator} from '../../../../test/support/createSampleTranslator.js';

const {translateText} = createSampleTranslator();

test.each`
  rule                                                             | text                           | expected
  ${'finds a subject behind the verb'}                             | ${'Täna loeb laps raamatut.'}  | ${'Today the child reads a book.'}
  ${'reads the nominative of a command as its object'}             | ${'Võta raamat!'}              | ${'Take the book!'}
  ${'gives a singular verb no plural subject'}                     | ${'Ta tuli ja ostis õunad.'}   | ${'He/she came and bought apples.'}
  ${'reads the partitive of an absent person as the subject'}      | ${'Teda ei ole kodus.'}        | ${'He/she is not at home.'}
  ${'reads a genitive as the object of a verb that has no other'}  | ${'Ma viin lapse lasteaeda.'}  | ${'I take a child to the kindergarten.'}
  ${'makes coordinated subjects plural'}                           | ${'Ema ja isa on kodus.'}      | ${'Mother and father are at home.'}
  ${'makes the object of an impersonal verb the subject'}          | ${'Maja müüdi eile.'}          | ${'The house was sold yesterday.'}
  ${'gives a second-person verb no noun as its subject'}           | ${'Raamatud saate homme.'}     | ${'You get books tomorrow.'}
  ${'reads a partitive as the subject of a negated "happen"'}      | ${'Kontserti ei toimu.'}       | ${'The concert does not happen.'}
  ${'reads a genitive before a postposition phrase as the object'} | ${'Ma tellin auto maja ette.'} | ${'I order a car in front of the house.'}
`('$rule: $text', async ({text, expected}) => {
  expect(await translateText(text)).toBe(expected);
});
