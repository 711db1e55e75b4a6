import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText, Card, Icon, Touchable} from '../../components/index.js';
import {BUTTON_HEIGHT, useColors} from '../../theme/index.js';

/** The "Translate sentence" button, with the text that the one-line field may hide. */
const SentenceOffer = ({text, onPress, style}) => {
  const {t} = useTranslation('search');
  const colors = useColors();

  return (
    <Touchable
      aria-label={t('sentence.translate')}
      onPress={onPress}
      style={style}>
      <Card isPadded={false}>
        <View style={[styles.titleRow, {backgroundColor: colors.primary}]}>
          <AppText variant="button" color="onPrimary" style={styles.title}>
            {t('sentence.translate')}
          </AppText>
          <Icon name="arrow-right" color="onPrimary" />
        </View>
        <View style={styles.preview}>
          <AppText variant="estonianBody">{text}</AppText>
          <AppText variant="secondary" color="secondaryText">
            {t('sentence.description')}
          </AppText>
        </View>
      </Card>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  titleRow: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 8,
  },
  preview: {paddingHorizontal: 16, paddingVertical: 12},
  title: {flex: 1},
});

export default SentenceOffer;
