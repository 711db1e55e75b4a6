import {fireEvent, screen} from '@testing-library/react-native';
import {advanceTime, launchApp} from '../support/launchApp.js';
import {
  getSearchField,
  SEARCH_DEBOUNCE_MS,
  typeQuery,
} from '../support/searchActions.js';

test('sends nothing until 300 ms after the last keystroke', async () => {
  const {fakeEki} = await launchApp();
  const listSearchUrls = () =>
    fakeEki.requestUrls.filter(url => url.includes('meaning/search'));

  for (const text of ['ma', 'maj', 'maja']) {
    fireEvent.changeText(getSearchField(), text);
    await advanceTime(SEARCH_DEBOUNCE_MS - 1);
  }
  expect(listSearchUrls()).toEqual([]);

  await advanceTime(1);
  expect(listSearchUrls()).toEqual([expect.stringContaining('/maja/')]);
});

test('shows only the rows for "maja" when the response for "ma" arrives later', async () => {
  const {fakeEki} = await launchApp();
  fakeEki.setLatency(url => (/\/ma(\/|$)/.test(url) ? 7000 : 0));

  await typeQuery('ma');
  await typeQuery('maja');
  await advanceTime(7000);

  expect(screen.getByRole('button', {name: 'maja'})).toBeOnTheScreen();
  expect(screen.queryByText('maa')).not.toBeOnTheScreen();
});

test('keeps the previous rows while the rest of the word loads', async () => {
  const {fakeEki} = await launchApp();
  await typeQuery('raama');
  fakeEki.setFault('timeout');

  await typeQuery('raamatu');

  expect(screen.getByText('raamat')).toBeOnTheScreen();
});

test('shows a skeleton while a different word loads', async () => {
  const {fakeEki} = await launchApp();
  await typeQuery('raamat');
  fakeEki.setFault('timeout');

  await typeQuery('maja');

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});
