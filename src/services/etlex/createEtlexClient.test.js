import {FAKE_CONFIG} from '../../../dev/fake-eki/fakeConfig.js';
import {createStubAdapter} from '../../../test/support/createStubAdapter.js';
import {createRequestQueue} from '../http/createRequestQueue.js';
import {createNetworkState} from '../network/createNetworkState.js';
import {createEtlexClient} from './createEtlexClient.js';

const createItems = count =>
  Array.from({length: count}, (_, index) => ({
    id: index,
    ekilex_id: index + 1,
    lemma: `sõna${index}`,
    pos: 'S',
  }));

function createClient(items, totalCount = items.length) {
  const httpAdapter = createStubAdapter(url => {
    const offset = Number(new URL(url).searchParams.get('offset'));
    const startIndex = Math.max(offset - 1, 0);
    return {
      total_count: totalCount,
      items: items.slice(startIndex, startIndex + 500),
    };
  });
  const network = createNetworkState();
  const queue = createRequestQueue({network});
  return {
    ...createEtlexClient({config: FAKE_CONFIG, httpAdapter, network, queue}),
    httpAdapter,
  };
}

test.each([0, 1, 500, 501, 999, 1000, 1234])(
  'reads each of %i rows once from overlapping pages',
  async rowCount => {
    const items = createItems(rowCount);

    const rows = await createClient(items).getLevelList('A1');

    expect(rows.map(row => row.wordId)).toEqual(
      items.map(item => item.ekilex_id),
    );
  },
);

test('drops a row that is not linked to Ekilex', async () => {
  const {getLevelList} = createClient([
    {id: 1, ekilex_id: null, lemma: 'kodunt', pos: 'D'},
    {id: 2, ekilex_id: 9, lemma: 'laulma', pos: 'V'},
  ]);

  expect(await getLevelList('A1')).toEqual([
    {wordId: 9, lemma: 'laulma', pos: 'verb'},
  ]);
});

test('rejects a list that ends before its declared count', async () => {
  const {getLevelList} = createClient(createItems(400), 1200);

  await expect(getLevelList('A1')).rejects.toMatchObject({kind: 'malformed'});
});

test('does not send the Ekilex key', async () => {
  const {getLevelList, httpAdapter} = createClient(createItems(1));

  await getLevelList('A1');

  expect(JSON.stringify(httpAdapter.mock.calls[0])).not.toContain(
    FAKE_CONFIG.ekilexApiKey,
  );
});
