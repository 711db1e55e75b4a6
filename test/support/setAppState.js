import {act} from '@testing-library/react-native';
import {AppState} from 'react-native';

/** Moves the app to state ('active', 'inactive' or 'background') in React Native's mock. */
export function setAppState(state) {
  AppState.currentState = state;
  return act(async () => {
    AppState.addEventListener.mock.calls.forEach(([, listener]) =>
      listener(state),
    );
  });
}
