import {useTranslation} from 'react-i18next';
import {StyleSheet, Switch, View} from 'react-native';
import {useSettingsStore} from '../../store/StoresContext.js';
import {useColors} from '../../theme/index.js';
import SettingsRow from './SettingsRow.js';

const AutoplayRow = () => {
  const {t} = useTranslation('settings');
  const colors = useColors();
  const autoplayAudio = useSettingsStore(state => state.autoplayAudio);
  const setAutoplayAudio = useSettingsStore(state => state.setAutoplayAudio);

  return (
    <SettingsRow
      role="switch"
      aria-checked={autoplayAudio}
      icon="volume-high"
      label={t('autoplay')}
      onPress={() => setAutoplayAudio(!autoplayAudio)}
      trailing={
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={autoplayAudio}
            thumbColor={colors.onBrand}
            trackColor={{false: colors.outline, true: colors.primary}}
            ios_backgroundColor={colors.outline}
          />
        </View>
      }
    />
  );
};

const styles = StyleSheet.create({
  // The whole row is the control; the switch only shows its state.
  indicator: {pointerEvents: 'none'},
});

export default AutoplayRow;
