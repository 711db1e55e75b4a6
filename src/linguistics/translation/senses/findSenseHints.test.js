import {createSampleTranslator} from '../../../../test/support/createSampleTranslator.js';

const {translateText} = createSampleTranslator();

test.each`
  rule                                       | text                          | expected
  ${'a thing costs'}                         | ${'Pilet maksab kaks eurot.'} | ${'The ticket costs two euros.'}
  ${'a person pays'}                         | ${'Ema maksab kaks eurot.'}   | ${'Mother pays two euros.'}
  ${'a possessed "naine" is a wife'}         | ${'Minu naine laulab.'}       | ${'My wife sings.'}
  ${'"tundma" with a person is to know'}     | ${'Ma tunnen teda.'}          | ${'I know him/her.'}
  ${'"ütlema" with a listener is to tell'}   | ${'Ütle mulle!'}              | ${'Tell me!'}
  ${'"tegema" with a product is to make'}    | ${'Ema teeb suppi.'}          | ${'Mother makes soup.'}
  ${'"tegema" with a pronoun is to do'}      | ${'Mida sa teed?'}            | ${'What do you do?'}
  ${'"püüdma" with an infinitive is to try'} | ${'Ma püüan aidata.'}         | ${'I try to help.'}
  ${'a thing that is "kallis" is expensive'} | ${'Pilet on kallis.'}         | ${'The ticket is expensive.'}
  ${'"terve" as a predicate is healthy'}     | ${'Laps on terve.'}           | ${'The child is healthy.'}
  ${'"lõuna" as a direction is the south'}   | ${'Linnud lähevad lõunasse.'} | ${'The birds go to the south.'}
`('$rule: $text', async ({text, expected}) => {
  expect(await translateText(text)).toBe(expected);
});
