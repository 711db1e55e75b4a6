import * as adpositionRules from './adpositionRules.js';
import * as clauseRoleRules from './clauseRoleRules.js';
import * as nounPhraseRules from './nounPhraseRules.js';
import {createReading} from './readings.js';
import {splitClauses} from './splitClauses.js';
import * as verbRules from './verbRules.js';
import * as wordRules from './wordRules.js';

// These rules find the verbs, on which the clause boundaries depend.
const SEGMENT_RULES = [
  verbRules.selectVerbAfterNegation,
  verbRules.rejectConnegativeWithoutNegation,
  verbRules.selectProhibitive,
  verbRules.selectImperativeAfterProhibitive,
  verbRules.rejectLateImperative,
  verbRules.rejectVerbAfterAdjective,
];

// More reliable rules come first.
const CLAUSE_RULES = [
  verbRules.selectOnlyFiniteVerb,
  verbRules.rejectSecondFiniteVerb,
  verbRules.selectParticipleInCompoundTense,
  wordRules.selectHomonymByCue,
  wordRules.selectLexicalizedAdverb,
  wordRules.selectComparative,
  wordRules.rejectDanglingConjunction,
  wordRules.selectDemonstrativeForThings,
  adpositionRules.selectPreposition,
  adpositionRules.selectPostposition,
  adpositionRules.selectGovernedCase,
  nounPhraseRules.selectGenitiveOfClockTime,
  nounPhraseRules.rejectNumeralAfterAmount,
  nounPhraseRules.selectPartitiveAfterQuantifier,
  nounPhraseRules.selectAgreementWithHead,
  nounPhraseRules.selectAgreementWithCertainModifier,
  wordRules.selectBestWord,
  nounPhraseRules.selectPossessivePronoun,
  clauseRoleRules.selectInvertedSubject,
  clauseRoleRules.selectOnlyObject,
  nounPhraseRules.selectGenitiveAttribute,
  nounPhraseRules.selectAgreementWithModifier,
  nounPhraseRules.selectCaseOfConjunct,
  clauseRoleRules.selectDestination,
  clauseRoleRules.selectPartitiveOfAbsence,
  clauseRoleRules.selectSubject,
  clauseRoleRules.selectCoordinatedSubject,
  clauseRoleRules.selectPluralPredicative,
  clauseRoleRules.selectTotalObject,
  clauseRoleRules.selectPartitiveObject,
  // Again, now that the role of each noun has decided its case.
  nounPhraseRules.selectAgreementWithHead,
  clauseRoleRules.rejectUngovernedGenitive,
  verbRules.selectPersonOfSubject,
];

/**
 * A rule is a predicate (reading, word). It keeps the readings of word that
 * satisfy it, and changes nothing if none does.
 */
function applyRules(rules, words) {
  words.forEach((word, index) => {
    word.previous = words[index - 1];
    word.next = words[index + 1];
    word.clause = words;
  });
  for (const rule of rules) {
    for (const word of words.filter(({readings}) => readings.length > 1)) {
      const readings = word.readings.filter(reading => rule(reading, word));
      if (readings.length > 0) word.readings = readings;
    }
  }
}

// An alternative whose form was not looked up is never selected.
function listReadings(analyses) {
  return analyses
    .filter(({formCode}, index) => formCode || index === 0)
    .map(analysis => ({...createReading(analysis), analysis}));
}

/**
 * Ranks the analyses of one segment by context. segment is [{surface,
 * analyses}] with the analyses in their order without context. Returns the
 * same items grouped into clauses, with the excluded analyses moved to the end.
 */
export function rankAnalyses(segment) {
  const words = segment.map(item => ({
    item,
    form: item.surface.toLowerCase(),
    readings: listReadings(item.analyses),
  }));
  applyRules(SEGMENT_RULES, words);
  return splitClauses(words).map(clause => {
    applyRules(CLAUSE_RULES, clause);
    return clause.map(({item, readings}) => {
      const kept = readings.map(({analysis}) => analysis);
      return {...item, analyses: [...new Set([...kept, ...item.analyses])]};
    });
  });
}
