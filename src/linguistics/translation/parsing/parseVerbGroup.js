import {
  isCopula,
  isPastParticiple,
  isPredicate,
  isProhibitive,
  isVerb,
} from '../../analysis/readings.js';
import {createWordSet} from '../../tables.js';

// With these verbs "on" + -nud names a state: "on väsinud" is "is tired".
const STATE_VERBS = createWordSet('väsima pettuma üllatuma solvuma ehmuma');

const isNegator = word => word.lemma === 'ei' || isProhibitive(word);

/** Signs leave out "on" (is): "Parkimine keelatud" (Parking is forbidden). */
const endsNotice = (word, words) =>
  word.voice === 'impersonal' &&
  word === words.at(-1) &&
  words.some(other => other.case === 'nominative');

function findFiniteVerb(words, negator) {
  const verbs = words.filter(word => isVerb(word) && word !== negator);
  return (
    verbs.find(isPredicate) ??
    verbs.find(
      word => isPastParticiple(word) && (negator || endsNotice(word, words)),
    )
  );
}

/** "on maksnud" (has paid), "on maksmas" (is paying), "on maksmata" (is not paid). */
const completesCopula = word =>
  isPastParticiple(word) ||
  (word.nonFinite === 'supine' &&
    !isCopula(word) &&
    ['inessive', 'abessive'].includes(word.case));

/**
 * Returns the predicate of a clause, or null if it has no finite verb. In "ei
 * ole näinud" (has not seen), negator is "ei", auxiliary is "ole" and main is
 * "näinud".
 */
export function parseVerbGroup(words) {
  const negator = words.findLast(isNegator);
  const finite = findFiniteVerb(words, negator);
  if (!finite) return null;

  const complement = isCopula(finite)
    ? words.find(word => word !== finite && completesCopula(word))
    : undefined;
  const isNotice = !negator && !isPredicate(finite);
  const isUndone = complement?.case === 'abessive';
  const isPassive = isNotice || isUndone || complement?.voice === 'impersonal';
  const isProgressive = complement?.case === 'inessive';
  // "lähme" (let us go) has the morph code of "läheme" (we go).
  const isCommand =
    negator?.lemma === 'ära' || /^lähme$/i.test(words[0].surface);
  const mood = isCommand ? 'imperative' : finite.mood;
  // "teinuks" is the short form of "oleks teinud" (would have done).
  const isPastConditional = mood === 'conditional' && finite.tense === 'past';
  // "olen sündinud" is "I was born", not "I have been born".
  const isBirth =
    complement?.lemma === 'sündima' && isPastParticiple(complement);
  return {
    negator,
    auxiliary: complement && finite,
    main: complement ?? finite,
    mood: mood ?? 'indicative',
    tense:
      (finite.tense === 'past' && !isNotice) || isBirth ? 'past' : 'present',
    person: finite.person ?? negator?.person ?? null,
    number: finite.number ?? negator?.number ?? null,
    isNegative: (Boolean(negator) || finite.isNegative) !== isUndone,
    isPerfect:
      (Boolean(complement) && !isPassive && !isProgressive && !isBirth) ||
      isPastConditional,
    isState: STATE_VERBS.has(complement?.lemma),
    isProgressive,
    isPassive,
    isImpersonal: finite.voice === 'impersonal' && !isNotice,
  };
}
