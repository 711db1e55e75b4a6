import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/index.js';
import {BUTTON_RADIUS, FONTS, useColors} from '../../theme/index.js';

const LevelTile = ({level, size = 64, style}) => {
  const colors = useColors();

  return (
    <View
      style={[
        styles.tile,
        {width: size, height: size, backgroundColor: colors.levels[level]},
        style,
      ]}>
      <AppText
        variant="heading"
        color="onLevel"
        maxFontSizeMultiplier={1.4}
        style={styles.label}>
        {level}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: BUTTON_RADIUS,
  },
  label: {fontFamily: FONTS.semibold},
});

export default LevelTile;
