import {act, screen} from '@testing-library/react-native';
import {
  FAILING_FAULTS,
  createFakeEki,
} from '../../dev/fake-eki/createFakeEki.js';
import {advanceTime, launchApp, pressControl} from '../support/launchApp.js';
import {openWord, typeQuery} from '../support/searchActions.js';

const FAILURE_MESSAGE = "Dictionary didn't respond.";
const OFFLINE_NOTICE = "You're offline — showing saved results only";
const REQUEST_TIMEOUT_MS = 8000;

test.each(FAILING_FAULTS)(
  'after the fault %s, Retry loads the rows',
  async fault => {
    const {fakeEki} = await launchApp();
    fakeEki.setFault(fault);
    await typeQuery('raamat');
    await advanceTime(REQUEST_TIMEOUT_MS);
    expect(screen.getByText(FAILURE_MESSAGE)).toBeOnTheScreen();

    fakeEki.setFault(null);
    await pressControl('Retry');

    expect(await screen.findByText('book')).toBeOnTheScreen();
  },
);

test('an empty result reads as no entries', async () => {
  const {fakeEki} = await launchApp();
  fakeEki.setFault('emptyResult');

  await typeQuery('friend');

  expect(screen.getByText("No entries for 'friend'")).toBeOnTheScreen();
});

test('a failure lists saved words under a notice', async () => {
  const {fakeEki} = await launchApp();
  await typeQuery('sõber');
  fakeEki.setFault('serverError');

  await typeQuery('friend');

  expect(screen.getByText(FAILURE_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByText('sõber')).toBeOnTheScreen();
});

test('a form keeps its row when its paradigm fails', async () => {
  const {fakeEki} = await launchApp();
  fakeEki.setFault('serverError', {urlPattern: /paradigm/});

  await typeQuery('majas');

  expect(screen.getByText('majas · a form of this word')).toBeOnTheScreen();
});

describe('with etLex down', () => {
  async function launchWithoutEtlex() {
    const fakeEki = createFakeEki();
    fakeEki.setFault('serverError', {urlPattern: /etLex/});
    const {services} = await launchApp({httpAdapter: fakeEki.adapter});
    return {fakeEki, services};
  }

  test('rows have a gloss and no level', async () => {
    await launchWithoutEtlex();

    await typeQuery('raamat');

    expect(screen.getByText('book')).toBeOnTheScreen();
    expect(screen.queryByText('A1')).not.toBeOnTheScreen();
  });

  test('rows get their level when the index arrives', async () => {
    const {fakeEki, services} = await launchWithoutEtlex();
    await typeQuery('raamat');

    fakeEki.setFault(null);
    services.levelIndex.load();

    expect(await screen.findByText('A1')).toBeOnTheScreen();
  });
});

describe('offline', () => {
  test('any form of an opened word is found and named', async () => {
    const {network} = await launchApp();
    await openWord('sõber');
    await pressControl('Back');
    act(() => network.setOnline(false));

    await typeQuery('sõpradega');

    expect(screen.getByText('sõpradega · comitative plural')).toBeOnTheScreen();
  });

  test('the rows load by themselves when the network returns', async () => {
    const {network} = await launchApp();
    act(() => network.setOnline(false));
    await typeQuery('raamat');
    expect(screen.getByText("Nothing saved for 'raamat'")).toBeOnTheScreen();

    act(() => network.setOnline(true));

    expect(await screen.findByText('book')).toBeOnTheScreen();
    expect(screen.queryByText(OFFLINE_NOTICE)).not.toBeOnTheScreen();
  });

  test('losing the network during a search shows the notice', async () => {
    const {fakeEki, network} = await launchApp();
    fakeEki.setFault('timeout');
    await typeQuery('raamat');

    act(() => network.setOnline(false));

    expect(await screen.findByText(OFFLINE_NOTICE)).toBeOnTheScreen();
  });
});
