import {createSampleTranslator} from '../../../../../test/support/createSampleTranslator.js';

const {translateText} = createSampleTranslator({
  extraEntries: `
kirjutama | verb | A1
  forms: kirjutama, kirjutada, kirjutan, kirjutatud
  sense: write | писать, написать`,
});

test.each`
  rule                                                      | text                            | expected
  ${'omits the present copula'}                             | ${'Ma olen arst.'}              | ${'Я врач.'}
  ${'conjugates the present'}                               | ${'Me elame suures majas.'}     | ${'Мы живём в большом доме.'}
  ${'agrees the past with the subject'}                     | ${'Ema töötas.'}                | ${'Мать работала.'}
  ${'uses the perfective for a whole object'}               | ${'Ma kirjutasin raamatu.'}     | ${'Я написал книгу.'}
  ${'uses the imperfective for a partitive object'}         | ${'Ma kirjutasin raamatut.'}    | ${'Я писал книгу.'}
  ${'builds the conditional'}                               | ${'Ma töötaksin.'}              | ${'Я работал бы.'}
  ${'builds a negative command'}                            | ${'Ärge oodake!'}               | ${'Не ждите!'}
  ${'agrees a passive participle'}                          | ${'Raamat on kirjutatud.'}      | ${'Книга написана.'}
  ${'uses a reflexive passive when no perfective is known'} | ${'Parkimine on keelatud.'}     | ${'Парковка запрещается.'}
  ${'builds a gerund'}                                      | ${'Ta sööb lugedes.'}           | ${'Он/она ест читая.'}
  ${'builds a present participle'}                          | ${'Raamatut lugev laps istub.'} | ${'Ребёнок читающий книгу сидит.'}
  ${'expresses possession'}                                 | ${'Mul on koer.'}               | ${'У меня есть собака.'}
  ${'negates possession with the genitive'}                 | ${'Tal pole aega.'}             | ${'У него/неё нет времени.'}
  ${'puts the person who needs in the dative'}              | ${'Mul on abi vaja.'}           | ${'Мне нужна помощь.'}
  ${'agrees "должен" with the subject'}                     | ${'Me peame ootama.'}           | ${'Мы должны ждать.'}
  ${'uses "нельзя" for what is not permitted'}              | ${'Siin ei või ujuda.'}         | ${'Здесь нельзя плавать.'}
  ${'gives an animate object the genitive form'}            | ${'Ma näen venda.'}             | ${'Я вижу брата.'}
  ${'counts two with the genitive singular'}                | ${'Mul on kaks õde.'}           | ${'У меня есть две сестры.'}
  ${'counts five with the genitive plural'}                 | ${'Ma olen 25 aastat vana.'}    | ${'Мне 25 лет.'}
  ${'puts a possessor behind its head'}                     | ${'See on minu venna koer.'}    | ${'Это собака моего брата.'}
  ${'tells a location from a destination'}                  | ${'Kass läks laua alla.'}       | ${'Кошка пошла под стол.'}
  ${'puts "ли" behind the verb'}                            | ${'Ma ei tea, kas sa töötad.'}  | ${'Я не знаю, работаешь ли ты.'}
  ${'transliterates and declines a name'}                   | ${'Ma helistan Olenale.'}       | ${'Я звоню Олене.'}
  ${'uses "на" with a week'}                                | ${'Sel nädalal ma töötan.'}     | ${'На этой неделе я работаю.'}
  ${'agrees the verb with a noun that has no singular'}     | ${'Raha tuli.'}                 | ${'Деньги пришли.'}
`('$rule: $text', async ({text, expected}) => {
  expect(await translateText(text, 'ru')).toBe(expected);
});
