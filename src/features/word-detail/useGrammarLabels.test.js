import {renderHook} from '@testing-library/react-native';
import {fakeDevice} from '../../../test/support/fakeDevice.js';
import I18nProvider from '../../i18n/I18nProvider.js';
import {TRANSLATION_LANGUAGES} from '../../linguistics/languages.js';
import {CASES_BY_CODE} from '../../linguistics/morphCodes.js';
import {VERB_TABLE_LAYOUT} from '../../linguistics/paradigm/verbTableLayout.js';
import {capitalizeLabel} from './capitalizeLabel.js';
import {useGrammarLabels} from './useGrammarLabels.js';

const CASE_CODES = Object.keys(CASES_BY_CODE).map(code => `Sg${code}`);
const VERB_CODES = VERB_TABLE_LAYOUT.flatMap(({persons, rows}) => [
  ...persons,
  ...Object.values(rows).flat(),
])
  .filter(Boolean)
  .map(slot => slot.code);
// i18next returns the key, such as "form.past.name", for a missing translation.
const TRANSLATION_KEY_PATTERN = /[a-z]\.[a-z\d]/;

function renderLabels(languageCode = 'en') {
  fakeDevice.setState({languageCode});
  return renderHook(useGrammarLabels, {wrapper: I18nProvider}).result.current;
}

test.each([
  ['PlP', 'partitive plural'],
  ['IndIpfSg3', 'simple past, 3rd person singular'],
  ['IndPrIps_', 'present, impersonal, negative'],
  ['PtsPtPsNeg', 'simple past, negative'],
  ['PtsPtIps', 'tud-participle'],
  ['Neg', 'negation'],
  ['ID', null],
  [null, null],
])('getFormLabel(%s) is %s', (formCode, expected) => {
  expect(renderLabels().getFormLabel(formCode)).toBe(expected);
});

test('explains a negative form as negative', () => {
  expect(renderLabels().getFormExplanation('PtsPtPsNeg')).toBe(
    'did not happen',
  );
});

test.each(TRANSLATION_LANGUAGES)(
  'names and explains every form in %s',
  languageCode => {
    const {getFormLabel, getFormExplanation} = renderLabels(languageCode);

    const texts = [...CASE_CODES, ...VERB_CODES].flatMap(code => [
      getFormLabel(code),
      getFormExplanation(code),
    ]);

    expect(
      texts.filter(text => !text || TRANSLATION_KEY_PATTERN.test(text)),
    ).toEqual([]);
  },
);

test('shows an unknown register code unchanged', () => {
  expect(renderLabels().getRegisterLabel('uus')).toBe('uus');
});

test.each([
  ['SgG', 'Genitive singular'],
  ['Sup', 'ma-infinitive'],
])('the capitalized label of %s is %s', (formCode, expected) => {
  expect(capitalizeLabel(renderLabels().getFormLabel(formCode))).toBe(expected);
});
