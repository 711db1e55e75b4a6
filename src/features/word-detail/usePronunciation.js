import {useMutation} from '@tanstack/react-query';
import {
  setAudioModeAsync,
  useAudioPlayer,
  useAudioPlayerStatus,
} from 'expo-audio';
import {useEffect, useLayoutEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {showToast} from '../../components/index.js';
import {useServices} from '../../services/hooks/index.js';

const AUDIO_MODE = {playsInSilentMode: true, interruptionMode: 'duckOthers'};

/**
 * Returns {play, isLoading, isPlaying} for the recording at audioUrl. A failure
 * shows a toast. The player is released when the component unmounts.
 */
export function usePronunciation(audioUrl) {
  const {t} = useTranslation('wordDetail');
  const {resolveMediaSource, network} = useServices();
  const player = useAudioPlayer();
  const status = useAudioPlayerStatus(player);

  const preparation = useMutation({
    mutationFn: async () => {
      await setAudioModeAsync(AUDIO_MODE);
      return resolveMediaSource({kind: 'audio', url: audioUrl});
    },
  });

  // Runs before useAudioPlayer's own release(), which neither gives up the audio
  // focus nor removes the player from Android's registry.
  useLayoutEffect(
    () => () => {
      if (player.playing) {
        player.pause();
      }
      player.remove();
    },
    [player],
  );

  useEffect(() => {
    if (status.error) {
      showToast(t('audio.failed'));
    }
  }, [status, t]);

  function startPlayback(source) {
    try {
      // A finished player stays at the end; replacing the source rewinds it.
      player.replace(source);
      player.play();
    } catch {
      showToast(t('audio.failed'));
    }
  }

  // These callbacks do not run after unmount, when the player has been released.
  const play = () =>
    preparation.mutate(undefined, {
      onSuccess: startPlayback,
      onError: () =>
        showToast(t(network.isOnline() ? 'audio.failed' : 'audio.offline')),
    });

  return {play, isLoading: preparation.isPending, isPlaying: status.playing};
}
