import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText, Icon} from '../../components/index.js';
import {useSupporterStore} from '../../store/StoresContext.js';
import {useColors} from '../../theme/index.js';
import {useSubscription} from './useSubscription.js';

/** Thanks a user who has an active subscription or has ever donated. */
const SupporterBadge = () => {
  const {t} = useTranslation('support');
  const colors = useColors();
  const {status} = useSubscription();
  const hasDonated = useSupporterStore(state => state.donations > 0);

  if (status !== 'active' && !hasDonated) {
    return null;
  }
  return (
    <View
      accessible
      aria-label={t('badgeDescription')}
      style={[styles.badge, {backgroundColor: colors.accent}]}>
      <Icon name="heart" size={16} color="onLevel" />
      <AppText variant="secondaryStrong" color="onLevel">
        {t('badge')}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: 16,
  },
});

export default SupporterBadge;
