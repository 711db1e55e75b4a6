import {createSampleTranslator} from '../../../../../test/support/createSampleTranslator.js';

const {translateText} = createSampleTranslator();

test.each`
  rule                                           | text                          | expected
  ${'omits the present copula'}                  | ${'Ma olen arst.'}            | ${'Я лікар.'}
  ${'conjugates the present'}                    | ${'Me elame suures majas.'}   | ${'Ми живемо у великому будинку.'}
  ${'agrees the past with the subject'}          | ${'Ema töötas.'}              | ${'Мати працювала.'}
  ${'opens a question with "чи"'}                | ${'Kas sa töötad?'}           | ${'Чи ти працюєш?'}
  ${'negates possession with the genitive'}      | ${'Tal pole aega.'}           | ${'У нього/неї немає часу.'}
  ${'conjugates a reflexive verb'}               | ${'Mulle meeldib muusika.'}   | ${'Мені подобається музика.'}
  ${'builds a gerund'}                           | ${'Ta sööb lugedes.'}         | ${'Він/вона їсть читаючи.'}
  ${'declines both words of an equivalent'}      | ${'Ma maksan üüri.'}          | ${'Я плачу орендну плату.'}
  ${'builds a plural command'}                   | ${'Oodake!'}                  | ${'Чекайте!'}
  ${'counts two with the nominative plural'}     | ${'Mul on kaks õde.'}         | ${'У мене є дві сестри.'}
  ${'gives an animate object the genitive form'} | ${'Ma näen venda.'}           | ${'Я бачу брата.'}
  ${'alternates a consonant in the locative'}    | ${'Ma olen apteegis.'}        | ${'Я в аптеці.'}
  ${'puts a language in the instrumental'}       | ${'Ma räägin eesti keelt.'}   | ${'Я говорю естонською мовою.'}
  ${'builds a superlative'}                      | ${'See on kõige parem arst.'} | ${'Це найкращий лікар.'}
`('$rule: $text', async ({text, expected}) => {
  expect(await translateText(text, 'uk')).toBe(expected);
});
