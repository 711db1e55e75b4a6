import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {Icon, Touchable} from '../../components/index.js';
import {useSettingsStore} from '../../store/StoresContext.js';
import {useColors} from '../../theme/index.js';
import {usePronunciation} from './usePronunciation.js';

export const AUDIO_BUTTON_SIZE = 46;

/**
 * Plays the pronunciation of lemma, and renders nothing without audioUrl. With
 * canAutoplay it also plays each new audioUrl if the autoplay setting is on.
 */
const AudioButton = ({audioUrl, lemma, canAutoplay = false, style}) => {
  const {t} = useTranslation('wordDetail');
  const colors = useColors();
  const isAutoplayEnabled = useSettingsStore(state => state.autoplayAudio);
  const {play, isLoading, isPlaying} = usePronunciation(audioUrl);

  const playIfEnabled = useEffectEvent(() => {
    if (canAutoplay && isAutoplayEnabled) {
      play();
    }
  });
  useEffect(() => {
    if (audioUrl) {
      playIfEnabled();
    }
  }, [audioUrl]);

  if (!audioUrl) {
    return null;
  }
  return (
    <Touchable
      aria-label={t('audio.play', {lemma})}
      aria-busy={isLoading || isPlaying}
      style={[styles.button, {backgroundColor: colors.primary}, style]}
      onPress={play}>
      {isLoading ? (
        <ActivityIndicator color={colors.onPrimary} />
      ) : (
        <Icon name={isPlaying ? 'waveform' : 'volume-high'} color="onPrimary" />
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    width: AUDIO_BUTTON_SIZE,
    height: AUDIO_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: AUDIO_BUTTON_SIZE / 2,
  },
});

export default AudioButton;
