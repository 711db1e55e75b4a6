import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText, Card, Touchable} from '../../components/index.js';
import {TRAINER_KINDS} from '../../linguistics/forms-trainer/levelForms.js';
import {BUTTON_RADIUS, MIN_TOUCH_SIZE, useColors} from '../../theme/index.js';

const KindPicker = ({selectedKind, onSelect}) => {
  const {t} = useTranslation('formsTrainer');
  const colors = useColors();

  const renderSegment = kind => {
    const isSelected = kind === selectedKind;
    return (
      <Touchable
        key={kind}
        role="radio"
        aria-checked={isSelected}
        onPress={() => onSelect(kind)}
        style={[
          styles.segment,
          isSelected && {backgroundColor: colors.primary},
        ]}>
        <AppText variant="bodyStrong" color={isSelected ? 'onPrimary' : 'text'}>
          {t(`kinds.${kind}`)}
        </AppText>
      </Touchable>
    );
  };

  return (
    <Card role="radiogroup" style={styles.segments}>
      {TRAINER_KINDS.map(renderSegment)}
    </Card>
  );
};

const styles = StyleSheet.create({
  segments: {flexDirection: 'row', flexWrap: 'wrap', padding: 4},
  segment: {
    minWidth: '35%',
    minHeight: MIN_TOUCH_SIZE,
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 8,
    borderRadius: BUTTON_RADIUS,
  },
});

export default KindPicker;
