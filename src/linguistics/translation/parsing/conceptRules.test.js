import {createSampleTranslator} from '../../../../test/support/createSampleTranslator.js';

const {translateText} = createSampleTranslator();

test.each`
  rule                                   | text                                  | expected
  ${'than'}                              | ${'Kohv on parem kui vesi.'}          | ${'The coffee is better than water.'}
  ${'as'}                                | ${'Ta on sama vana kui mina.'}        | ${'He/she is as old as me.'}
  ${'how'}                               | ${'Kui vana sa oled?'}                | ${'How old are you?'}
  ${'when'}                              | ${'Kui ta tuli, ma magasin.'}         | ${'When he/she came, I slept.'}
  ${'howMuch'}                           | ${'Kui palju see maksab?'}            | ${'How much does this cost?'}
  ${'howMany'}                           | ${'Mitu last teil on?'}               | ${'How many children do you have?'}
  ${'many'}                              | ${'Tal on palju sõpru.'}              | ${'He/she has many friends.'}
  ${'inOrderTo'}                         | ${'Ma töötan, et elada.'}             | ${'I work in order to live.'}
  ${'no'}                                | ${'Ei, ma ei tule.'}                  | ${'No, I do not come.'}
  ${'everything'}                        | ${'Kõik on hea.'}                     | ${'Everything is good.'}
  ${'everyone'}                          | ${'Kõik tulevad.'}                    | ${'All come.'}
  ${'nobody, and a later negative word'} | ${'Keegi ei tea midagi.'}             | ${'Nobody knows anything.'}
  ${'nothing'}                           | ${'Ma ei tea mitte midagi.'}          | ${'I know nothing.'}
  ${'never'}                             | ${'Ta ei helista kunagi.'}            | ${'He/she never calls.'}
  ${'more'}                              | ${'Ma tahan veel kohvi.'}             | ${'I want more coffee.'}
  ${'only'}                              | ${'Mul on vaid üks vend.'}            | ${'I only have one brother.'}
  ${'yet'}                               | ${'Ta ei ole veel tulnud.'}           | ${'He/she has not yet come.'}
  ${'which'}                             | ${'See on maja, mis mulle meeldib.'}  | ${'This is a house, which I like.'}
  ${'own'}                               | ${'See on minu oma auto.'}            | ${'This is my own car.'}
  ${'namedLanguage'}                     | ${'Ma räägin vene keelt.'}            | ${'I speak Russian.'}
  ${'afterPeriod'}                       | ${'Rong tuleb kümne minuti pärast.'}  | ${'The train comes in ten minutes.'}
  ${'within'}                            | ${'Vastake kolme päeva jooksul.'}     | ${'Answer within three days.'}
  ${'atWhatTime'}                        | ${'Mis kell sa tuled?'}               | ${'At what time do you come?'}
  ${'halfHourBefore'}                    | ${'Ma tulen pool kaheksa.'}           | ${'I come half an hour before eight.'}
  ${'upTo'}                              | ${'Toetus on kuni 50%.'}              | ${'The support is up to 50%.'}
  ${'questionParticle'}                  | ${'Ega sa ei tea?'}                   | ${'Do you not know?'}
  ${'both and asWellAs'}                 | ${'Ma ostan nii leiba kui ka piima.'} | ${'I buy both bread and milk.'}
  ${'and'}                               | ${'Ta on haige ega tule.'}            | ${'He/she is ill and does not come.'}
  ${'once'}                              | ${'Ma ujun kord nädalas.'}            | ${'I swim once per week.'}
  ${'timeRange'}                         | ${'Ma töötan kella 9-15.'}            | ${'I work from 9 to 15.'}
  ${'omitted'}                           | ${'Tule kella kuueks!'}               | ${'Come by six!'}
`('$rule: $text', async ({text, expected}) => {
  expect(await translateText(text)).toBe(expected);
});
