import {createSampleTranslator} from '../../../../../test/support/createSampleTranslator.js';

const {translateText} = createSampleTranslator();

test.each`
  rule                                             | text                            | expected
  ${'conjugates a weak verb'}                      | ${'Sa töötad.'}                 | ${'Du arbeitest.'}
  ${'conjugates a strong verb'}                    | ${'Sa magad.'}                  | ${'Du schläfst.'}
  ${'builds the past'}                             | ${'Me tulime.'}                 | ${'Wir kamen.'}
  ${'puts the participle last'}                    | ${'Ma olen sind näinud.'}       | ${'Ich habe dich gesehen.'}
  ${'puts the infinitive last'}                    | ${'Ma tahan sind näha.'}        | ${'Ich will dich sehen.'}
  ${'separates a particle'}                        | ${'Ma helistan sulle.'}         | ${'Ich rufe dich an.'}
  ${'keeps the verb second after an adverb'}       | ${'Täna ma ei tööta.'}          | ${'Heute arbeite ich nicht.'}
  ${'puts the verb last in a subordinate clause'}  | ${'Ma tean, et sa oled haige.'} | ${'Ich weiß, dass du krank bist.'}
  ${'puts the verb first in a question'}           | ${'Kas te tulete?'}             | ${'Kommen Sie?'}
  ${'builds a polite command'}                     | ${'Oodake!'}                    | ${'Warten Sie!'}
  ${'builds the conditional'}                      | ${'Ma töötaksin.'}              | ${'Ich würde arbeiten.'}
  ${'gives a pronoun the case of its preposition'} | ${'Ma tulen sinuga.'}           | ${'Ich komme mit dir.'}
  ${'puts the person who feels in the dative'}     | ${'Mul on külm.'}               | ${'Mir ist kalt.'}
  ${'labels a plural'}                             | ${'Koerad magavad.'}            | ${'Hund (Pl.) schlafen.'}
`('$rule: $text', async ({text, expected}) => {
  expect(await translateText(text, 'de')).toBe(expected);
});
