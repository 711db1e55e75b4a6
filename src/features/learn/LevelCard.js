import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText, Card} from '../../components/index.js';
import {GAP} from '../../theme/index.js';
import LevelProgressBar from './LevelProgressBar.js';
import LevelTile from './LevelTile.js';
import {useProgressLabels} from './useProgressLabels.js';

/** A level's progress. note follows the confirmed count; previousPercent shows a change. */
const LevelCard = ({
  progress,
  previousPercent = progress.percent,
  note,
  noteColor = 'primary',
  ...props
}) => {
  const {t} = useTranslation('learn');
  const {nameLabel, percentLabel, countLabel} = useProgressLabels(progress);

  return (
    <Card style={styles.card} {...props}>
      <LevelTile level={progress.level} />
      <View style={styles.details}>
        <View style={styles.line}>
          <AppText variant="bodyStrong" style={styles.text}>
            {nameLabel}
          </AppText>
          <AppText variant="bodyStrong">
            {previousPercent !== progress.percent && (
              <AppText color="secondaryText">
                {t('percent', {percent: previousPercent})} →{' '}
              </AppText>
            )}
            {percentLabel}
          </AppText>
        </View>
        <LevelProgressBar progress={progress} />
        <View style={styles.line}>
          <AppText
            variant="secondary"
            color="secondaryText"
            style={styles.text}>
            {countLabel}
          </AppText>
          {note && (
            <AppText
              variant="secondaryStrong"
              color={noteColor}
              style={styles.text}>
              {note}
            </AppText>
          )}
        </View>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    padding: 10,
    paddingRight: 16,
  },
  details: {flex: 1, gap: 5},
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 6,
  },
  text: {flexShrink: 1},
});

export default LevelCard;
