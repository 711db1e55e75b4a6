import PQueue from 'p-queue';
import {analyzeLocally} from '../../linguistics/analysis/analyzeLocally.js';
import {rankAnalyses} from '../../linguistics/analysis/rankAnalyses.js';
import {splitSegments} from '../../linguistics/analysis/splitSegments.js';
import {tokenize} from '../../linguistics/tokenize.js';
import {DictionaryError} from '../http/DictionaryError.js';
import {REQUEST_PRIORITY} from '../http/requestPriority.js';
import {createSentenceState, describeAnalyses} from './createSentenceState.js';
import {findExpressions} from './findExpressions.js';
import {lookUpWord} from './lookUpWord.js';

// Half of the requests that may start in one rate window. Without a limit, the
// form searches of a long text would fill the window before the first gloss.
const MAX_CONCURRENT_WORDS = 8;

async function addSenses(word, lookup) {
  if (word.parts) {
    const parts = await Promise.all(
      word.parts.map(part => addSenses(part, lookup)),
    );
    return {...word, parts};
  }
  if (!word.wordId) return word;
  const {wordId, lemma} = word;
  const senses = await lookup.dictionary.getSenses(
    {wordId, lemma},
    lookup.options,
  );
  return {...word, senses};
}

/** Returns the token fields for analyses, with the senses of the best one. */
async function loadTokenFields(analyses, lookup) {
  if (analyses.length === 0) return describeAnalyses(analyses);
  const best = await addSenses(analyses[0], lookup).catch(lookup.recordFailure);
  return best
    ? describeAnalyses([best, ...analyses.slice(1)])
    : {...describeAnalyses(analyses), status: 'failed'};
}

const hasSingleLemma = analyses =>
  analyses.every(
    ({lemma, formCode}) => !formCode || lemma === analyses[0].lemma,
  );

export function createSentenceAnalyzer({dictionary, levelIndex}) {
  /**
   * Resolves to the AnalyzedSentence of text, also when lookups fail, and
   * rejects only when signal aborts. onProgress receives each intermediate
   * result. With definitionFallbackLang, an expression that has no translation
   * in that language or English gets its Estonian definition.
   */
  async function analyze(
    text,
    {signal, onProgress, definitionFallbackLang} = {},
  ) {
    const levels = levelIndex.getSnapshot();
    const tokens = tokenize(text);
    const state = createSentenceState(text, tokens);
    const wordQueue = new PQueue({concurrency: MAX_CONCURRENT_WORDS});
    const reportProgress = () => onProgress?.(state.getSnapshot());

    function recordFailure(error) {
      if (!(error instanceof DictionaryError) || error.kind === 'cancelled') {
        throw error;
      }
      state.setErrorKind(error.kind);
      return null;
    }

    const createLookup = tokenIndex => ({
      dictionary,
      levels,
      recordFailure,
      definitionFallbackLang,
      options: {signal, priority: REQUEST_PRIORITY.interactive - tokenIndex},
    });

    async function publishWord({index, analyses}) {
      const fields = await loadTokenFields(analyses, createLookup(index));
      state.updateToken(index, fields);
    }

    async function resolveWord(word) {
      const analyses = await lookUpWord(word, createLookup(word.index)).catch(
        recordFailure,
      );
      if (!analyses) state.updateToken(word.index, {status: 'failed'});
      else if (hasSingleLemma(analyses)) await publishWord({...word, analyses});
      reportProgress();
      return {...word, analyses: analyses ?? []};
    }

    async function completeClause(clause) {
      state.markClauseStart(clause[0].index);
      const analyzedWords = clause.filter(({analyses}) => analyses.length > 0);
      await Promise.all([
        Promise.all(analyzedWords.map(publishWord)).then(reportProgress),
        findExpressions(clause, createLookup(clause.at(-1).index))
          .then(state.addExpressions)
          .then(reportProgress),
      ]);
    }

    async function completeSegment(segment) {
      const words = await Promise.all(
        segment.map(word =>
          word.analyses ? word : wordQueue.add(() => resolveWord(word)),
        ),
      );
      await Promise.all(rankAnalyses(words).map(completeClause));
    }

    const segments = splitSegments(tokens).map(segment =>
      segment.map(word => ({...word, analyses: analyzeLocally(word)})),
    );
    for (const segment of segments) state.markClauseStart(segment[0].index);
    for (const {index, analyses} of segments.flat()) {
      if (analyses) state.updateToken(index, describeAnalyses(analyses));
    }
    reportProgress();
    await Promise.all(segments.map(completeSegment));
    return {...state.getSnapshot(), isRankedByLevel: levels !== null};
  }

  return {analyze};
}
