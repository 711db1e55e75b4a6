import {createLemmaTest, isCopula, isVerb} from './readings.js';

/** The subject moves to a place: "minema" (go), "sõitma" (drive). */
export const isMotionVerb = createLemmaTest(
  'minema tulema sõitma jõudma jääma kolima astuma jooksma lendama reisima',
  'sattuma kukkuma vajuma ronima saabuma sisenema pääsema hüppama',
  'kõndima jalutama liikuma ujuma',
);

/** The object is moved to a place: "panema" (put), "viima" (take). */
export const isTransferVerb = createLemmaTest(
  'panema viima tooma saatma viskama jätma kutsuma pistma',
);

/** give, take, buy, find, book, order, submit, add */
const isOtherObjectVerb = createLemmaTest(
  'andma võtma ostma leidma broneerima tellima esitama lisama',
);

/** True if the verb, with any particle, is incomplete without an object. */
export function requiresObject({lemma}) {
  const verb = {lemma: lemma.replace(/^(ära|kaasa|tagasi) /, '')};
  return isTransferVerb(verb) || isOtherObjectVerb(verb);
}

/** The subject stays in a place: "seisma" (stand), "istuma" (sit). */
const isPositionVerb = createLemmaTest('asuma istuma seisma lamama magama');

const isTransitiveInUma = createLemmaTest(
  'kutsuma paluma pakkuma uskuma katsuma tasuma koguma siduma rikkuma suruma',
);

/** The suffix -u- makes a verb intransitive: "muutma" (change it), "muutuma". */
const isReflexiveVerb = reading =>
  /[^u]uma$/.test(reading.lemma) && !isTransitiveInUma(reading);

/** The dictionary does not mark transitivity, so any other verb may have an object. */
export const isTransitive = reading =>
  isVerb(reading) &&
  ![isCopula, isMotionVerb, isPositionVerb, isReflexiveVerb].some(isInClass =>
    isInClass(reading),
  );
