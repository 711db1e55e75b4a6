import {createSampleTranslator} from '../../../../../test/support/createSampleTranslator.js';

const {translateText} = createSampleTranslator();

test.each`
  rule                                                       | text                                   | expected
  ${'uses "an" before a vowel'}                              | ${'Ma söön õuna.'}                     | ${'I eat an apple.'}
  ${'uses "a" before a vowel letter with a consonant sound'} | ${'See on ülikool.'}                   | ${'This is a university.'}
  ${'gives a mass noun no indefinite article'}               | ${'Ma joon vett.'}                     | ${'I drink water.'}
  ${'gives a unique thing the definite article'}             | ${'See on viimane buss.'}              | ${'This is the last bus.'}
  ${'uses "any" for what does not exist'}                    | ${'Poes ei ole piima.'}                | ${'In the shop there is not any milk.'}
  ${'puts a bare possessor before its head'}                 | ${'Toa uks on valge.'}                 | ${'The room door is white.'}
  ${'puts a modified possessor behind its head'}             | ${'Selle toa uks on valge.'}           | ${'The door of this room is white.'}
  ${'puts "all" before a possessive'}                        | ${'Kõik minu sõbrad tulid.'}           | ${'All my friends came.'}
  ${'inflects the first word of a verb phrase'}              | ${'Ta otsis tööd.'}                    | ${'He/she looked for work.'}
  ${'doubles a final consonant'}                             | ${'Ta on ujumas.'}                     | ${'He/she is swimming.'}
  ${'paraphrases a modal in the past'}                       | ${'Ma pidin ootama.'}                  | ${'I had to wait.'}
  ${'uses "should" for a conditional "must"'}                | ${'Sa peaksid magama.'}                | ${'You should sleep.'}
  ${'uses the past in an unreal condition'}                  | ${'Kui ma teaksin, siis ma tuleksin.'} | ${'If I knew, then I would come.'}
  ${'writes "cannot" as one word'}                           | ${'Ma ei saa tulla.'}                  | ${'I cannot come.'}
  ${'adds the preposition that a verb needs'}                | ${'Ma ootan sind.'}                    | ${'I wait for you.'}
  ${'does not repeat a preposition'}                         | ${'Ma olen pärit Ukrainast.'}          | ${'I am originally from Ukraine.'}
  ${'builds a superlative'}                                  | ${'See on kõige parem raamat.'}        | ${'This is the best book.'}
  ${'translates an age adjective'}                           | ${'Mul on 5-aastane laps.'}            | ${'I have a 5-year-old child.'}
  ${'adds the suffix of an ordinal'}                         | ${'Ta tuli 21. päeval.'}               | ${'He/she came on the 21st day.'}
`('$rule: $text', async ({text, expected}) => {
  expect(await translateText(text)).toBe(expected);
});
