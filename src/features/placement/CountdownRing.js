import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Circle} from 'react-native-progress';
import {AppText} from '../../components/index.js';
import {FONTS, useColors} from '../../theme/index.js';

const WARNING_SECONDS = 10;

const CountdownRing = ({secondsLeft, durationSeconds, size}) => {
  const {t} = useTranslation('placement');
  const colors = useColors();
  const isEnding = secondsLeft <= WARNING_SECONDS;

  return (
    <View
      accessible
      role="timer"
      aria-label={t('secondsLeft', {count: secondsLeft})}>
      <Circle
        animated={false}
        progress={secondsLeft / durationSeconds}
        size={size}
        thickness={size / 11}
        borderWidth={0}
        strokeCap="round"
        color={isEnding ? colors.error : colors.brand}
        unfilledColor={colors.divider}
        fill="none"
      />
      <View style={[StyleSheet.absoluteFill, styles.center]}>
        <AppText
          variant="heading"
          color={isEnding ? 'error' : 'text'}
          maxFontSizeMultiplier={1}
          style={styles.seconds}>
          {secondsLeft}
        </AppText>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  center: {alignItems: 'center', justifyContent: 'center'},
  seconds: {fontFamily: FONTS.semibold, fontVariant: ['tabular-nums']},
});

export default CountdownRing;
