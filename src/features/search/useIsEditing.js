import {useEffect, useState} from 'react';
import {Keyboard} from 'react-native';

/**
 * Returns [isEditing, startEditing]. Editing ends when the keyboard closes, which
 * Android's Back button does without a blur event.
 */
export function useIsEditing() {
  const [isEditing, setIsEditing] = useState(false);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidHide', () =>
      setIsEditing(false),
    );
    return () => subscription.remove();
  }, []);

  return [isEditing, () => setIsEditing(true)];
}
