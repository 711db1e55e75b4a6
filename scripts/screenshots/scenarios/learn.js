import {getSampleWord} from '../../../dev/sample-dictionary/getSampleWord.js';
import {seedLearningProgress} from '../../../dev/seedLearningProgress.js';
import {callFake, openTab, tapControl, waitForText} from '../actions.js';

async function openLearn(page, t) {
  await openTab(page, t('tabs.learn'));
  await page
    .getByText(t('learn:notStarted'))
    .first()
    .waitFor({state: 'hidden'});
}

const tapLevel = (page, level) => tapControl(page, new RegExp(`^${level} `));

async function revealFirstCard(page, t, level) {
  await openLearn(page, t);
  await tapLevel(page, level);
  await tapControl(page, t('learn:card.reveal'));
}

async function answerCard(page, t, isKnown) {
  await tapControl(page, t('learn:card.reveal'));
  const label = t(isKnown ? 'learn:card.known' : 'learn:card.missed');
  await tapControl(page, new RegExp(`^${label}$`));
}

async function playSession(page, t, missedIndexes) {
  await openLearn(page, t);
  await tapLevel(page, 'B1');
  for (let index = 0; index < 10; index++) {
    await answerCard(page, t, !missedIndexes.includes(index));
  }
}

async function studyFavorite(page, t) {
  await tapControl(page, t('favorites:study', {count: 1}));
  await tapControl(page, t('learn:card.reveal'));
}

async function openFavoriteCard(page, t) {
  await openTab(page, t('tabs.favorites'));
  await studyFavorite(page, t);
}

const seedFavorite = word => stores =>
  stores.favorites.getState().addFavorite(word);

/** Returns a scenario that starts a C1 session after calling a fake. */
function createFaultScenario(name, fakeCall) {
  return {
    name,
    async prepare(page, t) {
      await openLearn(page, t);
      await callFake(page, ...fakeCall);
      await tapLevel(page, 'C1');
    },
  };
}

/** Returns a scenario that reveals the card of a favorite that the sample lacks. */
function createSavedCardScenario(name, lemma, glosses) {
  return {
    name,
    seed: seedFavorite({wordId: 1, lemma, cefr: 'B2', glosses}),
    prepare: openFavoriteCard,
  };
}

/** Restarts the app with an empty cache and every request failing from launch. */
async function relaunchWithServerError(page) {
  await page.addInitScript(() => {
    const {localStorage} = globalThis;
    Object.keys(localStorage)
      .filter(key => key.includes('cache:'))
      .forEach(key => localStorage.removeItem(key));
    Object.defineProperty(globalThis, 'devControls', {
      set: ({fakeEki}) => {
        fakeEki.setFault('serverError');
      },
    });
  });
  await page.reload();
}

export const scenarios = [
  {name: 'learn-new', prepare: openLearn},
  {name: 'learn-progress', seed: seedLearningProgress, prepare: openLearn},
  {
    name: 'learn-offline',
    seed: seedLearningProgress,
    async prepare(page, t) {
      await openLearn(page, t);
      await callFake(page, 'network', 'setOnline', false);
    },
  },
  {
    name: 'learn-lists-error',
    async prepare(page, t) {
      await relaunchWithServerError(page);
      await openTab(page, t('tabs.learn'));
      await waitForText(page, t('learn:notices.listsFailed'));
    },
  },
  {
    name: 'flashcards-question',
    async prepare(page, t) {
      await openLearn(page, t);
      await tapLevel(page, 'A1');
      await waitForText(page, t('learn:card.hint'));
    },
  },
  {
    name: 'flashcards-answer',
    prepare: (page, t) => revealFirstCard(page, t, 'C1'),
  },
  {
    name: 'flashcards-cached-entry',
    seed: seedFavorite(getSampleWord('helistama')),
    async prepare(page, t) {
      await openTab(page, t('tabs.favorites'));
      await tapControl(page, 'helistama');
      await waitForText(page, 'kellele?');
      await tapControl(page, t('back'));
      await studyFavorite(page, t);
    },
  },
  {
    ...createSavedCardScenario('flashcards-english-fallback', 'hapralt', {
      en: 'delicately, frailly',
    }),
    translationLang: 'de',
  },
  {
    name: 'flashcards-other-meanings',
    seed: seedFavorite(getSampleWord('saama')),
    prepare: openFavoriteCard,
  },
  createSavedCardScenario('flashcards-definition', 'keskkonnasõbralik', {
    et: 'selline, mis hoiab loodust ega tee ümbrusele kahju',
  }),
  createSavedCardScenario('flashcards-no-meaning', 'lohakalt', {}),
  {
    name: 'flashcards-summary',
    prepare: (page, t) => playSession(page, t, [1, 4, 8]),
  },
  {
    name: 'flashcards-summary-all-known',
    prepare: (page, t) => playSession(page, t, []),
  },
  createFaultScenario('flashcards-loading', ['fakeEki', 'setFault', 'timeout']),
  createFaultScenario('flashcards-error', [
    'fakeEki',
    'setFault',
    'serverError',
  ]),
  createFaultScenario('flashcards-offline', ['network', 'setOnline', false]),
];
