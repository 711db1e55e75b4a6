import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {SentenceScreen} from '../features/sentence/index.js';
import {WordDetailScreen} from '../features/word-detail/index.js';

export const Stack = createNativeStackNavigator();

// Screens draw their own headers.
export const SCREEN_OPTIONS = {headerShown: false};

/** Returns a Stack.Screen for each of screensByRoute, and the lookup screens that every stack has. */
export function renderStackScreens(screensByRoute) {
  return Object.entries({
    ...screensByRoute,
    WordDetail: WordDetailScreen,
    Sentence: SentenceScreen,
  }).map(([name, component]) => (
    <Stack.Screen key={name} name={name} component={component} />
  ));
}
