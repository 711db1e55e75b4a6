import {createSampleTranslator} from '../../../../test/support/createSampleTranslator.js';

const {translateText} = createSampleTranslator();

test.each`
  rule                                             | text                              | expected
  ${'adds the pronoun that the verb ending shows'} | ${'Tulen homme.'}                 | ${'I come tomorrow.'}
  ${'shares the subject of coordinated verbs'}     | ${'Ta on haige ja ei tule.'}      | ${'He/she is ill and does not come.'}
  ${'repeats the subject in a subordinate clause'} | ${'Ta ütles, et ei tule.'}        | ${'He/she said that he/she does not come.'}
  ${'resumes the subject after a relative clause'} | ${'Mees, kes helistas, on arst.'} | ${'The man, who called, is a doctor.'}
  ${'adds "it" to a clause with no subject'}       | ${'Talvel on külm.'}              | ${'In the winter it is cold.'}
  ${'adds "one" to a general statement'}           | ${'Siit näeb merd.'}              | ${'From here one sees a sea.'}
  ${'adds "people" to an impersonal verb'}         | ${'Siin ei ujuta.'}               | ${'Here people do not swim.'}
  ${'resolves "oma" to the subject'}               | ${'Me müüme oma maja.'}           | ${'We sell our house.'}
  ${'resolves "ennast" to the subject'}            | ${'Ma pesen ennast.'}             | ${'I wash myself.'}
`('$rule: $text', async ({text, expected}) => {
  expect(await translateText(text)).toBe(expected);
});
