import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import AppText from './AppText.js';
import Button from './Button.js';
import Card from './Card.js';
import ProgressRing from './ProgressRing.js';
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

  return (
    <>
      <ScreenScrollView>
        <Card style={styles.scoreCard}>
          <ProgressRing
            aria-label={t('score', {correctCount, totalCount})}
            progress={correctCount / totalCount}
            size={RING_SIZE}
            color="positive">
            <AppText variant="screenTitle" maxFontSizeMultiplier={1}>
              {correctCount}/{totalCount}
            </AppText>
          </ProgressRing>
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
  title: {marginTop: 16, textAlign: 'center'},
  message: {marginTop: 4, textAlign: 'center'},
});

export default RoundSummary;
