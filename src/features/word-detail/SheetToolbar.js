import {useBottomSheet} from '@gorhom/bottom-sheet';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {IconButton, Touchable} from '../../components/index.js';
import {MIN_TOUCH_SIZE, useColors} from '../../theme/index.js';
import FavoriteButton from './FavoriteButton.js';

/** The top of the sheet: Back if previousLemma is set, the drag handle, the star and Close. */
const SheetToolbar = ({word, previousLemma, onBack, onClose}) => {
  const {t} = useTranslation('wordDetail');
  const colors = useColors();
  const sheet = useBottomSheet();

  return (
    <View style={styles.toolbar}>
      <View style={styles.side}>
        {previousLemma && (
          <IconButton
            icon="chevron-left"
            size={30}
            label={t('backTo', {lemma: previousLemma})}
            onPress={onBack}
          />
        )}
      </View>
      {/* The content scrolls only at full height, and not everyone can drag. */}
      <Touchable
        aria-label={t('expand')}
        style={styles.handleButton}
        onPress={() => sheet.expand()}>
        <View style={[styles.handle, {backgroundColor: colors.outline}]} />
      </Touchable>
      <View style={[styles.side, styles.trailingSide]}>
        <FavoriteButton word={word} />
        <IconButton
          icon="close"
          color="secondaryText"
          label={t('close')}
          onPress={() => onClose()}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  toolbar: {flexDirection: 'row', paddingTop: 4, paddingHorizontal: 8},
  side: {flex: 1, flexDirection: 'row'},
  trailingSide: {justifyContent: 'flex-end'},
  handleButton: {width: 2 * MIN_TOUCH_SIZE, alignItems: 'center'},
  handle: {width: 40, height: 5, marginTop: 6, borderRadius: 3, opacity: 0.5},
});

export default SheetToolbar;
