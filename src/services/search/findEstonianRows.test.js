import {buildLevelIndex} from '../level-index/buildLevelIndex.js';
import {findExactSections} from './findExactSections.js';

// A homonym's number doubles as its id.
const createHomonyms = ids =>
  ids.map(id => ({wordId: id, lemma: 'rida', homonymNr: id}));

async function findRows(term, {formIds, meaningIds = [], listedId}) {
  const meanings = createHomonyms(meaningIds).map(word => ({
    words: [{...word, value: word.lemma, lang: 'et', isMatch: true}],
  }));
  const {sections} = await findExactSections({
    term,
    searchesEstonian: true,
    index: buildLevelIndex({A1: createHomonyms(listedId ? [listedId] : [])}),
    lookups: {
      searchMeanings: async () => meanings,
      searchForm: async form => (form === term ? createHomonyms(formIds) : []),
      getErrorKind: () => null,
    },
  });
  return sections.flatMap(section => section.rows);
}

test.each([
  ['only to the listed homonym', 2, {1: null, 2: 'A1'}],
  ['of a deleted id to the first homonym', 99, {1: 'A1', 2: null}],
])('gives the level %s', async (_, listedId, expected) => {
  const rows = await findRows('reas', {formIds: [1, 2], listedId});

  expect(Object.fromEntries(rows.map(row => [row.wordId, row.cefr]))).toEqual(
    expected,
  );
});

test.each([[[]], [[1]]])(
  'omits a headword that only form lookup finds, beside the published %j',
  async meaningIds => {
    const rows = await findRows('rida', {formIds: [1, 2], meaningIds});

    expect(rows.map(row => row.wordId)).toEqual(meaningIds);
  },
);
