import {useTranslation} from 'react-i18next';
import StateView from './StateView.js';

const NO_RESPONSE = {
  icon: 'cloud-alert',
  titleKey: 'errors.noResponse.title',
  messageKey: 'errors.noResponse.message',
};

const CONTENT_BY_ERROR_KIND = {
  offline: {
    icon: 'wifi-off',
    titleKey: 'errors.offline.title',
    messageKey: 'errors.offline.message',
  },
  notFound: {
    icon: 'book-remove-outline',
    titleKey: 'errors.notFound.title',
    messageKey: 'errors.notFound.message',
  },
  unauthorized: {...NO_RESPONSE, messageKey: 'errors.unauthorized.message'},
  rateLimited: {...NO_RESPONSE, messageKey: 'errors.rateLimited.message'},
};

/** Explains a failed dictionary call of errorKind and offers Retry. */
const ErrorState = ({errorKind, onRetry, ...props}) => {
  const {t} = useTranslation();
  const {icon, titleKey, messageKey} =
    CONTENT_BY_ERROR_KIND[errorKind] ?? NO_RESPONSE;

  return (
    <StateView
      icon={icon}
      title={t(titleKey)}
      message={t(messageKey)}
      action={{label: t('retry'), icon: 'refresh', onPress: () => onRetry()}}
      {...props}
    />
  );
};

export default ErrorState;
