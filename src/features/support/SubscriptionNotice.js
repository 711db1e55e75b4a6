import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/index.js';

const BANNER_PROPS_BY_STATUS = {
  active: {icon: 'heart', color: 'successContainer'},
  expired: {icon: 'clock-outline', color: 'warningContainer'},
};

const SubscriptionNotice = ({subscription: {tier, expiresAt, status}}) => {
  const {t} = useTranslation('support');

  if (status === 'none' || !expiresAt) {
    return null;
  }
  return (
    <Banner
      {...BANNER_PROPS_BY_STATUS[status]}
      message={t(`subscription.${status}`, {
        tier: t(`tiers.${tier}`),
        date: new Date(expiresAt),
      })}
    />
  );
};

export default SubscriptionNotice;
