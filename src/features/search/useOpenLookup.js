import {useNavigation} from '@react-navigation/native';
import {Keyboard} from 'react-native';

/** Returns functions that close the keyboard and open a route with its params. */
export function useOpenLookup() {
  const navigation = useNavigation();

  function openRoute(routeName, params) {
    // The second tap of a double tap arrives after the screen has lost focus.
    if (!navigation.isFocused()) return;
    Keyboard.dismiss();
    navigation.push(routeName, params);
  }

  return {
    openWord: params => openRoute('WordDetail', params),
    openSentence: params => openRoute('Sentence', params),
  };
}
