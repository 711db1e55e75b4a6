import {act, fireEvent, screen} from '@testing-library/react-native';
import {getStringAsync} from 'expo-clipboard';
import {DeviceEventEmitter, TextInput} from 'react-native';
import {fakeDevice} from '../support/fakeDevice.js';
import {advanceTime, launchApp, pressControl} from '../support/launchApp.js';
import {getSearchField, typeQuery} from '../support/searchActions.js';

const TRUNCATION_NOTICE = 'The text was cut to its first 500 characters.';
const MEGABYTE_TEXT = 'tere '.repeat(200000);

// The field is uncontrolled, so defaultValue is the last text that the app wrote.
const getWrittenText = () => getSearchField().props.defaultValue;

async function pasteText(clipboardText) {
  fakeDevice.setState({clipboardText});
  await pressControl('Paste');
}

async function submitText(text) {
  fireEvent.changeText(getSearchField(), text);
  fireEvent(getSearchField(), 'submitEditing');
  await advanceTime(1);
}

describe('dictation', () => {
  async function dictateSentence() {
    for (const text of ['Ta', 'Ta läks', 'Ta läks poodi']) {
      fireEvent.changeText(getSearchField(), text);
      await advanceTime(400);
    }
    await advanceTime(3000);
  }

  test('keeps the same focused input while results load', async () => {
    await launchApp({latencyMs: 150});
    const {instance} = screen.UNSAFE_getByType(TextInput);
    fireEvent(getSearchField(), 'focus');

    await dictateSentence();

    expect(screen.getByText('Translate sentence')).toBeOnTheScreen();
    expect(screen.UNSAFE_getByType(TextInput).instance).toBe(instance);
    expect(instance.blur).not.toHaveBeenCalled();
  });

  test('has nothing written back', async () => {
    await launchApp({latencyMs: 150});

    await dictateSentence();

    expect(getSearchField()).not.toHaveProp('value');
    expect(getWrittenText()).toBe('');
  });

  test('past 500 characters shows the notice and has nothing written back', async () => {
    await launchApp();

    await typeQuery('tere '.repeat(90));
    await typeQuery('tere '.repeat(110));

    expect(screen.getByText(TRUNCATION_NOTICE)).toBeOnTheScreen();
    expect(getWrittenText()).toBe('');
  });

  test('meets no prop that selects or limits the text', async () => {
    await launchApp();

    for (const name of [
      'selection',
      'selectTextOnFocus',
      'maxLength',
      'multiline',
    ]) {
      expect(getSearchField()).not.toHaveProp(name);
    }
  });
});

describe('paste', () => {
  test('replaces the text and searches without the debounce', async () => {
    await launchApp();
    await typeQuery('koer');

    await pasteText(' maja\n');
    await advanceTime(1);

    expect(getWrittenText()).toBe('maja');
    expect(screen.getByText(/^house/)).toBeOnTheScreen();
  });

  test('leaves the field uncontrolled', async () => {
    await launchApp();

    await pasteText('maja');

    expect(getSearchField()).not.toHaveProp('value');
  });

  test.each([
    ['an empty clipboard', async () => ' \n'],
    ['denied permission', () => Promise.reject(new Error('Paste denied'))],
  ])('with %s keeps the text', async (_, readClipboard) => {
    await launchApp();
    await typeQuery('koer');
    getStringAsync.mockImplementationOnce(readClipboard);

    await pressControl('Paste');

    expect(screen.getByText('There is no text to paste.')).toBeOnTheScreen();
    expect(screen.getByText('dog')).toBeOnTheScreen();
  });

  test.each([
    ['the button', pasteText],
    ['the system menu', typeQuery],
  ])('of 1 MB with %s is cut, with the notice', async (_, enterText) => {
    await launchApp();

    await enterText(MEGABYTE_TEXT);

    expect(getWrittenText()).toBe(MEGABYTE_TEXT.slice(0, 499));
    expect(screen.getByText(TRUNCATION_NOTICE)).toBeOnTheScreen();
  });
});

describe('letter keys', () => {
  beforeEach(async () => {
    await launchApp();
    fireEvent(getSearchField(), 'focus');
  });

  test('append to the text and search for it', async () => {
    await typeQuery('t');

    await pressControl('Insert ö');
    await pressControl('Insert ö');

    expect(await screen.findByText('töö')).toBeOnTheScreen();
  });

  test('replace the selection', async () => {
    await typeQuery('sober');
    fireEvent(getSearchField(), 'selectionChange', {
      nativeEvent: {selection: {start: 1, end: 2}},
    });

    await pressControl('Insert õ');

    expect(getWrittenText()).toBe('sõber');
  });

  test('disappear with the keyboard', () => {
    act(() => DeviceEventEmitter.emit('keyboardDidHide', {}));

    expect(screen.queryByLabelText('Insert õ')).not.toBeOnTheScreen();
  });
});

describe('the keyboard', () => {
  test.each(['Ta läks poodi', 'Ta läks eile õhtul poodi.'])(
    'opens "%s" with its search key',
    async text => {
      await launchApp();

      await submitText(text);

      expect(screen.getByRole('heading', {name: 'Sentence'})).toBeOnTheScreen();
    },
  );

  test.each([
    ['book', 'raamat'],
    ['ice cream', 'jäätis'],
  ])(
    'lists the rows for "%s" at once with its search key',
    async (text, lemma) => {
      await launchApp();

      await submitText(text);

      expect(screen.getByText(lemma)).toBeOnTheScreen();
    },
  );

  test.each([
    ['search-results', 'maja'],
    ['search-history', ''],
  ])('lets the first tap reach a row of %s', async (testId, text) => {
    await launchApp();

    await typeQuery(text);

    expect(screen.getByTestId(testId)).toHaveProp(
      'keyboardShouldPersistTaps',
      'handled',
    );
  });
});
