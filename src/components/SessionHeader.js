import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SCREEN_MARGIN, useColors} from '../theme/index.js';
import AppText from './AppText.js';
import IconButton from './IconButton.js';

/** The header of an exercise: Close and a bar filled up to step (from 1) of stepCount. */
const SessionHeader = ({step = 0, stepCount = 0, onClose}) => {
  const {t} = useTranslation();
  const colors = useColors();
  const segmentColors = Array.from({length: stepCount}, (_, index) =>
    index < step ? colors.brand : colors.divider,
  );

  return (
    <View style={styles.header}>
      <IconButton icon="close" label={t('close')} onPress={() => onClose()} />
      {stepCount > 0 && (
        <View
          accessible
          role="progressbar"
          aria-label={t('stepOfCount', {step, stepCount})}
          style={styles.progress}>
          {segmentColors.map((backgroundColor, index) => (
            <View key={index} style={[styles.segment, {backgroundColor}]} />
          ))}
          <AppText
            variant="secondary"
            color="secondaryText"
            style={styles.counter}>
            {step}/{stepCount}
          </AppText>
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingLeft: 6,
    paddingRight: SCREEN_MARGIN,
  },
  progress: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: 3},
  segment: {flex: 1, height: 8, borderRadius: 4},
  counter: {minWidth: 44, textAlign: 'right', fontVariant: ['tabular-nums']},
});

export default SessionHeader;
