import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SectionLabel} from '../../components/index.js';
import {GAP} from '../../theme/index.js';
import LevelCard from './LevelCard.js';
import {useLevelProgress} from './useLevelProgress.js';

const formatSignedNumber = value => (value > 0 ? `+${value}` : `−${-value}`);

/** Shows deckLevel, and any other level that has changed since initialProgress. */
const LevelChangeList = ({initialProgress, deckLevel}) => {
  const {t} = useTranslation('learn');
  const changes = useLevelProgress()
    .map((progress, index) => ({
      progress,
      previousPercent: initialProgress[index].percent,
      countChange:
        progress.confirmedCount - initialProgress[index].confirmedCount,
    }))
    .filter(
      ({progress, countChange}) =>
        progress.level === deckLevel || countChange !== 0,
    );

  if (changes.length === 0) {
    return null;
  }
  return (
    <>
      <SectionLabel>{t('summary.progressTitle')}</SectionLabel>
      <View style={styles.list}>
        {changes.map(({progress, previousPercent, countChange}) => (
          <LevelCard
            key={progress.level}
            accessible
            progress={progress}
            previousPercent={previousPercent}
            note={
              countChange !== 0 &&
              t('summary.countChange', {
                change: formatSignedNumber(countChange),
              })
            }
            noteColor={countChange > 0 ? 'success' : 'error'}
          />
        ))}
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  list: {gap: GAP},
});

export default LevelChangeList;
