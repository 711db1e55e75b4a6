import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

/** Groups skeletons into one element that screen readers announce as loading. */
const LoadingView = props => {
  const {t} = useTranslation();

  return (
    <View
      accessible
      role="progressbar"
      aria-busy
      aria-label={t('loading')}
      {...props}
    />
  );
};

export default LoadingView;
