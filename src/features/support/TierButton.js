import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {AppText, Icon, Touchable} from '../../components/index.js';
import {useColors} from '../../theme/index.js';

const TierButton = ({tier, isCurrent, isLoading, disabled, onPress}) => {
  const {t} = useTranslation('support');
  const colors = useColors();
  const name = t(`tiers.${tier.id}`);
  const price = t('monthlyPrice', {price: tier.price});
  const borderColor = isCurrent ? colors.primary : colors.background;

  return (
    <Touchable
      aria-label={`${name}, ${price}`}
      aria-selected={isCurrent}
      aria-busy={isLoading}
      disabled={disabled || isLoading || isCurrent}
      onPress={onPress}
      style={[
        styles.button,
        {backgroundColor: colors.background, borderColor},
        disabled && styles.disabled,
      ]}>
      <View style={styles.nameRow}>
        <AppText variant="bodyStrong" color={isCurrent ? 'primary' : 'text'}>
          {name}
        </AppText>
        {isLoading && <ActivityIndicator color={colors.primary} />}
        {isCurrent && <Icon name="check-circle" size={18} color="primary" />}
      </View>
      <AppText variant="secondary" color="secondaryText">
        {price}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  // Two buttons share a row until a name or price needs more room.
  button: {
    minWidth: '48%',
    maxWidth: '100%',
    flexGrow: 1,
    paddingHorizontal: 10,
    paddingVertical: 8,
    borderRadius: 14,
    borderWidth: 2,
  },
  nameRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  disabled: {opacity: 0.45},
});

export default TierButton;
