const STATUS_BY_SOURCE = {
  functionWord: 'known',
  dictionary: 'known',
  number: 'known',
  abbreviation: 'known',
  compound: 'guessed',
  derivation: 'guessed',
  name: 'name',
  ending: 'unknown',
};

function getStatus(analysis) {
  if (analysis?.pos === 'properNoun') return 'name';
  if (analysis?.respelling) return 'guessed';
  return STATUS_BY_SOURCE[analysis?.source] ?? 'unknown';
}

/** Returns the fields of a token that follow from its ranked analyses. */
function getTokenFields(analyses) {
  const [best] = analyses;
  return {
    status: getStatus(best),
    lemma: best?.lemma ?? null,
    wordId: best?.wordId ?? null,
    pos: best?.pos ?? null,
    formCode: best?.formCode ?? null,
    senses: best?.senses ?? [],
    analyses: analyses.map(({partitives, senses, ...analysis}) => analysis),
  };
}

const createToken = token => ({
  ...token,
  ...getTokenFields([]),
  status: token.kind === 'punctuation' ? null : 'pending',
});

/** Collects the results of one analysis, which arrive in any order. */
export function createSentenceState(text, rawTokens, segments) {
  const tokens = rawTokens.map(createToken);
  const clauseStartIndexes = new Set(segments.map(([word]) => word.index));
  const expressions = [];
  let errorKind = null;

  function setAnalyses(index, analyses) {
    Object.assign(tokens[index], getTokenFields(analyses));
  }

  function getSnapshot() {
    let clauseCount = 0;
    return {
      text,
      tokens: tokens.map((token, index) => {
        if (clauseStartIndexes.has(index)) clauseCount += 1;
        const expression = expressions.find(({tokenIndexes}) =>
          tokenIndexes.includes(index),
        );
        return {
          ...token,
          clauseIndex: Math.max(clauseCount - 1, 0),
          mweId: expression?.id ?? null,
        };
      }),
      expressions: [...expressions].sort(
        (first, second) => first.tokenIndexes[0] - second.tokenIndexes[0],
      ),
      isPartial: errorKind !== null,
      errorKind,
    };
  }

  for (const {index, analyses} of segments.flat()) {
    if (analyses) setAnalyses(index, analyses);
  }

  return {
    getSnapshot,
    setAnalyses,
    isPending: index => tokens[index].status === 'pending',
    markFailed(index) {
      tokens[index].status = 'failed';
    },
    markClauseStart: index => clauseStartIndexes.add(index),
    addExpressions: items => expressions.push(...items),
    setErrorKind(kind) {
      errorKind ??= kind;
    },
  };
}
