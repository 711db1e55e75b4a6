import {isVerb} from '../../analysis/readings.js';
import {hasLemma, isAdjective} from '../parsing/wordClasses.js';
import {getPersonalPronoun} from '../persons.js';
import {findSenseHint} from '../senses/findSenseHint.js';
import {getEntry} from '../tables.js';
import {renderNounPhrase} from './renderNounPhrase.js';
import {renderNonFiniteVerb, renderVerbGroup} from './renderVerb.js';
import {renderWord, translateWord} from './renderWord.js';
import {resolveSubject} from './resolveSubject.js';
import {createSegment} from './segments.js';

function chooseEquivalents(clause, grammar) {
  for (const word of clause.words) {
    word.senseHint = findSenseHint(word, clause);
    word.equivalent = translateWord(word, grammar);
  }
  if (clause.construction) {
    const {verb} = grammar.constructions[clause.construction.name];
    clause.verb.main.equivalent = {
      text: verb,
      values: [verb],
      lang: grammar.lang,
    };
  }
}

/**
 * Estonian shows a completed action by a whole object ("luges raamatu", read
 * the book through), a destination or a particle. Russian and Ukrainian use a
 * perfective verb.
 */
const isBounded = ({phrases, contentVerb}) =>
  Boolean(contentVerb?.lemma.includes(' ')) ||
  phrases.some(
    phrase =>
      (phrase.relation === 'object' && phrase.case !== 'partitive') ||
      ['illative', 'allative', 'translative'].includes(phrase.case),
  );

function renderPhrase(phrase, context) {
  const {grammar, clause, subject} = context;
  const {head, modifiers} = phrase;
  if (phrase.isNominal) {
    // In "Maja on suur" (the house is big) the adjective describes the subject.
    const agreement = isAdjective(head)
      ? {...subject, isPredicate: true}
      : undefined;
    return renderNounPhrase({...phrase, agreement}, context);
  }
  if (isVerb(head)) {
    const followsModal =
      clause.construction?.isModal || hasLemma(clause.verb?.main, 'laskma');
    return [
      createSegment(
        renderNonFiniteVerb(head, grammar, {
          followsModal,
          isBounded: isBounded(clause),
        }),
        head,
      ),
    ];
  }
  const segments = [...modifiers, head].map(word =>
    createSegment(renderWord(word, grammar), word),
  );
  if (phrase.slot === 'questionParticle' && clause.type === 'question') {
    return [{...segments[0], text: grammar.words.questionParticle}];
  }
  return segments;
}

/** Returns the segments of clause in the word order of the target language. */
export function renderClause(clause, grammar) {
  chooseEquivalents(clause, grammar);
  const {verb, phrases, type, contentVerb} = clause;
  const subject = resolveSubject(clause, grammar);
  const context = {
    grammar,
    clause,
    subject,
    subjectPronoun: getPersonalPronoun(subject),
    verbRelations: getEntry(
      grammar.verbRelations,
      contentVerb?.equivalent?.text,
    ),
  };
  // "Who came?" keeps the order of a statement.
  const isInverted =
    type === 'question' && clause.subject?.slot !== 'questionWord';
  const fixedSegments = {
    subject: [createSegment(subject.text)],
    ...(verb &&
      renderVerbGroup(
        verb,
        {
          ...verb,
          ...subject,
          isInverted,
          isSubordinate: type === 'subordinate',
          isBounded: isBounded(clause),
          isExistential: ['have', 'exist'].includes(clause.construction?.name),
        },
        grammar,
      )),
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
