import {isMeasure, isTimeUnit} from '../../analysis/nounClasses.js';
import {
  agreesInCase,
  isAdjective,
  isModifier,
  isName,
  isNoun,
  isNumeral,
} from '../../analysis/readings.js';
import {splitWords} from '../../tables.js';
import {
  hasLemma,
  isDegreeAdverb,
  isPersonalPronoun,
  isQuantifier,
  isTimeAdverb,
} from './wordClasses.js';

const NOMINAL_POS = splitWords(
  'noun properNoun pronoun adjective numeral ordinal',
);

const getCase = word =>
  word.case === 'shortIllative' ? 'illative' : word.case;

const isNominalWord = word =>
  word.wordClass === 'nominal' || NOMINAL_POS.includes(word.pos);

/** A noun, or a word outside the dictionary that has a case ending. */
const takesModifiers = word =>
  isNoun(word) || (!word.pos && isNominalWord(word));

/** "eesti keel", "5. mai", "suletud uks" (closed door): no case ending. */
const isIndeclinableModifier = word =>
  !word.case &&
  (isAdjective(word) ||
    word.pos === 'ordinal' ||
    word.nonFinite === 'participle');

function modifiesHead(word, head) {
  // "mis kell" (at what time), "pool kaheksa" (half past seven)
  if (head.concept === 'atWhatTime' || word.concept === 'halfHourBefore') {
    return true;
  }
  if (!takesModifiers(head)) return false;
  // In "Mari Tammele" only the last name is declined.
  if (isName(word)) {
    return isName(head) && [null, 'nominative'].includes(word.case);
  }
  if (word.concept === 'own' || isIndeclinableModifier(word)) return true;
  return isModifier(word) && !isNumeral(word) && agreesInCase(word, head);
}

/** "väga suur" (very big), "kui vana" (how old). */
const gradesNextWord = (word, next) =>
  isDegreeAdverb(word) &&
  (isAdjective(next) || next.pos === 'adverb') &&
  !isTimeAdverb(next);

/** "venna auto" (the brother's car), "minu oma" (my own). */
const possessesHead = (word, head) =>
  (takesModifiers(head) || head.concept === 'own') &&
  !((isMeasure(word) || isTimeUnit(word)) && head.case === 'partitive') &&
  (word.lemma === 'oma' ||
    (word.case === 'genitive' && !isAdjective(word) && !isNumeral(word)));

/** In "üle tee poodi" (across the road to the shop) "tee" belongs to "üle". */
function endsWithGovernedGenitive(words) {
  const word = words.findLast(other => other.case !== 'genitive');
  return word?.position === 'preposition' && word.governedCase === 'genitive';
}

/** "kaks last" (two children) and "kahele lapsele" (to two children). */
const countsHead = (word, head) =>
  isQuantifier(word) &&
  takesModifiers(head) &&
  !word.textAfter &&
  (head.case === 'partitive' ||
    agreesInCase(word, head) ||
    (word.kind === 'number' && head.case !== 'nominative'));

/** "nii palju raha" (so much money), "umbes sada eurot" (about 100 euros). */
const gradesQuantifier = (word, quantifier) =>
  isNumeral(quantifier)
    ? hasLemma(word, 'umbes', 'vähemalt', 'peaaegu')
    : isDegreeAdverb(word);

/** "isikut tõendav dokument" (a document proving identity). */
const isParticipleWithComplement = (word, previous, head) =>
  word.nonFinite === 'participle' &&
  Boolean(previous) &&
  (previous.position === 'postposition' ||
    (isNoun(previous) &&
      !['nominative', 'genitive', head.case].includes(previous.case)));

/** "kell 9" (at 9 o'clock). */
const endsWithClockTime = words =>
  hasLemma(words.at(-2), 'kell') && isNumeral(words.at(-1));

function createPhrase(head) {
  return {
    head,
    isNominal: isNominalWord(head),
    case: isNominalWord(head) ? (getCase(head) ?? 'nominative') : null,
    modifiers: [],
    quantifiers: [],
    possessor: null,
    participle: null,
    adposition: null,
  };
}

function addQuantifier(phrase, word) {
  phrase.quantifiers.unshift(word);
  // The partitive after a numeral does not make the phrase an object.
  if (phrase.head.case === 'partitive') phrase.case = word.case ?? 'nominative';
}

/** Removes a head and the words that depend on it from the end of words. */
function popPhrase(words) {
  const phrase = createPhrase(words.pop());
  const {head, modifiers, quantifiers} = phrase;
  while (
    words.length > 0 &&
    !isPersonalPronoun(head) &&
    !endsWithClockTime(words)
  ) {
    const word = words.at(-1);
    if (countsHead(word, head)) {
      addQuantifier(phrase, words.pop());
    } else if (
      quantifiers.length > 0 &&
      gradesQuantifier(word, quantifiers[0])
    ) {
      quantifiers.unshift(words.pop());
    } else if (
      takesModifiers(head) &&
      isParticipleWithComplement(word, words.at(-2), head)
    ) {
      phrase.participle = {
        word: words.pop(),
        complement: popAdpositionalPhrase(words),
      };
    } else if (
      gradesNextWord(word, modifiers[0] ?? head) ||
      modifiesHead(word, head)
    ) {
      modifiers.unshift(words.pop());
    } else if (
      !phrase.possessor &&
      possessesHead(word, head) &&
      (head.case === 'genitive' || !endsWithGovernedGenitive(words)) &&
      (quantifiers.length === 0 || !isNoun(word))
    ) {
      phrase.possessor = popPhrase(words);
    } else {
      break;
    }
  }
  return phrase;
}

const isAdposition = word => word?.pos === 'adposition';

/** As popPhrase, with the adposition: "laua all", "enne tööd", "kell 9". */
function popAdpositionalPhrase(words) {
  const [previous, last] = [words.at(-2), words.at(-1)];
  if (
    isAdposition(last) &&
    last.position !== 'preposition' &&
    previous &&
    isNominalWord(previous)
  ) {
    const adposition = words.pop();
    return {...popPhrase(words), adposition};
  }
  if (endsWithClockTime(words)) {
    return {
      ...createPhrase(words.pop()),
      adposition: Object.assign(words.pop(), {concept: 'atClockTime'}),
    };
  }
  const phrase = popPhrase(words);
  const word = words.at(-1);
  const isPreposition =
    isAdposition(word) &&
    (word.position
      ? word.position === 'preposition'
      : words.at(-2)?.case !== 'genitive');
  if (phrase.isNominal && isPreposition) phrase.adposition = words.pop();
  return phrase;
}

/**
 * Groups adjacent words into phrases: {head, isNominal, case, modifiers,
 * quantifiers, possessor, participle, adposition}. An Estonian phrase ends with
 * its head, so words are read from the right.
 */
export function groupPhrases(words) {
  const remainingWords = [...words];
  const phrases = [];
  while (remainingWords.length > 0) {
    phrases.unshift(popAdpositionalPhrase(remainingWords));
  }
  return phrases;
}
