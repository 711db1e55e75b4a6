import {createLemmaTest, isNoun} from './readings.js';

/** Every weekday but "reede" (Friday) ends in "päev" (day). Also "weekend". */
export const isDay = word =>
  isNoun(word) && /(päev|reede|nädalavahetus)$/.test(word.lemma);

export const isMonth = createLemmaTest(
  'jaanuar veebruar märts aprill mai juuni juuli august september oktoober',
  'november detsember',
);

/** morning, evening, night, spring, summer, autumn, winter */
export const isCyclicPeriod = createLemmaTest(
  'hommik õhtu öö kevad suvi sügis talv',
);

/** second, minute, hour, day, 24 hours, week, month, year, century */
export const isTimeUnit = createLemmaTest(
  'sekund minut tund päev ööpäev nädal kuu aasta sajand',
);

/** A unit of time, "aeg" (time) or "hetk" (moment). */
export const isTimeSpan = word =>
  isTimeUnit(word) || ['aeg', 'hetk'].includes(word?.lemma);

export const isTimeNoun = word =>
  isDay(word) || isMonth(word) || isCyclicPeriod(word) || isTimeUnit(word);

/** glass, cup, bottle, pack, bag, piece, kilo, gram, litre, amount, part */
export const isMeasure = createLemmaTest(
  'klaas tass pudel pakk kott tükk kilo gramm liiter hulk osa',
);

/** much, little, more, less, a little (three), enough, several, a couple, half */
export const isQuantityWord = createLemmaTest(
  'palju vähe rohkem vähem natuke veidi pisut piisavalt mitu paar pool',
);
