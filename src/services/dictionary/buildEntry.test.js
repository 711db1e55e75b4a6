import {buildEntry} from './buildEntry.js';

const SINGULAR = {code: 'SgN', value: 'juus'};
const PLURAL = {code: 'PlN', value: 'juuksed'};
const DETAILS = {
  lemma: 'juuksed',
  cefr: 'B1',
  forms: [SINGULAR, {...PLURAL, ending: 'd'}],
  senses: [],
};

test('plays the recording of the headword, not of its singular', () => {
  const recordings = [
    {value: 'juus', url: 'singular.mp3'},
    {value: 'juuksed', url: 'plural.mp3'},
  ];

  expect(buildEntry(DETAILS, {forms: [], recordings}).audioUrl).toBe(
    'plural.mp3',
  );
});

test("lists the paradigm's forms with the endings of the details", () => {
  const {forms} = buildEntry(DETAILS, {forms: [PLURAL], recordings: []});

  expect(forms).toEqual([{...PLURAL, ending: 'd'}]);
});

test('prefers the level of the level lists', () => {
  expect(buildEntry(DETAILS, undefined, {cefr: 'A1'}).cefr).toBe('A1');
});
