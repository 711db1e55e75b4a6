import {useEffect, useState} from 'react';
import {Keyboard} from 'react-native';

/**
 * Returns [isEditing, startEditing]. Editing ends when the keyboard closes, which
 * Android's Back button does without a blur event.
 */
export function useIsEditing(inputRef) {
  const [isEditing, setIsEditing] = useState(false);

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidHide', () => setIsEditing(false)),
      Keyboard.addListener('keyboardDidShow', () =>
        setIsEditing(inputRef.current.isFocused()),
      ),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, [inputRef]);

  return [isEditing, () => setIsEditing(true)];
}
