import {createSampleTranslator} from '../../../../test/support/createSampleTranslator.js';

const {translateText} = createSampleTranslator();

test.each`
  rule                                              | text                           | expected
  ${'inverts a question that starts with "kas"'}    | ${'Kas sa tuled?'}             | ${'Do you come?'}
  ${'inverts a question that starts with its verb'} | ${'Oled sa haige?'}            | ${'Are you ill?'}
  ${'does not invert a question about the subject'} | ${'Kes helistas?'}             | ${'Who called?'}
  ${'does not invert an embedded question'}         | ${'Kas sa tead, kus ta elab?'} | ${'Do you know where he/she lives?'}
  ${'reads "kas" in a statement as "whether"'}      | ${'Ma ei tea, kas ta tuleb.'}  | ${'I do not know whether he/she comes.'}
  ${'translates each sentence on its own'}          | ${'Ta magab. Kas sa tuled?'}   | ${'He/she sleeps. Do you come?'}
`('$rule: $text', async ({text, expected}) => {
  expect(await translateText(text)).toBe(expected);
});
