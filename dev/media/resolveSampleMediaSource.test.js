import {existsSync, readdirSync} from 'node:fs';
import {getSampleDictionary} from '../sample-dictionary/createSampleDictionary.js';
import {
  getAudioFileName,
  getPictureFileName,
} from '../sample-dictionary/mediaFileNames.js';
import {AUDIO_ASSETS} from './audioAssets.js';
import {PICTURE_ASSETS} from './pictureAssets.js';
import {resolveSampleMediaSource} from './resolveSampleMediaSource.js';

// Metro turns an asset into a number; Node cannot load one.
jest.mock('./audio/s6ber.mp3', () => 1);
jest.mock('@twemoji/svg/1f3e0.svg', () => 2);

const {entries} = getSampleDictionary();
const sortUnique = names => [...new Set(names.filter(Boolean))].sort();
const audioFileNames = sortUnique(entries.map(getAudioFileName));
const pictureFileNames = sortUnique(
  entries.flatMap(entry => entry.senses.map(getPictureFileName)),
);

test.each([
  ['audio', 'https://eki.invalid/files/audio/s6ber.mp3', 1],
  ['image', 'https://eki.invalid/files/images/1f3e0.svg', 2],
])('resolves an %s URL to its asset', async (kind, url, expectedAsset) => {
  expect(await resolveSampleMediaSource({kind, url})).toBe(expectedAsset);
});

test('rejects a URL that has no asset', async () => {
  const url = 'https://eki.invalid/files/audio/missing.mp3';

  await expect(resolveSampleMediaSource({kind: 'audio', url})).rejects.toThrow(
    url,
  );
});

test('has audio for at least 100 words', () => {
  expect(audioFileNames.length).toBeGreaterThanOrEqual(100);
});

test('has pictures for at least 60 words', () => {
  expect(pictureFileNames.length).toBeGreaterThanOrEqual(60);
});

describe('output of scripts/generate-sample-media.js', () => {
  test('has exactly the audio files of the entries', () => {
    expect(readdirSync('dev/media/audio').sort()).toEqual(audioFileNames);
  });

  test('lists exactly the assets of the entries', () => {
    expect(Object.keys(AUDIO_ASSETS)).toEqual(audioFileNames);
    expect(Object.keys(PICTURE_ASSETS)).toEqual(pictureFileNames);
  });

  test('lists only pictures that Twemoji has', () => {
    const missingFileNames = pictureFileNames.filter(
      fileName => !existsSync(`node_modules/@twemoji/svg/${fileName}`),
    );

    expect(missingFileNames).toEqual([]);
  });
});
