import {act, fireEvent, screen} from '@testing-library/react-native';
import {AccessibilityInfo, DeviceEventEmitter, Platform} from 'react-native';
import {darkColors} from '../../src/theme/colors.js';
import {fakeDevice} from '../support/fakeDevice.js';
import {launchApp} from '../support/launchApp.js';
import {openSentence} from '../support/searchActions.js';
import {
  getHeading,
  getMarkedCells,
  pressAndWait,
  readStoredState,
  waitForEntry,
} from '../support/wordDetailActions.js';

const CLOSE_LABEL = 'Close word details';

async function openSheet(text, surface, prepare) {
  const app = await launchApp();
  await prepare?.(app);
  await openSentence(text);
  await pressAndWait(new RegExp(`^${surface}(,|$)`));
  return app;
}

const openNounSheet = () => openSheet('Ta läks poodi.', 'poodi');

const goOffline = app => act(async () => app.network.setOnline(false));

function expectOnlySheetClosed() {
  expect(
    screen.queryByLabelText(CLOSE_LABEL, {includeHiddenElements: true}),
  ).toBeNull();
  expect(screen.getByText('Literal translation')).toBeOnTheScreen();
}

test('an entry with no translation explains its parts', async () => {
  await launchApp({extraEntries: 'kurvalt | adverb\n  sense: -'});
  await openSentence('Ta räägib kurvalt.');

  await pressAndWait(/^kurvalt,/);

  expect(screen.getByText('What it is built from')).toBeOnTheScreen();
  expect(screen.getByText(/^in that way/)).toBeOnTheScreen();
});

describe('the word in its sentence', () => {
  test('names and explains the form', async () => {
    await openNounSheet();

    expect(screen.getByText('short illative singular')).toBeOnTheScreen();
    expect(screen.getByText('kuhu? · movement into a place')).toBeOnTheScreen();
  });

  test('marks the cell of the form', async () => {
    await openSheet('Ta läks poodi.', 'läks');

    expect(getMarkedCells()).toHaveLength(1);
    expect(getMarkedCells()[0]).toHaveTextContent('ta läks');
  });

  test('switches to another form of the same word', async () => {
    await openNounSheet();

    await pressAndWait('partitive');

    expect(screen.getByText('partitive singular')).toBeOnTheScreen();
  });

  test('switches to another word and names its form', async () => {
    await openNounSheet();

    await pressAndWait('pooma · hang');

    expect(getHeading('pooma')).toBeOnTheScreen();
    expect(screen.getByText('simple past, impersonal')).toBeOnTheScreen();
  });

  test('counts one view per word, however often the analysis is switched', async () => {
    const app = await openNounSheet();
    await pressAndWait(/^pooma/);
    await pressAndWait(/^pood · /);

    const {words} = await readStoredState(app, 'views');

    expect(words.map(word => word.count)).toEqual([1, 1]);
  });

  test('explains a clitic', async () => {
    await openSheet('Ma ei teagi.', 'teagi');

    expect(getHeading('teadma')).toBeOnTheScreen();
    expect(screen.getByText(/^-gi at the end adds emphasis/)).toBeOnTheScreen();
  });

  test('names the case that a postposition governs', async () => {
    await openSheet('Koer on maja taga.', 'taga');

    expect(
      screen.getByText('Follows a word in the genitive.'),
    ).toBeOnTheScreen();
  });

  test('marks a restored Estonian letter as a guess', async () => {
    await openSheet('Ta läks sobraga poodi.', 'sobraga');

    expect(screen.getByText(/^Read as “sõbraga”/)).toBeOnTheScreen();
    expect(screen.getByText('Guess')).toBeOnTheScreen();
  });
});

describe('a function word', () => {
  test('opens its dictionary entry', async () => {
    await openSheet('Mul pole aega.', 'pole');

    expect(screen.getByText('olema · olla · olen')).toBeOnTheScreen();
  });

  test('offers its other uses by part of speech', async () => {
    await openSheet('Ta läks üle tee.', 'üle');

    await pressAndWait('postposition');

    expect(
      screen.getByText('Follows a word in the genitive.'),
    ).toBeOnTheScreen();
  });

  test('shows its built-in gloss and form offline', async () => {
    await openSheet('Meil pole aega.', 'Meil', goOffline);

    expect(screen.getByText('we')).toBeOnTheScreen();
    expect(screen.getByText('adessive plural')).toBeOnTheScreen();
  });
});

describe('a word outside the dictionary', () => {
  test.each([
    ['See koeramaja on suur.', 'koeramaja', 'Compound word'],
    ['See koerake magab.', 'koerake', 'Derived word'],
    ['See on Olenale.', 'Olenale', 'Name'],
    ['Ta läks blorgasse.', 'blorgasse', 'Not in the dictionary'],
  ])('in "%s", %s is marked as a guess: %s', async (text, surface, title) => {
    await openSheet(text, surface);

    expect(getHeading(title)).toBeOnTheScreen();
    expect(screen.getByText('Guess')).toBeOnTheScreen();
  });

  test('calls digits a number, which cannot be starred', async () => {
    await openSheet('Üür on 600 eurot.', '600');

    expect(getHeading('Number')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Add to favorites')).toBeNull();
  });

  test('opens a part of a compound and returns', async () => {
    await openSheet('See koeramaja on suur.', 'koeramaja');

    await pressAndWait(/^maja/);
    expect(screen.getByText('maja · maja · maja')).toBeOnTheScreen();

    await pressAndWait('Back to koeramaja');
    expect(getHeading('Compound word')).toBeOnTheScreen();
  });

  test('is not called unknown when its lookup failed, and loads on Retry', async () => {
    const app = await openSheet('See on tohter.', 'tohter', ({fakeEki}) =>
      fakeEki.setFault('serverError'),
    );
    expect(screen.queryByText('Not in the dictionary')).toBeNull();

    app.fakeEki.setFault(null);
    await pressAndWait('Retry');

    expect(screen.getByText('archaic')).toBeOnTheScreen();
  });
});

describe('the sheet', () => {
  test('closes with its button', async () => {
    await openNounSheet();

    await pressAndWait(CLOSE_LABEL);

    expectOnlySheetClosed();
  });

  test("closes on Android Back or VoiceOver's escape, and the sentence stays", async () => {
    await openNounSheet();

    if (Platform.OS === 'android') {
      act(() => DeviceEventEmitter.emit('hardwareBackPress'));
    } else {
      fireEvent(getHeading('pood'), 'accessibilityEscape');
    }
    await waitForEntry();

    expectOnlySheetClosed();
  });

  test('closes when an example opens its own breakdown', async () => {
    await openNounSheet();

    await pressAndWait('Ma lähen poodi leiba ostma.');

    expectOnlySheetClosed();
    expect(screen.getByRole('button', {name: /^leiba,/})).toBeOnTheScreen();
  });

  test("moves the screen reader's focus to the headword", async () => {
    await openNounSheet();

    const [element, eventType] =
      AccessibilityInfo.sendAccessibilityEvent.mock.lastCall;

    expect([element.props['aria-label'], eventType]).toEqual(['pood', 'focus']);
  });

  test('follows a change of the system theme while it is open', async () => {
    await openNounSheet();

    await act(async () => fakeDevice.setState({colorScheme: 'dark'}));

    expect(screen.getByTestId('sheet-background')).toHaveStyle({
      backgroundColor: darkColors.background,
    });
  });
});
