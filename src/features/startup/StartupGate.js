import {useQuery} from '@tanstack/react-query';
import {useFonts} from 'expo-font';
import {hide as hideSplashScreen} from 'expo-splash-screen';
import {useEffect} from 'react';
import {useStores} from '../../store/StoresContext.js';
import {FONT_ASSETS} from '../../theme/fontAssets.js';
import LoadFailureScreen from './LoadFailureScreen.js';

/** Renders children only after the fonts and all user data have loaded. */
const StartupGate = ({children}) => {
  const stores = useStores();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const userData = useQuery({
    queryKey: ['userData'],
    queryFn: () => stores.load().then(() => null),
  });
  const isSettled = userData.isFetched && Boolean(areFontsLoaded || fontError);

  useEffect(() => {
    if (isSettled) {
      hideSplashScreen();
    }
  }, [isSettled]);

  if (!isSettled) {
    return null;
  }
  return userData.isSuccess ? (
    children
  ) : (
    <LoadFailureScreen onRetry={userData.refetch} />
  );
};

export default StartupGate;
