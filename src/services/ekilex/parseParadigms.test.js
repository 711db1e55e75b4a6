import {parseParadigmDetails} from './parseParadigms.js';

const AUDIO_URL = 'https://eki.invalid/audio';

const createRow = (morphCode, value, fields) => ({morphCode, value, ...fields});

const parseRows = (...paradigmForms) =>
  parseParadigmDetails([{wordClass: 'noomen', paradigmForms}], AUDIO_URL);

test('returns no forms for an unknown word id', () => {
  expect(parseParadigmDetails([], AUDIO_URL)).toEqual({
    wordClass: null,
    forms: [],
    recordings: [],
  });
});

test('maps the word class', () => {
  expect(parseRows(createRow('SgN', 'sild')).wordClass).toBe('nominal');
});

test.each([
  createRow('SgAdt', '-'),
  createRow('IndIpfSg3', 'pani ...'),
  createRow('PlN', 'sillad', {morphExists: false}),
  createRow('PlN', null),
])('drops the form %j', row => {
  expect(parseRows(row).forms).toEqual([]);
});

test.each([
  ['sillale', 'silla[le', 'le'],
  ['panevad tähele', 'pane[vad tähele', 'vad'],
  ['ideid', 'id`e[`id', 'id'],
  ['silda', 's`ilda', undefined],
])('reads the ending of %s from %s', (value, displayForm, expectedEnding) => {
  const {forms} = parseRows(createRow('SgAll', value, {displayForm}));

  expect(forms).toEqual([{code: 'SgAll', value, ending: expectedEnding}]);
});

test('merges paradigms without repeats, the primary one first', () => {
  const nominative = createRow('SgN', 'pisike');
  const body = [
    {secondary: true, paradigmForms: [nominative, createRow('SgG', 'pisikse')]},
    {paradigmForms: [nominative, createRow('SgG', 'pisikese')]},
  ];

  const {forms} = parseParadigmDetails(body, AUDIO_URL);

  expect(forms.map(form => form.value)).toEqual([
    'pisike',
    'pisikese',
    'pisikse',
  ]);
});

test('marks a questionable form', () => {
  const {forms} = parseRows(createRow('PlP', 'sildu', {questionable: true}));

  expect(forms[0].isQuestionable).toBe(true);
});

test('does not mark a form that another row lists as standard', () => {
  const {forms} = parseRows(
    createRow('PlP', 'sildu', {questionable: true}),
    createRow('PlP', 'sildu'),
  );

  expect(forms).toEqual([{code: 'PlP', value: 'sildu'}]);
});

test('takes the audio of the standard citation form', () => {
  const {recordings} = parseRows(
    createRow('IndPrSg1', 'laulan', {audioFile: 'present.mp3'}),
    createRow('Sup', 'laulma', {audioFile: 'rare.mp3', questionable: true}),
    createRow('Sup', 'laulma', {audioFile: 'lemma 1.mp3'}),
  );

  expect(recordings).toEqual([
    {value: 'laulma', url: `${AUDIO_URL}/lemma%201.mp3`},
  ]);
});

test('throws when no paradigm has a form list', () => {
  expect(() =>
    parseParadigmDetails([{paradigmForms: null}], AUDIO_URL),
  ).toThrow('paradigmForms');
});
