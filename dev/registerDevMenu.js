import {DevSettings} from 'react-native';

/** Adds the switches of the fakes to React Native's developer menu. */
export function registerDevMenu({fakeEki, network, supportStore}) {
  const actionsByTitle = {
    'Dictionary: answer normally': () => fakeEki.setFault(null),
    'Dictionary: time out': () => fakeEki.setFault('timeout'),
    'Dictionary: HTTP 500': () => fakeEki.setFault('serverError'),
    'Dictionary: empty results': () => fakeEki.setFault('emptyResult'),
    'Network: offline': () => network.setOnline(false),
    'Network: online': () => network.setOnline(true),
    'Store: succeed': () => supportStore.setOutcome('success'),
    'Store: cancel': () => supportStore.setOutcome('cancelled'),
    'Store: fail': () => supportStore.setOutcome('failed'),
    'Store: expire subscription': () => supportStore.expireSubscription(),
  };
  for (const [title, action] of Object.entries(actionsByTitle)) {
    // The screenshot script runs this entry in a browser, which has no developer menu.
    DevSettings?.addMenuItem(title, action);
  }
}
