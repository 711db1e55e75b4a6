import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText, Card, Icon, Touchable} from '../../components/index.js';

const SentenceOffer = ({text, onPress, style}) => {
  const {t} = useTranslation('search');

  return (
    <Touchable
      aria-label={t('sentence.translate')}
      onPress={onPress}
      style={style}>
      <Card color="primary" style={styles.card}>
        <View style={styles.titleRow}>
          <AppText variant="button" color="onPrimary" style={styles.title}>
            {t('sentence.translate')}
          </AppText>
          <Icon name="arrow-right" color="onPrimary" />
        </View>
        <AppText variant="estonianBody" color="onPrimary">
          {text}
        </AppText>
      </Card>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  card: {gap: 4},
  titleRow: {flexDirection: 'row', alignItems: 'center', gap: 8},
  title: {flex: 1},
});

export default SentenceOffer;
