import PQueue from 'p-queue';
import {analyzeLocally} from '../../linguistics/analysis/analyzeLocally.js';
import {hasSingleLemma} from '../../linguistics/analysis/candidates.js';
import {rankAnalyses} from '../../linguistics/analysis/rankAnalyses.js';
import {splitSegments} from '../../linguistics/analysis/splitSegments.js';
import {rankExpressionWords} from '../../linguistics/expressions/rankExpressionWords.js';
import {tokenize} from '../../linguistics/tokenize.js';
import {createFrameThrottle} from './createFrameThrottle.js';
import {createLookupFactory} from './createLookupFactory.js';
import {createSentenceState} from './createSentenceState.js';
import {findExpressions} from './findExpressions.js';
import {loadSenses} from './loadSenses.js';
import {lookUpWord} from './lookUpWord.js';

// Below the 16 requests that may start in one rate window. Without a limit, the
// form searches of a long text would fill the window before the first gloss.
const MAX_CONCURRENT_WORDS = 10;

/** Fills state with the analysis of segments, whose local words have analyses. */
function analyzeSegments(segments, {state, createLookup, reportProgress}) {
  const wordQueue = new PQueue({concurrency: MAX_CONCURRENT_WORDS});
  const latestWords = new Map();

  async function resolveWord(word) {
    if (word.analyses) return word;
    const lookup = createLookup(word.index);
    const analyses = await wordQueue.add(() =>
      lookUpWord(word, lookup).catch(lookup.recordFailure),
    );
    return {...word, analyses: analyses ?? [], isFailed: analyses === null};
  }

  async function publishWord(word) {
    const {index, analyses} = word;
    latestWords.set(index, word);
    const lookup = createLookup(index);
    const best =
      analyses[0] &&
      (await loadSenses(analyses[0], lookup).catch(lookup.recordFailure));
    // The word may have been ranked again while its senses were loading.
    if (latestWords.get(index) !== word) return;
    state.setAnalyses(index, best ? [best, ...analyses.slice(1)] : analyses);
    if (word.isFailed || best === null) state.markFailed(index);
  }

  async function publishWords(words) {
    await Promise.all(words.map(publishWord));
    reportProgress();
  }

  // Context can change only the form of such a word, so it need not wait.
  async function publishIfUnambiguous(word) {
    if (state.isPending(word.index) && hasSingleLemma(word.analyses)) {
      await publishWords([word]);
    }
  }

  async function publishExpressions(clause) {
    const expressions = await findExpressions(
      clause,
      createLookup(clause[0].index),
    );
    if (expressions.length === 0) return;
    state.addExpressions(expressions);
    await publishWords(
      expressions.flatMap(expression =>
        rankExpressionWords(expression, clause),
      ),
    );
  }

  function publishClause(clause) {
    state.markClauseStart(clause[0].index);
    return Promise.all([publishWords(clause), publishExpressions(clause)]);
  }

  function analyzeSegment(segment) {
    const pendingWords = segment.map(resolveWord);
    return Promise.all([
      ...pendingWords.map(pendingWord =>
        pendingWord.then(publishIfUnambiguous),
      ),
      Promise.all(pendingWords).then(words =>
        Promise.all(rankAnalyses(words).map(publishClause)),
      ),
    ]);
  }

  return Promise.all(segments.map(analyzeSegment));
}

export function createSentenceAnalyzer({dictionary, levelIndex}) {
  /**
   * Resolves to the AnalyzedSentence of text, also when lookups fail, and
   * rejects when signal aborts. onProgress receives each intermediate result.
   * With definitionFallbackLang, an expression that has no translation in that
   * language or English gets its Estonian definition.
   */
  async function analyze(
    text,
    {signal, onProgress, definitionFallbackLang} = {},
  ) {
    const levels = levelIndex.getSnapshot();
    const tokens = tokenize(text);
    const segments = splitSegments(tokens).map(segment =>
      segment.map(word => ({...word, analyses: analyzeLocally(word)})),
    );
    const state = createSentenceState(text, tokens, segments);
    const createLookup = createLookupFactory({
      dictionary,
      levels,
      signal,
      lang: definitionFallbackLang,
      onFailure: state.setErrorKind,
    });
    const progress = createFrameThrottle(() =>
      onProgress?.(state.getSnapshot()),
    );

    onProgress?.(state.getSnapshot());
    await analyzeSegments(segments, {
      state,
      createLookup,
      reportProgress: progress.schedule,
    }).finally(progress.stop);
    return {...state.getSnapshot(), isRankedByLevel: levels !== null};
  }

  return {analyze};
}
