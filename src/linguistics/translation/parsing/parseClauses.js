import {isConjunction, isCoordinator, isVerb} from '../../analysis/readings.js';
import {assignRelations} from './assignRelations.js';
import {assignSlots, isQuestionPhrase} from './assignSlots.js';
import {findConstruction} from './findConstruction.js';
import {groupPhrases} from './groupPhrases.js';
import {markConcepts} from './markConcepts.js';
import {parseVerbGroup} from './parseVerbGroup.js';
import {hasLemma, isPunctuation, isSentenceEnd} from './wordClasses.js';

/** Returns runs of words from one clause. Each punctuation mark is a run. */
function splitRuns(words) {
  const runs = [];
  words.forEach((word, index) => {
    const previous = words[index - 1];
    const continuesRun =
      previous &&
      !isPunctuation(previous) &&
      !isPunctuation(word) &&
      previous.clauseIndex === word.clauseIndex;
    if (continuesRun) runs.at(-1).push(word);
    else runs.push([word]);
  });
  return runs;
}

/** No phrase continues across a word of the verb group. */
function groupPhrasesAroundVerb({words, verb}) {
  const spans = [[]];
  for (const word of words) {
    if ([verb?.negator, verb?.auxiliary, verb?.main].includes(word)) {
      spans.push([]);
    } else if (word.concept !== 'omitted') {
      spans.at(-1).push(word);
    }
  }
  return spans.flatMap(groupPhrases);
}

const followsQuestion = ({previous}) =>
  Boolean(previous) &&
  (previous.type === 'question' || followsQuestion(previous));

/**
 * In "Kas sa tead, kus ta on?" (Do you know where he is?) only the first clause
 * has the word order of a question.
 */
function getClauseType(clause) {
  const {words, verb, phrases, isInQuestion} = clause;
  const hasQuestionWord = phrases.some(phrase =>
    isQuestionPhrase(phrase, clause),
  );
  const startsWithVerb = isVerb(words[0]) && verb?.mood !== 'imperative';
  if (
    isInQuestion &&
    (hasQuestionWord || startsWithVerb) &&
    !followsQuestion(clause)
  ) {
    return 'question';
  }
  const hasSubordinator =
    isConjunction(words[0]) &&
    !isCoordinator(words[0]) &&
    !hasLemma(words[0], 'aga', 'kuid', 'vaid', 'sest');
  return hasQuestionWord || hasSubordinator ? 'subordinate' : 'statement';
}

function parseClause(context, grammar) {
  const clause = {...context, verb: parseVerbGroup(context.words)};
  // The objects in "tahan teed juua" (want to drink tea) belong to "juua".
  clause.contentVerb =
    clause.words.findLast(
      word => isVerb(word) && word.nonFinite && word.nonFinite !== 'participle',
    ) ?? clause.verb?.main;
  markConcepts(clause);
  clause.phrases = groupPhrasesAroundVerb(clause);
  clause.construction = findConstruction(clause);
  assignRelations(clause, grammar);
  assignSlots(clause);
  clause.subject = clause.phrases.find(({relation}) => relation === 'subject');
  clause.type = getClauseType(clause);
  return clause;
}

/**
 * Returns the clauses and punctuation marks of words in order. A mark is
 * {punctuation: word}. A clause is {words, verb, contentVerb, phrases,
 * construction, subject, type, previous}, where previous is the preceding
 * clause of the same sentence.
 */
export function parseClauses(words, grammar) {
  let previous = null;
  return splitRuns(words).map((run, index, runs) => {
    const [first] = run;
    if (isPunctuation(first)) {
      if (isSentenceEnd(first)) previous = null;
      return {punctuation: first};
    }
    const sentenceEnd = words.find(
      word => word.index > first.index && isSentenceEnd(word),
    );
    previous = parseClause(
      {
        words: run,
        previous,
        isInQuestion: sentenceEnd?.surface === '?',
        followsPunctuation: index > 0 && isPunctuation(runs[index - 1][0]),
      },
      grammar,
    );
    return previous;
  });
}
