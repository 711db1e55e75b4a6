import {createSampleTranslator} from '../../../../test/support/createSampleTranslator.js';

const {translateText} = createSampleTranslator({
  extraEntries: `
tohtima | verb | A1
  forms: tohtima, tohtida, tohin, tohitud
  sense: may`,
});

test.each`
  rule                                        | text                           | expected
  ${'have'}                                   | ${'Mul on auto.'}              | ${'I have a car.'}
  ${'have, in the past'}                      | ${'Tal oli kaks koera.'}       | ${'He/she had two dogs.'}
  ${'need'}                                   | ${'Mul on abi vaja.'}          | ${'I need help.'}
  ${'need, with an infinitive'}               | ${'Mul on vaja piima osta.'}   | ${'I need to buy milk.'}
  ${'feel'}                                   | ${'Mul on külm.'}              | ${'I am cold.'}
  ${'age'}                                    | ${'Laps on kuus aastat vana.'} | ${'The child is six years old.'}
  ${'like'}                                   | ${'Talle meeldivad kassid.'}   | ${'He/she likes cats.'}
  ${'exist'}                                  | ${'Toas on kaks akent.'}       | ${'In the room there are two windows.'}
  ${'exist, on a thing that is not an owner'} | ${'Laual on raamat.'}          | ${'On the table there is a book.'}
  ${'become'}                                 | ${'Temast sai arst.'}          | ${'He/she became a doctor.'}
  ${'precipitate'}                            | ${'Sajab lund.'}               | ${'Snow falls.'}
  ${'necessary'}                              | ${'Teil tuleb oodata.'}        | ${'You must wait.'}
  ${'necessary, for anyone'}                  | ${'Siin peab ootama.'}         | ${'Here one must wait.'}
  ${'permitted'}                              | ${'Siin võib ujuda.'}          | ${'Here one may swim.'}
  ${'possible'}                               | ${'Siin saab maksta.'}         | ${'Here one can pay.'}
  ${'must'}                                   | ${'Ma pean minema.'}           | ${'I must go.'}
  ${'needNot'}                                | ${'Sa ei pea tulema.'}         | ${'You do not have to come.'}
  ${'can'}                                    | ${'Ma saan tulla.'}            | ${'I can come.'}
  ${'may'}                                    | ${'Sa ei tohi tulla.'}         | ${'You may not come.'}
  ${'knowHow'}                                | ${'Ma oskan ujuda.'}           | ${'I can swim.'}
  ${'no modal without an infinitive'}         | ${'Ma sain kirja.'}            | ${'I got a letter.'}
  ${'wouldLike'}                              | ${'Ma tahaksin magada.'}       | ${'I would like to sleep.'}
  ${'exist, in a question'}                   | ${'Kas siin on apteek?'}       | ${'Is there a pharmacy here?'}
`('$rule: $text', async ({text, expected}) => {
  expect(await translateText(text)).toBe(expected);
});
