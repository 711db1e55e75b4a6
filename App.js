import {randomUUID} from 'expo-crypto';
import {preventAutoHideAsync} from 'expo-splash-screen';
import {useState} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {Portal} from 'react-native-paper';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {useStore} from 'zustand';
import {ToastHost} from './src/components/index.js';
import {
  BackgroundTasks,
  RecoveryScreen,
  StartupGate,
} from './src/features/startup/index.js';
import I18nProvider from './src/i18n/I18nProvider.js';
import RootNavigator from './src/navigation/RootNavigator.js';
import {ServicesProvider} from './src/services/hooks/index.js';
import {createStores} from './src/store/createStores.js';
import {StoresContext} from './src/store/StoresContext.js';
import ThemeProvider from './src/theme/ThemeProvider.js';

// StartupGate hides the splash screen once the stored theme is known.
preventAutoHideAsync();

const App = ({services}) => {
  const [stores] = useState(() =>
    createStores(services.storage, {
      clock: services.clock,
      createId: randomUUID,
      releaseCacheSpace: services.releaseCacheSpace,
    }),
  );
  const themePreference = useStore(stores.settings, state => state.theme);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesProvider services={services}>
          <StoresContext value={stores}>
            <I18nProvider>
              <ThemeProvider preference={themePreference}>
                <StartupGate>
                  <BackgroundTasks />
                  <ErrorBoundary FallbackComponent={RecoveryScreen}>
                    <Portal.Host>
                      <RootNavigator />
                    </Portal.Host>
                  </ErrorBoundary>
                  <ToastHost />
                </StartupGate>
              </ThemeProvider>
            </I18nProvider>
          </StoresContext>
        </ServicesProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

export default App;
