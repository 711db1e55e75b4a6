import {setImmediate as flushPromises} from 'node:timers/promises';
import {createSampleServices} from '../../../test/support/createSampleServices.js';

const CLOCK_AFTER_31_DAYS = {now: () => Date.now() + 31 * 24 * 60 * 60 * 1000};

async function relaunchWithCachedLists(options) {
  const {levelIndex, storage} = createSampleServices();
  await levelIndex.load();
  await flushPromises();
  return createSampleServices({storage, ...options});
}

test('sends no request and has no snapshot before load is called', async () => {
  const {levelIndex, fakeEki} = createSampleServices();
  await flushPromises();

  expect([levelIndex.getSnapshot(), fakeEki.requestUrls]).toEqual([null, []]);
});

test('publishes the index to subscribers', async () => {
  const {levelIndex} = createSampleServices();
  const levels = [];
  levelIndex.subscribe(index => levels.push(index.findByLemma('maja')[0].cefr));

  await levelIndex.load();

  expect(levels).toEqual(['A1']);
});

test('shares one load among concurrent callers', async () => {
  const {levelIndex} = createSampleServices();

  const [first, second] = await Promise.all([
    levelIndex.load(),
    levelIndex.load(),
  ]);

  expect(first).toBe(second);
});

test('loads from the cache after a relaunch', async () => {
  const {levelIndex, fakeEki} = await relaunchWithCachedLists();

  await levelIndex.load();

  expect(fakeEki.requestUrls).toEqual([]);
});

test('replaces a stale index after refreshing it', async () => {
  const {levelIndex} = await relaunchWithCachedLists({
    clock: CLOCK_AFTER_31_DAYS,
  });

  const staleIndex = await levelIndex.load();
  await flushPromises();

  expect(levelIndex.getSnapshot()).not.toBe(staleIndex);
});

test.each(['serverError', 'emptyResult'])(
  'keeps a stale list whose refresh ends in %s',
  async fault => {
    const {levelIndex, fakeEki} = await relaunchWithCachedLists({
      clock: CLOCK_AFTER_31_DAYS,
    });
    fakeEki.setFault(fault, {urlPattern: /level=A1/});

    await levelIndex.load();
    await flushPromises();

    expect(levelIndex.getSnapshot().findByLemma('maja')).toHaveLength(1);
  },
);

test.each(['serverError', 'emptyResult', 'emptyBody', 'htmlBody', 'nullLists'])(
  'loads on the next call after %s',
  async fault => {
    const {levelIndex, fakeEki} = createSampleServices();
    fakeEki.setFault(fault);
    await expect(levelIndex.load()).rejects.toHaveProperty('kind');
    await flushPromises();
    fakeEki.setFault(null);

    expect((await levelIndex.load()).findByLemma('maja')).toHaveLength(1);
  },
);

test('retries a failed load when the network returns', async () => {
  const {levelIndex, network} = createSampleServices();
  network.setOnline(false);
  await expect(levelIndex.load()).rejects.toMatchObject({kind: 'offline'});

  network.setOnline(true);
  await flushPromises();

  expect(levelIndex.getSnapshot()).not.toBeNull();
});
