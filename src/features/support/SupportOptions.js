import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/index.js';
import SubscriptionNotice from './SubscriptionNotice.js';
import TierButton from './TierButton.js';
import {useSubscription} from './useSubscription.js';
import {useSupportTransaction} from './useSupportTransaction.js';

const SupportOptions = ({tiers}) => {
  const {t} = useTranslation('support');
  const subscription = useSubscription();
  const {startTransaction, pendingTransaction} = useSupportTransaction();
  const activeTier =
    subscription.status === 'active' ? subscription.tier : null;

  function getButtonProps(method, tierId) {
    const isLoading =
      pendingTransaction?.method === method &&
      pendingTransaction.tierId === tierId;
    return {
      isLoading,
      disabled: pendingTransaction !== null && !isLoading,
      onPress: () => startTransaction({method, tierId}),
    };
  }

  return (
    <View style={styles.options}>
      <SubscriptionNotice subscription={subscription} />
      <View style={styles.tiers}>
        {tiers.map(tier => (
          <TierButton
            key={tier.id}
            tier={tier}
            isCurrent={tier.id === activeTier}
            {...getButtonProps('purchase', tier.id)}
          />
        ))}
      </View>
      <Button
        variant="tonal"
        icon="heart-outline"
        label={t('donate')}
        {...getButtonProps('donate')}
      />
      <View style={styles.links}>
        <Button
          variant="text"
          label={t('restore')}
          style={styles.link}
          {...getButtonProps('restore')}
        />
        <Button
          variant="text"
          label={t('manage')}
          style={styles.link}
          {...getButtonProps('manage')}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  options: {gap: 8},
  tiers: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  links: {flexDirection: 'row', flexWrap: 'wrap', marginBottom: -8},
  link: {maxWidth: '100%', flexGrow: 1, paddingHorizontal: 8},
});

export default SupportOptions;
