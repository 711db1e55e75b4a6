import {useTranslation} from 'react-i18next';
import Banner from './Banner.js';

/**
 * Says why the content below is incomplete. message replaces the standard text.
 * Offline there is no Retry: queries run again when the network returns.
 */
const FailureBanner = ({isOffline, message, onRetry, style}) => {
  const {t} = useTranslation();

  return isOffline ? (
    <Banner
      icon="wifi-off"
      message={message ?? t('offlineNotice')}
      style={style}
    />
  ) : (
    <Banner
      icon="cloud-alert"
      message={message ?? t('errors.noResponse.title')}
      action={onRetry && {label: t('retry'), onPress: () => onRetry()}}
      style={style}
    />
  );
};

export default FailureBanner;
