import {POS_CODES} from './wireWords.js';

const MAX_PAGE_SIZE = 500;

/** Answers etLex's lemma list, which has one row for each word and part of speech. */
export function buildLemmaPage(dictionary, searchParams) {
  const rows = dictionary.entries
    .filter(entry => entry.cefr)
    .flatMap(({lemma, wordId, cefr, posList}) =>
      [...new Set(posList.map(name => POS_CODES[name].etlex))].map(pos => ({
        lemma,
        ekilex_id: wordId,
        level: cefr,
        pos,
        specification: '',
      })),
    )
    .map((row, index) => ({id: index + 1, ...row}))
    .filter(row => row.level === searchParams.get('level'));
  const offset = Number(searchParams.get('offset') ?? 0);
  const limit = Math.min(
    Number(searchParams.get('limit') ?? MAX_PAGE_SIZE),
    MAX_PAGE_SIZE,
  );
  return {total_count: rows.length, items: rows.slice(offset, offset + limit)};
}
