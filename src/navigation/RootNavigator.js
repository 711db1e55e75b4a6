import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {useMemo} from 'react';
import {useTheme} from 'react-native-paper';
import {FormsRoundScreen} from '../features/forms-trainer/index.js';
import {FlashcardsScreen} from '../features/learn/index.js';
import {OnboardingScreen} from '../features/onboarding/index.js';
import {PlacementScreen} from '../features/placement/index.js';
import {useSettingsStore} from '../store/StoresContext.js';
import {renderStackScreens, SCREEN_OPTIONS, Stack} from './stack.js';
import TabNavigator from './TabNavigator.js';

// Exercises sit beside the tabs, so that they cover the tab bar.
const ROOT_SCREENS = {
  Tabs: TabNavigator,
  Flashcards: FlashcardsScreen,
  Placement: PlacementScreen,
  FormsRound: FormsRoundScreen,
};

// From iOS 26, a swipe anywhere on the screen would otherwise close an exercise.
const ROOT_SCREEN_OPTIONS = {
  ...SCREEN_OPTIONS,
  fullScreenGestureEnabled: false,
};

const createNavigationTheme = ({dark, colors}) => ({
  ...DefaultTheme,
  dark,
  colors: {
    primary: colors.primary,
    background: colors.background,
    card: colors.surface,
    text: colors.text,
    border: colors.divider,
    notification: colors.error,
  },
});

const RootNavigator = () => {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const isOnboarded = useSettingsStore(state => state.onboarded);

  return (
    <NavigationContainer theme={navigationTheme}>
      <Stack.Navigator screenOptions={ROOT_SCREEN_OPTIONS}>
        {isOnboarded ? (
          renderStackScreens(ROOT_SCREENS)
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
};

export default RootNavigator;
