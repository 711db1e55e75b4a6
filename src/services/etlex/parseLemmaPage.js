import {requireList} from '../http/responseLists.js';

const PARTS_OF_SPEECH_BY_CODE = {
  S: 'noun',
  V: 'verb',
  A: 'adjective',
  G: 'adjective',
  D: 'adverb',
  K: 'adposition',
  P: 'pronoun',
  N: 'numeral',
  O: 'ordinal',
  J: 'conjunction',
  I: 'interjection',
};

/** Parses one page of etLex's lemmas. wordId is null for a row not linked to Ekilex. */
export function parseLemmaPage(body) {
  const totalCount = body.total_count;
  if (!Number.isInteger(totalCount)) {
    throw new TypeError(`Expected an integer total_count, got ${totalCount}`);
  }
  const rows = requireList(body.items, 'items', totalCount).map(item => ({
    rowId: item.id,
    wordId: item.ekilex_id ?? null,
    lemma: item.lemma?.trim() ?? '',
    pos: PARTS_OF_SPEECH_BY_CODE[item.pos] ?? null,
  }));
  return {totalCount, rows};
}
