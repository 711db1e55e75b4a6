import {seedLearningProgress} from '../../../dev/seedLearningProgress.js';
import {callFake, openTab, tapControl, waitForText} from '../actions.js';

async function openIntro(page, t) {
  await openTab(page, t('tabs.learn'));
  await tapControl(page, t('learn:modes.placement.title'));
}

async function openReadyIntro(page, t) {
  await openIntro(page, t);
  await waitForText(page, t('placement:intro.start'));
}

async function startTest(page, t) {
  await openIntro(page, t);
  await tapControl(page, t('placement:intro.start'));
}

/** Returns a scenario that opens the test after calling a fake, and waits for textKey. */
function createFaultScenario(name, fakeCall, textKey) {
  return {
    name,
    async prepare(page, t) {
      await callFake(page, ...fakeCall);
      await openIntro(page, t);
      await waitForText(page, t(textKey));
    },
  };
}

export const scenarios = [
  {name: 'placement-intro', prepare: openReadyIntro},
  {
    name: 'placement-retake',
    seed: seedLearningProgress,
    prepare: openReadyIntro,
  },
  {name: 'placement-question', prepare: startTest},
  {
    name: 'placement-leave',
    async prepare(page, t) {
      await startTest(page, t);
      await tapControl(page, t('close'));
    },
  },
  {
    name: 'placement-result',
    async prepare(page, t) {
      await startTest(page, t);
      // Close is the first button and the options follow it.
      const firstOption = page
        .getByRole('button')
        .filter({visible: true})
        .nth(1);
      for (let index = 0; index < 20; index++) {
        await firstOption.tap();
      }
    },
  },
  createFaultScenario(
    'placement-loading',
    ['fakeEki', 'setFault', 'timeout'],
    'placement:intro.loading',
  ),
  createFaultScenario(
    'placement-error',
    ['fakeEki', 'setFault', 'serverError'],
    'errors.noResponse.title',
  ),
  createFaultScenario(
    'placement-offline',
    ['network', 'setOnline', false],
    'placement:offlineMessage',
  ),
];
