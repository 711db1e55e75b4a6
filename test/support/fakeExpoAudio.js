import {useEffect, useState, useSyncExternalStore} from 'react';

// A replacement for expo-audio that models a phone with the ringer off: a player
// is silent unless the audio mode allows playback, and stays at the end of its
// source after it has finished.

const activePlayers = new Set();
let audibleSources = [];
let playsInSilentMode = false;
let hasAudioFocus = false;

function createPlayer() {
  const listeners = new Set();
  let status = {playing: false, error: null};
  let unplayedSource = null;

  function setStatus(nextStatus) {
    status = nextStatus;
    listeners.forEach(listener => listener());
  }

  return {
    replace(source) {
      unplayedSource = source;
    },
    play() {
      if (unplayedSource === null) {
        return;
      }
      if (playsInSilentMode) {
        audibleSources.push(unplayedSource);
      }
      unplayedSource = null;
      hasAudioFocus = true;
      setStatus({playing: true, error: null});
    },
    get playing() {
      return status.playing;
    },
    pause() {
      status = {playing: false, error: null};
      hasAudioFocus = false;
    },
    remove() {
      activePlayers.delete(this);
    },
    setStatus,
    getStatus: () => status,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export async function setAudioModeAsync(mode) {
  playsInSilentMode = mode.playsInSilentMode;
}

export function useAudioPlayer() {
  const [player] = useState(createPlayer);
  useEffect(() => {
    activePlayers.add(player);
  }, [player]);
  return player;
}

export function useAudioPlayerStatus(player) {
  return useSyncExternalStore(player.subscribe, player.getStatus);
}

/** Lets a test observe and drive the fake players. */
export const fakeAudioDevice = {
  getAudibleSources: () => audibleSources,
  getActivePlayerCount: () => activePlayers.size,
  hasAudioFocus: () => hasAudioFocus,
  endPlayback(error = null) {
    hasAudioFocus = false;
    activePlayers.forEach(player => player.setStatus({playing: false, error}));
  },
  reset() {
    audibleSources = [];
    playsInSilentMode = false;
    hasAudioFocus = false;
  },
};
