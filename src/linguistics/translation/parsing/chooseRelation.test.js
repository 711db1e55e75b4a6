import {createSampleTranslator} from '../../../../test/support/createSampleTranslator.js';

const {translateText} = createSampleTranslator();

test.each`
  rule                                 | text                                 | expected
  ${'measured'}                        | ${'Anna mulle klaas vett.'}          | ${'Give me a glass of water.'}
  ${'adverbial'}                       | ${'Ma jooksen igal hommikul.'}       | ${'I run every morning.'}
  ${'duration'}                        | ${'Ma ootasin kaks tundi.'}          | ${'I waited for two hours.'}
  ${'into'}                            | ${'Ta läks poodi.'}                  | ${'He/she went to the shop.'}
  ${'ontoSurface'}                     | ${'Pane raamat lauale.'}             | ${'Put the book on the table.'}
  ${'per'}                             | ${'Ma töötan kaheksa tundi päevas.'} | ${'I work for eight hours per day.'}
  ${'than'}                            | ${'Sa oled minust parem.'}           | ${'You are better than me.'}
  ${'among'}                           | ${'Ma näen üht neist.'}              | ${'I see one of them.'}
  ${'since and until'}                 | ${'Ma töötan hommikust õhtuni.'}     | ${'I work from the morning until the evening.'}
  ${'outOf'}                           | ${'Ta tuli poest.'}                  | ${'He/she came from the shop.'}
  ${'recipient'}                       | ${'Ma kirjutan arstile.'}            | ${'I write to the doctor.'}
  ${'onDay'}                           | ${'Ta tuleb reedel.'}                | ${'He/she comes on Friday.'}
  ${'inCyclicPeriod'}                  | ${'Me ujume suvel.'}                 | ${'We swim in the summer.'}
  ${'atEvent'}                         | ${'Isa on tööl.'}                    | ${'Father is at work.'}
  ${'fromPerson'}                      | ${'Ma sain sõbralt kirja.'}          | ${'I got a letter from the friend.'}
  ${'forPeriod'}                       | ${'Ta tuli kaheks päevaks.'}         | ${'He/she came for two days.'}
  ${'deadline'}                        | ${'Makske reedeks.'}                 | ${'Pay by Friday.'}
  ${'result'}                          | ${'Ta sai arstiks.'}                 | ${'He/she became a doctor.'}
  ${'as'}                              | ${'Ta töötab õpetajana.'}            | ${'He/she works as a teacher.'}
  ${'without'}                         | ${'Ma joon kohvi suhkruta.'}         | ${'I drink coffee without sugar.'}
  ${'means'}                           | ${'Ma maksan kaardiga.'}             | ${'I pay by card.'}
  ${'a case that the verb governs'}    | ${'Me rääkisime ilmast.'}            | ${'We spoke about the weather.'}
  ${'deadline, as a part of a period'} | ${'Makske kuu viimaseks päevaks.'}   | ${'Pay by the last day of the month.'}
  ${'label'}                           | ${'Buss nr 5 tuleb.'}                | ${'The bus number 5 comes.'}
`('$rule: $text', async ({text, expected}) => {
  expect(await translateText(text)).toBe(expected);
});
