import {useTranslation} from 'react-i18next';
import {ErrorState, ScreenScrollView} from '../../components/index.js';

const RoundError = ({errorKind, onRetry}) => {
  const {t} = useTranslation('formsTrainer');
  // The default texts of these kinds are about a single entry.
  const textsByErrorKind = {
    offline: {message: t('errors.offline')},
    notFound: {title: t('errors.emptyTitle'), message: t('errors.empty')},
  };

  return (
    <ScreenScrollView>
      <ErrorState
        errorKind={errorKind}
        onRetry={onRetry}
        {...textsByErrorKind[errorKind]}
      />
    </ScreenScrollView>
  );
};

export default RoundError;
