import {act, fireEvent, screen, within} from '@testing-library/react-native';
import {advanceTime, launchApp, pressControl} from '../support/launchApp.js';
import {openWord, typeQuery} from '../support/searchActions.js';

// Equally good equivalents are ordered by length, so "täheldama" comes last.
const SYNONYM_ENTRIES = [
  'kaema',
  'tajuma',
  'hoomama',
  'märkama',
  'silmama',
  'täheldama',
]
  .map(lemma => `${lemma} | verb\n  sense: see`)
  .join('\n\n');

const getRow = name => screen.getByRole('button', {name});
const getResultList = () => screen.getByTestId('search-results');
const listHeadings = () =>
  within(getResultList())
    .getAllByRole('heading')
    .map(heading => heading.props.children);

test('acceptance 2: "maja" is listed as "house", opens with its forms and enters history', async () => {
  await launchApp();

  await typeQuery('maja');
  expect(getRow('maja')).toHaveTextContent(/house/);

  await pressControl('maja');
  expect(await screen.findByText('majade')).toBeOnTheScreen();

  await pressControl('Back');
  await pressControl('Clear search');
  expect(
    within(screen.getByTestId('search-history')).getByText('maja'),
  ).toBeOnTheScreen();
});

test('acceptance 3: "house" lists "maja" under English → Estonian', async () => {
  await launchApp();

  await typeQuery('house');

  expect(listHeadings()[0]).toBe('English → Estonian');
  expect(within(getResultList()).getAllByRole('button')[0]).toHaveTextContent(
    /^maja/,
  );
});

test('acceptance 10: offline, a cached word opens and a new search shows the notice', async () => {
  const firstLaunch = await launchApp();
  await openWord('maja');
  const app = await firstLaunch.relaunch();
  act(() => app.network.setOnline(false));

  await pressControl(/^maja/);
  expect(await screen.findByText('majade')).toBeOnTheScreen();

  await pressControl('Back');
  await typeQuery('raamat');
  expect(
    screen.getByText("You're offline — showing saved results only"),
  ).toBeOnTheScreen();
});

describe('rows', () => {
  test('show the homonym number, part of speech, gloss and level', async () => {
    await launchApp();

    await typeQuery('tee');

    expect(getRow(/^tee²/)).toHaveTextContent(/noun.*tea.*A1/);
  });

  test('list completions under their own heading, with a gloss', async () => {
    await launchApp();

    await typeQuery('tee');

    expect(listHeadings()).toEqual(['Estonian → English', 'Starts with “tee”']);
    expect(getRow(/^teema/)).toHaveTextContent(/topic/);
  });

  test('name an inflected form', async () => {
    await launchApp();

    await typeQuery('majas');

    expect(screen.getByText('majas · inessive singular')).toBeOnTheScreen();
  });

  test('pass an inflected form on to Word Detail', async () => {
    await launchApp();

    await openWord('maja', 'majas');

    expect(screen.getByText('You searched for')).toBeOnTheScreen();
  });

  test.each([
    ['oun', 'õun', 'õ'],
    ['6un', 'õun', 'õ'],
    ['yks', 'üks', 'ü'],
    ['ramat', 'raamat', 'a'],
  ])('underline the letter that corrects "%s"', async (text, lemma, letter) => {
    await launchApp();

    await typeQuery(text);

    expect(within(screen.getByText(lemma)).getByText(letter)).toHaveStyle({
      textDecorationLine: 'underline',
    });
  });

  test('beyond the fifth of a section appear after "Show more"', async () => {
    await launchApp({extraEntries: SYNONYM_ENTRIES});
    await typeQuery('see');
    expect(screen.queryByText('täheldama')).not.toBeOnTheScreen();

    await pressControl(/^Show more/);

    expect(await screen.findByText('täheldama')).toBeOnTheScreen();
  });

  test('request a gloss only after scrolling into view', async () => {
    const {fakeEki} = await launchApp();
    await typeQuery('k');
    const requestCount = fakeEki.requestUrls.length;

    fireEvent(getResultList(), 'viewableItemsChanged', {
      viewableItems: [{index: 7}],
    });
    await advanceTime(0);

    expect(fakeEki.requestUrls).toHaveLength(requestCount + 2);
  });
});

describe('no entries', () => {
  test('offers close spellings under the message', async () => {
    await launchApp();

    await typeQuery('ramat');

    expect(listHeadings()).toEqual([
      "No entries for 'ramat'",
      'Close spellings',
    ]);
  });

  test('offers to start again when nothing is close', async () => {
    await launchApp();
    await typeQuery('xqzvw');
    expect(screen.getByText("No entries for 'xqzvw'")).toBeOnTheScreen();

    await pressControl('Try another word');

    expect(screen.getByText('Nothing looked up yet')).toBeOnTheScreen();
  });

  test('quotes template syntax as text', async () => {
    await launchApp();

    await typeQuery('{{}}');

    expect(screen.getByText("No entries for '{{}}'")).toBeOnTheScreen();
  });

  test('still lets the user translate text that looks foreign', async () => {
    await launchApp();
    await typeQuery('What is the time in this city');

    await pressControl('Translate anyway');

    expect(screen.getByRole('heading', {name: 'Sentence'})).toBeOnTheScreen();
  });
});

describe('the direction chip', () => {
  test('limits the rows to one direction', async () => {
    await launchApp();
    await typeQuery('king');

    await pressControl('Search direction: Auto');
    await pressControl('Search direction: Estonian → English');
    await advanceTime(0);

    expect(listHeadings()).toEqual(['English → Estonian']);
  });

  test('can be reset from an empty result', async () => {
    await launchApp();
    await pressControl('Search direction: Auto');
    await typeQuery('friend');

    await pressControl('Search both directions');

    expect(await screen.findByText('sõber')).toBeOnTheScreen();
  });
});

test('Cyrillic text with English selected offers to switch to Russian', async () => {
  await launchApp();
  await typeQuery('книга');
  expect(screen.getByText('This looks like Russian.')).toBeOnTheScreen();

  await pressControl('Switch language');

  expect(screen.getByText('Estonian · Russian')).toBeOnTheScreen();
});

test('a word found by a minor sense also shows its main translation', async () => {
  await launchApp();

  await typeQuery('household');

  expect(screen.getByText('household; house')).toBeOnTheScreen();
});
