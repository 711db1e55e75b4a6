import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Circle} from 'react-native-progress';
import {useColors} from '../theme/index.js';
import AppText from './AppText.js';
import Button from './Button.js';
import Card from './Card.js';
import ScreenFooter from './ScreenFooter.js';
import ScreenScrollView from './ScreenScrollView.js';

const RING_SIZE = 116;

/** The end of a round: its score, children with the details, then repeatLabel and Done. */
const RoundSummary = ({
  correctCount,
  totalCount,
  title,
  message,
  repeatLabel,
  onRepeat,
  onDone,
  children,
}) => {
  const {t} = useTranslation();
  const colors = useColors();

  return (
    <>
      <ScreenScrollView>
        <Card style={styles.scoreCard}>
          <View accessible aria-label={t('score', {correctCount, totalCount})}>
            <Circle
              animated={false}
              progress={correctCount / totalCount}
              size={RING_SIZE}
              thickness={10}
              borderWidth={0}
              strokeCap={correctCount > 0 ? 'round' : 'butt'}
              color={colors.positive}
              unfilledColor={colors.divider}
              fill="none"
            />
            <View style={[StyleSheet.absoluteFill, styles.score]}>
              <AppText variant="screenTitle" maxFontSizeMultiplier={1}>
                {correctCount}/{totalCount}
              </AppText>
            </View>
          </View>
          <AppText role="heading" variant="heading" style={styles.title}>
            {title}
          </AppText>
          {message && (
            <AppText color="secondaryText" style={styles.message}>
              {message}
            </AppText>
          )}
        </Card>
        {children}
      </ScreenScrollView>
      <ScreenFooter>
        <Button label={repeatLabel} onPress={() => onRepeat()} />
        <Button variant="text" label={t('done')} onPress={() => onDone()} />
      </ScreenFooter>
    </>
  );
};

const styles = StyleSheet.create({
  scoreCard: {alignItems: 'center', paddingVertical: 24},
  score: {alignItems: 'center', justifyContent: 'center'},
  title: {marginTop: 16, textAlign: 'center'},
  message: {marginTop: 4, textAlign: 'center'},
});

export default RoundSummary;
