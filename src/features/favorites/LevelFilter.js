import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {Pill} from '../../components/index.js';
import {CEFR_LEVELS} from '../../linguistics/levels.js';
import {SCREEN_MARGIN} from '../../theme/index.js';

/** selectedLevel is a CEFR level, or null for all favorites. */
const LevelFilter = ({selectedLevel, onSelect}) => {
  const {t} = useTranslation('favorites');

  return (
    <ScrollView
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}>
      {[null, ...CEFR_LEVELS].map(level => (
        <Pill
          key={level ?? 'all'}
          role="radio"
          aria-checked={level === selectedLevel}
          variant={level === selectedLevel ? 'primary' : 'surface'}
          label={level ?? t('allLevels')}
          onPress={() => onSelect(level)}
        />
      ))}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  scrollView: {flexGrow: 0, flexShrink: 0},
  content: {gap: 6, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 8},
});

export default LevelFilter;
