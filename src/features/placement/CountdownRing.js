import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText, ProgressRing} from '../../components/index.js';
import {FONTS} from '../../theme/index.js';

const WARNING_SECONDS = 10;

const CountdownRing = ({secondsLeft, durationSeconds, size}) => {
  const {t} = useTranslation('placement');
  const isEnding = secondsLeft <= WARNING_SECONDS;

  return (
    <ProgressRing
      role="timer"
      aria-label={t('secondsLeft', {count: secondsLeft})}
      progress={secondsLeft / durationSeconds}
      size={size}
      color={isEnding ? 'error' : 'brand'}>
      <AppText
        variant="heading"
        color={isEnding ? 'error' : 'text'}
        maxFontSizeMultiplier={1}
        style={styles.seconds}>
        {secondsLeft}
      </AppText>
    </ProgressRing>
  );
};

const styles = StyleSheet.create({
  seconds: {fontFamily: FONTS.semibold, fontVariant: ['tabular-nums']},
});

export default CountdownRing;
