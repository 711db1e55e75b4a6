import {createSampleTranslator} from '../../../../test/support/createSampleTranslator.js';

const {translateText} = createSampleTranslator({
  extraEntries: `
sündima | verb | A1
  forms: sündima, sündida, sünnin, sünnitud
  sense: be born`,
});

test.each`
  rule                                                         | text                          | expected
  ${'negates the present'}                                     | ${'Ta ei tööta.'}             | ${'He/she does not work.'}
  ${'negates the past'}                                        | ${'Ta ei töötanud.'}          | ${'He/she did not work.'}
  ${'reads "pole" as a negated copula'}                        | ${'Ta pole haige.'}           | ${'He/she is not ill.'}
  ${'reads "olema" with -nud as the perfect'}                  | ${'Ma olen seda näinud.'}     | ${'I have seen it.'}
  ${'reads the past of "olema" with -nud as the past perfect'} | ${'Ta oli tulnud.'}           | ${'He/she had come.'}
  ${'reads "olema" with -tud as the passive'}                  | ${'Arve on makstud.'}         | ${'The bill is paid.'}
  ${'reads "olema" with -mata as a negated passive'}           | ${'Leping on lugemata.'}      | ${'The contract is not read.'}
  ${'reads "olema" with -mas as the progressive'}              | ${'Laps on söömas.'}          | ${'The child is eating.'}
  ${'supplies the copula of a sign'}                           | ${'Parkimine keelatud!'}      | ${'Parking is forbidden!'}
  ${'reads "ärge" as a negative command'}                      | ${'Ärge jookske!'}            | ${'Do not run!'}
  ${'reads "lähme" as a suggestion'}                           | ${'Lähme kinno!'}             | ${'Let us go to the cinema!'}
  ${'keeps the conditional'}                                   | ${'Ma tuleksin.'}             | ${'I would come.'}
  ${'reads the perfect of "be born" as the past'}              | ${'Ma olen sündinud Tartus.'} | ${'I was born in Tartu.'}
`('$rule: $text', async ({text, expected}) => {
  expect(await translateText(text)).toBe(expected);
});
