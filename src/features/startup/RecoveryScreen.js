import {useTranslation} from 'react-i18next';
import {Screen, ScreenScrollView, StateView} from '../../components/index.js';

/** Replaces the navigator after a rendering error. The stores stay mounted above it. */
const RecoveryScreen = ({resetErrorBoundary}) => {
  const {t} = useTranslation();

  return (
    <Screen>
      <ScreenScrollView>
        <StateView
          icon="lifebuoy"
          title={t('recovery.title')}
          message={t('recovery.message')}
          action={{
            label: t('recovery.restart'),
            icon: 'refresh',
            onPress: () => resetErrorBoundary(),
          }}
        />
      </ScreenScrollView>
    </Screen>
  );
};

export default RecoveryScreen;
