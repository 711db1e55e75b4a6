import {callFake, waitForText} from '../actions.js';
import {openSentence} from '../searchActions.js';

const IDIOM_SENTENCE = 'Ta läks poodi ja võttis jalad selga.';

async function translateSentence(page, t, text) {
  await openSentence(page, t, text);
  await page.getByRole('button', {name: t('sentence:copy')}).waitFor();
}

const createScenario = (name, text, translationLang) => ({
  name,
  translationLang,
  prepare: (page, t) => translateSentence(page, t, text),
});

export const scenarios = [
  createScenario('sentence-idiom', IDIOM_SENTENCE),
  createScenario('sentence-russian', IDIOM_SENTENCE, 'ru'),
  createScenario(
    'sentence-split-expressions',
    'Ma ei saanud sellest kirjast aru, aga vastuvõtt jääb homme ära.',
  ),
  createScenario(
    'sentence-outside-dictionary',
    'Olena, lasteaiakohatasu on 45,60 € (xqzt)!',
  ),
  createScenario('sentence-truncated', 'Täna õhtul sõidame koju. '.repeat(30)),
  {
    name: 'sentence-loading',
    async prepare(page, t) {
      await callFake(page, 'fakeEki', 'setLatency', 7000);
      await openSentence(page, t, IDIOM_SENTENCE);
    },
  },
  {
    name: 'sentence-error',
    async prepare(page, t) {
      await callFake(page, 'fakeEki', 'setFault', 'serverError');
      await openSentence(page, t, IDIOM_SENTENCE);
      await waitForText(page, t('errors.noResponse.title'));
    },
  },
  {
    name: 'sentence-offline',
    async prepare(page, t) {
      await callFake(page, 'network', 'setOnline', false);
      await openSentence(page, t, IDIOM_SENTENCE);
      await waitForText(page, t('sentence:unavailableOffline'));
    },
  },
];
