import {NavigationContext} from '@react-navigation/native';
import {useContext, useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

/** Has the screen reader speak each new non-empty text, unless its screen is out of view. */
export function useAnnouncement(text) {
  // Undefined in the sheet and the startup screens, which are outside the navigator.
  const navigation = useContext(NavigationContext);

  useEffect(() => {
    if (text && (navigation?.isFocused() ?? true)) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text, navigation]);
}
