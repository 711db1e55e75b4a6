import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {Icon, Touchable} from '../../components/index.js';
import {useSettingsStore} from '../../store/StoresContext.js';
import {useColors} from '../../theme/index.js';
import {usePronunciation} from './usePronunciation.js';

export const PLAY_BUTTON_SIZE = 46;

const PlayButton = ({audioUrl, lemma, canAutoplay = false, style}) => {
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
    playIfEnabled();
  }, []);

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
    width: PLAY_BUTTON_SIZE,
    height: PLAY_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: PLAY_BUTTON_SIZE / 2,
  },
});

export default PlayButton;
