function matchHeadword(headword, clause) {
  const parts = headword.lemma.split(' ');
  const words = [];
  for (const part of parts) {
    const word = clause.find(
      other =>
        !words.includes(other) &&
        (other.surface.toLowerCase() === part ||
          (part === parts.at(-1) && other.analyses[0]?.lemma === part) ||
          other.analyses[0]?.objectForms?.includes(part)),
    );
    if (!word) return [];
    words.push(word);
  }
  return [{headword, words}];
}

/** Returns the expressions of headwords that occur in clause. */
export function matchExpressions(clause, headwords) {
  const usedWords = new Set();
  return headwords
    .flatMap(headword => matchHeadword(headword, clause))
    .sort((first, second) => second.words.length - first.words.length)
    .filter(({words}) => {
      if (words.some(word => usedWords.has(word))) return false;
      words.forEach(word => usedWords.add(word));
      return true;
    })
    .map(({headword: {wordId, lemma}, words}) => ({
      wordId,
      lemma,
      kind: words.length > 2 ? 'idiom' : 'phrasalVerb',
      tokenIndexes: words.map(({index}) => index).sort((a, b) => a - b),
    }));
}
