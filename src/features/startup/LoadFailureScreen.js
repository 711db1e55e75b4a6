import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  ConfirmDialog,
  Screen,
  ScreenScrollView,
  StateView,
} from '../../components/index.js';
import {useStores} from '../../store/StoresContext.js';

const LoadFailureScreen = ({onRetry}) => {
  const {t} = useTranslation();
  const {userStorage} = useStores();
  const [isConfirming, setIsConfirming] = useState(false);
  const backup = useMutation({
    mutationFn: userStorage.backUpCorruptValues,
    onSettled: () => {
      setIsConfirming(false);
      onRetry();
    },
  });

  return (
    <Screen>
      <ScreenScrollView>
        <StateView
          icon="database-alert-outline"
          title={t('loadFailure.title')}
          message={t('loadFailure.message')}
          action={{
            label: t('retry'),
            icon: 'refresh',
            onPress: () => onRetry(),
          }}>
          {userStorage.hasCorruptValues() && (
            <Button
              variant="text"
              label={t('loadFailure.skip')}
              onPress={() => setIsConfirming(true)}
            />
          )}
        </StateView>
      </ScreenScrollView>
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('loadFailure.confirmTitle')}
        message={t('loadFailure.confirmMessage')}
        confirmLabel={t('continue')}
        onConfirm={backup.mutate}
        onCancel={() => setIsConfirming(false)}
      />
    </Screen>
  );
};

export default LoadFailureScreen;
