/**
 * Returns a result row. glosses is null until it is loaded. form is the inflected
 * form that matched, or null if the headword did. direction is 'x-et' if a
 * translation matched.
 */
export function createRow({wordId, lemma, homonymNr}, index, fields) {
  const levelWord = index?.getWord(wordId);
  return {
    wordId,
    lemma,
    homonymNr: homonymNr ?? null,
    pos: levelWord?.pos ?? null,
    cefr: levelWord?.cefr ?? null,
    glosses: null,
    form: null,
    direction: 'et-x',
    ...fields,
  };
}

export const hasLevelWord = rows => rows.some(row => row.cefr);

/** Returns the first row of each word that is not in previousRows. */
export function removeRepeatedRows(rows, previousRows = []) {
  const wordIds = new Set(previousRows.map(row => row.wordId));
  return rows.filter(({wordId}) => {
    const isRepeated = wordIds.has(wordId);
    wordIds.add(wordId);
    return !isRepeated;
  });
}
