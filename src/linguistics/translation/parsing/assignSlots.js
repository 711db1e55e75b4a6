import {isAdjective, isCopula, isVerb} from '../../analysis/readings.js';
import {VERB_PARTICLES} from '../../function-words/adverbs.js';
import {findMatchingRule} from '../../tables.js';
import {hasCase, listPhraseWords} from './phrases.js';
import {
  hasLemma,
  isDegreeAdverb,
  isPersonalPronoun,
  isQuestionWord,
  isSentenceAdverb,
  isTimeAdverb,
  joinsConjuncts,
} from './wordClasses.js';

const isConnective = ({head}) =>
  ['conjunction', 'interjection'].includes(head.pos) && !isQuestionWord(head);

const isClauseInitial = (phrase, {phrases}) =>
  phrases.slice(0, phrases.indexOf(phrase)).every(isConnective);

const precedesVerb = ({head}, {verb, contentVerb}) =>
  head.index < (verb?.auxiliary ?? verb?.main ?? contentVerb).index;

export const isQuestionPhrase = (phrase, clause) =>
  isClauseInitial(phrase, clause) &&
  listPhraseWords(phrase).some(isQuestionWord);

/** "Toas on laud" (there is a table), "Täna on reede" (today is Friday). */
function isPostposedSubject(phrase, clause) {
  const {construction, verb, phrases, isInQuestion} = clause;
  if (construction) {
    return phrase === construction.theme && construction.name !== 'precipitate';
  }
  return (
    hasLemma(verb?.main, 'olema') &&
    !isInQuestion &&
    phrase === phrases.at(-1) &&
    phrases[0].slot === 'topic' &&
    !precedesVerb(phrase, clause)
  );
}

/** slot -> condition. Each language's table lists these slots in its order. */
const SLOT_RULES = {
  // aga (but), et (that), palun (please)
  opener: (phrase, clause) =>
    isConnective(phrase) &&
    isClauseInitial(phrase, clause) &&
    precedesVerb(phrase, clause),
  // "kas" opens a yes-or-no question.
  questionParticle: ({head}) =>
    head.lemma === 'kas' || head.concept === 'questionParticle',
  // kus (where), millise bussiga (by which bus)
  questionWord: isQuestionPhrase,
  subject: (phrase, clause) =>
    phrase === clause.construction?.experiencer ||
    (phrase.relation === 'subject' && !isPostposedSubject(phrase, clause)),
  // Ma palusin tal tulla. (I asked him to come.)
  causee: phrase =>
    phrase.case === 'adessive' &&
    ['object', 'indirectObject'].includes(phrase.relation),
  // On raske õppida. (It is hard to learn.)
  predicate: (phrase, {construction, contentVerb}) =>
    (isAdjective(phrase.head) &&
      phrase.case === 'nominative' &&
      !(isCopula(contentVerb) && contentVerb.nonFinite)) ||
    (phrase === construction?.theme &&
      ['age', 'have', 'exist'].includes(construction.name)),
  // mind (me)
  pronoun: ({head, relation}) =>
    isPersonalPronoun(head) && relation === 'object',
  // mulle (to me)
  indirectObject: ({relation}) => relation === 'indirectObject',
  object: (phrase, {construction}) =>
    phrase === construction?.theme ||
    ['subject', 'object', 'predicate'].includes(phrase.relation),
  infinitive: ({head}, {verb}) =>
    isVerb(head) && (head.nonFinite !== 'gerund' || !verb),
  // emale (to mother)
  recipient: ({relation}) => ['recipient', 'fromPerson'].includes(relation),
  // Täna ma ei tööta. (Today I do not work.)
  topic: (phrase, clause) =>
    Boolean(clause.verb) &&
    precedesVerb(phrase, clause) &&
    clause.phrases
      .slice(0, clause.phrases.indexOf(phrase))
      .every(({slot}) => ['opener', 'topic'].includes(slot)),
  // alati (always), and "väga" (very) of a participle
  adverb: ({head, modifiers}, {verb}) =>
    modifiers.length === 0 &&
    head.concept !== 'more' &&
    (isSentenceAdverb(head) ||
      (isDegreeAdverb(head) && Boolean(verb?.auxiliary))),
  // homme (tomorrow), enam (any more)
  time: ({head}) => isTimeAdverb(head) || head.lemma === 'enam',
  // välja (out)
  particle: ({head, isNominal}) =>
    !isNominal && Object.hasOwn(VERB_PARTICLES, head.lemma),
};

/** Returns the earlier phrase that phrase must stay next to, if any. */
function findAnchor(phrase, previous, phrases) {
  // ema ja isa (mother and father)
  if (phrase.firstConjunct) return phrase.firstConjunct;
  // Kui palju sul sõpru on? (How many friends do you have?)
  const quantity = phrases.find(({head}) =>
    ['howMany', 'howMuch'].includes(head.concept),
  );
  if (quantity && phrase.head.pos === 'noun' && hasCase(phrase, 'partitive')) {
    return quantity;
  }
  // klaas vett (a glass of water), buss nr 5, suurem kui maja (bigger than a house)
  const isAttached =
    ['measured', 'label'].includes(phrase.relation) ||
    phrase.head.lemma === 'nr' ||
    (hasLemma(previous?.head, 'kui', 'nagu') && previous.slot !== 'opener');
  return isAttached ? previous : undefined;
}

/**
 * Sets slot on each phrase of clause. Without a verb every phrase is in the
 * slot "rest", which keeps the Estonian order.
 */
export function assignSlots(clause) {
  const {phrases, contentVerb} = clause;
  phrases.forEach((phrase, index) => {
    const previous = phrases[index - 1];
    const slot =
      contentVerb &&
      (findAnchor(phrase, previous, phrases)?.slot ??
        findMatchingRule(SLOT_RULES, phrase, clause));
    phrase.slot = slot ?? 'rest';
    // "ja" (and) moves with the phrase after it.
    if (
      previous?.head.concept === 'both' ||
      (index > 1 && joinsConjuncts(previous.head))
    ) {
      previous.slot = phrase.slot;
    }
  });
}
