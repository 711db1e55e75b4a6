import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {MIN_TOUCH_SIZE, useColors} from '../theme/index.js';
import AppText from './AppText.js';
import Touchable from './Touchable.js';

const ESTONIAN_LETTERS = ['õ', 'ä', 'ö', 'ü', 'š', 'ž'];
const KEY_GAP = 4;

/** A row of keys for the letters that other keyboard layouts lack. */
const LetterKeys = ({onLetterPress, disabled, style}) => {
  const {t} = useTranslation();
  const colors = useColors();

  return (
    <View style={[styles.row, style]}>
      {ESTONIAN_LETTERS.map(letter => (
        <Touchable
          key={letter}
          aria-label={t('insertLetter', {letter})}
          disabled={disabled}
          hitSlop={KEY_GAP / 2}
          onPress={() => onLetterPress(letter)}
          style={[styles.key, {backgroundColor: colors.surface}]}>
          <AppText variant="estonianBody" style={styles.letter}>
            {letter}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: KEY_GAP},
  key: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 12,
  },
  letter: {fontSize: 20, lineHeight: 28},
});

export default LetterKeys;
