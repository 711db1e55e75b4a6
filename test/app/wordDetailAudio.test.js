import {act, screen} from '@testing-library/react-native';
import {fakeAudioDevice} from '../support/fakeExpoAudio.js';
import {pressControl} from '../support/launchApp.js';
import {
  expectTexts,
  launchAndOpen,
  pressAndWait,
} from '../support/wordDetailActions.js';

const enableAutoplay = ({settings}) =>
  settings.getState().setAutoplayAudio(true);
const rejectMedia = () => Promise.reject(new Error('Missing file'));

beforeEach(fakeAudioDevice.reset);

test('sounds on every tap with the ringer off', async () => {
  await launchAndOpen('maja');

  await pressAndWait('Play maja');
  act(() => fakeAudioDevice.endPlayback());
  await pressAndWait('Play maja');

  expect(fakeAudioDevice.getAudibleSources()).toHaveLength(2);
});

test('is busy until playback ends', async () => {
  await launchAndOpen('maja');
  const button = screen.getByRole('button', {name: 'Play maja'});

  await pressAndWait('Play maja');
  expect(button).toBeBusy();

  act(() => fakeAudioDevice.endPlayback());
  expect(button).not.toBeBusy();
});

test.each([
  ['once with autoplay on', enableAutoplay, 1],
  ['nothing with autoplay off', undefined, 0],
])('opening a word plays %s', async (_behavior, seed, expectedCount) => {
  await launchAndOpen('maja', {seed});

  expect(fakeAudioDevice.getAudibleSources()).toHaveLength(expectedCount);
});

test('has no button for a word without a recording', async () => {
  await launchAndOpen('pooma');

  expect(screen.queryByRole('button', {name: /^Play/})).toBeNull();
});

test('shows a toast when the file is missing', async () => {
  await launchAndOpen('maja', {resolveMediaSource: rejectMedia});

  await pressAndWait('Play maja');

  expectTexts("Couldn't play the audio");
});

test('shows a toast when the player fails', async () => {
  await launchAndOpen('maja');
  await pressAndWait('Play maja');

  act(() => fakeAudioDevice.endPlayback('Decoder error'));

  expect(await screen.findByText("Couldn't play the audio")).toBeOnTheScreen();
});

test('says that the first playback needs the network', async () => {
  const app = await launchAndOpen('maja', {resolveMediaSource: rejectMedia});
  act(() => app.network.setOnline(false));

  await pressAndWait('Play maja');

  expectTexts('Go online once to hear this word');
});

test('releases the player when the screen closes', async () => {
  await launchAndOpen('maja');
  await pressAndWait('Play maja');

  await pressAndWait('Back');

  expect(fakeAudioDevice.getActivePlayerCount()).toBe(0);
});

test('gives up the audio focus when the screen closes during playback', async () => {
  await launchAndOpen('maja');
  await pressAndWait('Play maja');
  expect(fakeAudioDevice.hasAudioFocus()).toBe(true);

  await pressAndWait('Back');

  expect(fakeAudioDevice.hasAudioFocus()).toBe(false);
});

test('stays silent when the download finishes after the screen has closed', async () => {
  const resolveSlowly = ({url}) =>
    new Promise(resolve => setTimeout(resolve, 500, {uri: url}));
  await launchAndOpen('maja', {resolveMediaSource: resolveSlowly});

  await pressControl('Play maja');
  await pressAndWait('Back');

  expect(fakeAudioDevice.getAudibleSources()).toEqual([]);
});
