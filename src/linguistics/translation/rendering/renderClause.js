import {getPersonalPronoun} from '../../analysis/persons.js';
import {isAdjective, isVerb} from '../../analysis/readings.js';
import {getOwnValue} from '../../tables.js';
import {
  hasLemma,
  isDestinationAdposition,
  isNegativeWord,
} from '../parsing/wordClasses.js';
import {assignEquivalents} from '../senses/assignEquivalents.js';
import {renderNounPhrase} from './renderNounPhrase.js';
import {renderNonFiniteVerb, renderVerbGroup} from './renderVerb.js';
import {renderWord} from './renderWord.js';
import {resolveSubject} from './resolveSubject.js';
import {createSegment} from './segments.js';

/**
 * Estonian shows a completed action by a whole object ("luges raamatu", read
 * the book through), a destination or a particle. Russian and Ukrainian use a
 * perfective verb.
 */
const isBounded = ({phrases, contentVerb, construction}) =>
  Boolean(contentVerb?.lemma.includes(' ')) ||
  phrases.some(
    phrase =>
      (phrase.relation === 'object' && phrase.case !== 'partitive') ||
      phrase.head.lemma === 'koju' ||
      isDestinationAdposition(phrase.adposition) ||
      (['illative', 'allative', 'translative'].includes(phrase.case) &&
        phrase !== construction?.experiencer),
  );

/** Returns every feature that a language may need to conjugate the verb. */
function getVerbForm(clause, {person, number, gender}) {
  const {verb, type, subject, words, construction} = clause;
  return {
    ...verb,
    person,
    number,
    gender,
    // "Who came?" keeps the order of a statement.
    isInverted: type === 'question' && subject?.slot !== 'questionWord',
    isSubordinate: type === 'subordinate',
    isCondition: words[0].lemma === 'kui' && !words[0].concept,
    isPurpose: words[0].concept === 'soThat',
    isBounded: verb.main === clause.contentVerb && isBounded(clause),
    isExistential: ['have', 'exist'].includes(construction?.name),
    hasNegativeWord: words.some(isNegativeWord),
  };
}

/** In "Maja on suur" (the house is big) the adjective agrees with the subject. */
function getPredicateAgreement(phrase, {clause, subject}) {
  const isPredicate =
    phrase.case === 'nominative' || phrase.relation === 'result';
  if (!isPredicate || !isAdjective(phrase.head)) return undefined;
  const describesNoun = clause.subject?.head.pos === 'noun';
  return {
    ...subject,
    isImpersonal: subject.gender === 'neuter' && !describesNoun,
  };
}

function renderVerbPhrase({head}, {grammar, clause}) {
  const followsModal =
    clause.construction?.isModal || hasLemma(clause.verb?.main, 'laskma');
  const form = {followsModal, isBounded: isBounded(clause)};
  return [createSegment(renderNonFiniteVerb(head, grammar, form), head)];
}

function renderPhrase(phrase, context) {
  const {grammar, clause} = context;
  const {head, modifiers} = phrase;
  if (phrase.isNominal) {
    const agreement = getPredicateAgreement(phrase, context);
    return renderNounPhrase({...phrase, agreement}, context);
  }
  if (isVerb(head)) return renderVerbPhrase(phrase, context);
  const segments = [...modifiers, head].map(word =>
    createSegment(renderWord(word, grammar), word),
  );
  if (phrase.slot !== 'questionParticle') return segments;
  return clause.type === 'question'
    ? [{...segments[0], text: grammar.concepts.questionParticle}]
    : [createSegment(grammar.concepts.whether, head)];
}

/** Returns the segments of clause in the word order of the target language. */
export function renderClause(clause, grammar) {
  assignEquivalents(clause, grammar);
  const {verb, phrases, contentVerb} = clause;
  const subject = resolveSubject(clause, grammar);
  const context = {
    grammar,
    clause,
    subject,
    subjectPronoun: getPersonalPronoun(subject),
    verbRelations: getOwnValue(
      grammar.verbRelations,
      contentVerb?.equivalent?.text,
    ),
  };
  const fixedSegments = {
    subject: [createSegment(subject.text)],
    ...(verb && renderVerbGroup(verb, getVerbForm(clause, subject), grammar)),
  };
  return grammar
    .getSlotOrder(clause)
    .flatMap(slot => [
      ...(fixedSegments[slot] ?? []),
      ...phrases
        .filter(phrase => phrase.slot === slot)
        .flatMap(phrase => renderPhrase(phrase, context)),
    ]);
}
