import {Directory, File, Paths} from 'expo-file-system';
import {resolveDeviceMediaSource} from './resolveDeviceMediaSource.js';

const AUDIO = {kind: 'audio', url: 'https://audio.test/files/maja.mp3'};
const AUDIO_CONTENT = 'ID3 audio frames';

const audioDirectory = new Directory(Paths.cache, 'audio');
const download = jest.spyOn(File, 'downloadFileAsync');

function respondWith(content) {
  download.mockImplementation(async (_url, file) => file.write(content));
}

beforeEach(() => respondWith(AUDIO_CONTENT));

afterEach(() => {
  jest.useRealTimers();
  download.mockReset();
  if (audioDirectory.exists) {
    audioDirectory.delete();
  }
});

test('returns the URL of a picture unchanged', async () => {
  const url = 'https://images.test/maja.svg';

  expect(await resolveDeviceMediaSource({kind: 'image', url})).toEqual({
    uri: url,
  });
});

test('returns a local file with the downloaded audio', async () => {
  const {uri} = await resolveDeviceMediaSource(AUDIO);

  expect(uri).toMatch(/^file:.*\.mp3$/);
  expect(await new File(uri).text()).toBe(AUDIO_CONTENT);
});

test('resolves downloaded audio without the network', async () => {
  const source = await resolveDeviceMediaSource(AUDIO);
  download.mockRejectedValue(new Error('Network unavailable'));

  expect(await resolveDeviceMediaSource(AUDIO)).toEqual(source);
});

test('shares one download between concurrent calls', async () => {
  await Promise.all([
    resolveDeviceMediaSource(AUDIO),
    resolveDeviceMediaSource(AUDIO),
  ]);

  expect(download).toHaveBeenCalledTimes(1);
});

test.each([
  ['an empty', ''],
  ['an HTML', '<html>Sign in</html>'],
])('rejects %s response and keeps no file', async (_kind, content) => {
  respondWith(content);

  await expect(resolveDeviceMediaSource(AUDIO)).rejects.toThrow(
    'contains no audio',
  );
  expect(audioDirectory.list()).toEqual([]);
});

test('keeps no file of an interrupted download', async () => {
  download.mockImplementation(async (_url, file) => {
    file.write('ID3');
    throw new Error('Connection lost');
  });

  await expect(resolveDeviceMediaSource(AUDIO)).rejects.toThrow(
    'Connection lost',
  );
  expect(audioDirectory.list()).toEqual([]);
});

test('aborts a download at the timeout', async () => {
  jest.useFakeTimers();
  download.mockImplementation(
    (_url, _file, {signal}) =>
      new Promise((_resolve, reject) => {
        signal.addEventListener('abort', () => reject(new Error('Aborted')));
      }),
  );

  const source = resolveDeviceMediaSource(AUDIO);
  jest.runOnlyPendingTimers();

  await expect(source).rejects.toThrow('Aborted');
});
