import {useNavigation} from '@react-navigation/native';
import {Keyboard} from 'react-native';

/** Returns the navigation that many screens share, safe against a double tap. */
export function useScreenActions() {
  const navigation = useNavigation();

  function leaveScreen(navigate) {
    // The second tap of a double tap arrives after the screen has lost focus.
    if (navigation.isFocused()) {
      Keyboard.dismiss();
      navigate();
    }
  }

  return {
    openWord: params =>
      leaveScreen(() => navigation.push('WordDetail', params)),
    openSentence: params =>
      leaveScreen(() => navigation.push('Sentence', params)),
    openSearch: () =>
      navigation.navigate('SearchTab', {screen: 'Search', pop: true}),
    closeScreen: () => leaveScreen(navigation.goBack),
  };
}
