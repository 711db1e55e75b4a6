import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';
import {Icon, showToast} from '../../components/index.js';
import SettingsRow from './SettingsRow.js';

/** A row that opens url in the phone's browser. */
const LinkRow = ({icon, label, url}) => {
  const {t} = useTranslation('settings');

  return (
    <SettingsRow
      role="link"
      icon={icon}
      label={label}
      trailing={<Icon name="open-in-new" size={18} color="secondaryText" />}
      onPress={() =>
        Linking.openURL(url).catch(() => showToast(t('linkFailure', {url})))
      }
    />
  );
};

export default LinkRow;
