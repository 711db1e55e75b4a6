import {createSampleTranslator} from '../../../../../test/support/createSampleTranslator.js';

const {translateText} = createSampleTranslator();

test.each`
  rule                                           | text                          | expected
  ${'conjugates the present'}                    | ${'Me töötame.'}              | ${'Nous travaillons.'}
  ${'builds the past with "avoir"'}              | ${'Ma töötasin.'}             | ${"J'ai travaillé."}
  ${'builds the past with "être"'}               | ${'Sa tulid eile.'}           | ${'Tu es venu hier.'}
  ${'uses the imperfect for a state'}            | ${'Ma olin haige.'}           | ${"J'étais malade."}
  ${'builds the conditional'}                    | ${'Me tuleksime.'}            | ${'Nous viendrions.'}
  ${'surrounds the auxiliary with the negation'} | ${'Ma ei töötanud.'}          | ${"Je n'ai pas travaillé."}
  ${'omits "pas" with a negative word'}          | ${'Ma ei tea midagi.'}        | ${'Je ne sais rien.'}
  ${'opens a question with "est-ce que"'}        | ${'Kas sa töötad?'}           | ${'Est-ce que tu travailles?'}
  ${'puts a pronoun before the finite verb'}     | ${'Ma näen sind.'}            | ${'Je te vois.'}
  ${'puts a pronoun before its infinitive'}      | ${'Ma tahan sind näha.'}      | ${'Je veux te voir.'}
  ${'puts an adjective behind its noun'}         | ${'Mul on kaks musta koera.'} | ${"J'ai deux chiens noirs."}
  ${'tells "need not" from "must not"'}          | ${'Sa ei pea tulema.'}        | ${"Tu n'as pas besoin de venir."}
  ${'expresses existence'}                       | ${'Siin on kolm raamatut.'}   | ${'Ici il y a trois livres.'}
  ${'builds a superlative'}                      | ${'See on kõige parem.'}      | ${'Cela est le meilleur.'}
`('$rule: $text', async ({text, expected}) => {
  expect(await translateText(text, 'fr')).toBe(expected);
});
