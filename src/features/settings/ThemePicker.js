import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText, Icon, Touchable} from '../../components/index.js';
import {useSettingsStore} from '../../store/StoresContext.js';
import {CARD_RADIUS, useColors} from '../../theme/index.js';

const ICONS_BY_THEME = {
  light: 'white-balance-sunny',
  dark: 'weather-night',
  system: 'cellphone',
};

const ThemePicker = () => {
  const {t} = useTranslation('settings');
  const colors = useColors();
  const selectedTheme = useSettingsStore(state => state.theme);
  const setTheme = useSettingsStore(state => state.setTheme);

  const renderOption = ([theme, icon]) => {
    const isSelected = theme === selectedTheme;
    const color = isSelected ? 'primary' : 'text';
    const borderColor = isSelected ? colors.primary : colors.surface;
    return (
      <Touchable
        key={theme}
        role="radio"
        aria-checked={isSelected}
        onPress={() => setTheme(theme)}
        style={[styles.option, {backgroundColor: colors.surface, borderColor}]}>
        <Icon name={icon} color={color} />
        <AppText variant={isSelected ? 'bodyStrong' : 'body'} color={color}>
          {t(`themes.${theme}`)}
        </AppText>
      </Touchable>
    );
  };

  return (
    <View role="radiogroup" style={styles.options}>
      {Object.entries(ICONS_BY_THEME).map(renderOption)}
    </View>
  );
};

const styles = StyleSheet.create({
  options: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  option: {
    minWidth: '30%',
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 4,
    paddingVertical: 12,
    borderRadius: CARD_RADIUS,
    borderWidth: 2,
  },
});

export default ThemePicker;
