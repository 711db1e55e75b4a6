import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmDialog, showToast} from '../../components/index.js';
import {useServices} from '../../services/hooks/index.js';
import {useStores} from '../../store/StoresContext.js';
import SettingsRow from './SettingsRow.js';

const ClearHistoryRow = () => {
  const {t} = useTranslation('settings');
  const {sentences} = useServices();
  const {history} = useStores();
  const [isConfirming, setIsConfirming] = useState(false);

  const clearHistory = () => {
    setIsConfirming(false);
    history.getState().clearHistory();
    sentences.clearCache();
    showToast(t('clearHistory.done'));
  };

  return (
    <>
      <SettingsRow
        isDestructive
        icon="trash-can-outline"
        label={t('clearHistory.label')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('clearHistory.title')}
        message={t('clearHistory.message')}
        confirmLabel={t('clearHistory.confirm')}
        onConfirm={clearHistory}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
};

export default ClearHistoryRow;
