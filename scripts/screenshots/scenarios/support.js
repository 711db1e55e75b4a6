import {
  callFake,
  openTab,
  scrollToText,
  tapControl,
  waitForText,
} from '../actions.js';

const ENDLESS_LATENCY_MS = 60000;

async function openSupport(page, t) {
  await openTab(page, t('tabs.settings'));
  await scrollToText(page, t('support:title'));
}

async function openLoadedSupport(page, t) {
  await openSupport(page, t);
  await waitForText(page, t('support:donate'));
  await scrollToText(page, t('support:title'));
}

const tapFriendTier = (page, t) => tapControl(page, t('support:tiers.friend'));

async function subscribe(page, t) {
  await openLoadedSupport(page, t);
  await tapFriendTier(page, t);
  await waitForText(page, t('support:thanks'));
}

/** Calls a method of the fake store, then opens the section. */
const createLoadScenario = (name, ...fakeCall) => ({
  name: `support-${name}`,
  async prepare(page, t) {
    await callFake(page, 'supportStore', ...fakeCall);
    await openSupport(page, t);
  },
});

/** Calls a method of the fake store, then starts a purchase. */
const createPurchaseScenario = (name, ...fakeCall) => ({
  name: `support-${name}`,
  async prepare(page, t) {
    await openLoadedSupport(page, t);
    await callFake(page, 'supportStore', ...fakeCall);
    await tapFriendTier(page, t);
  },
});

export const scenarios = [
  {name: 'support-tiers', prepare: openLoadedSupport},
  createLoadScenario('loading', 'setLatency', ENDLESS_LATENCY_MS),
  createLoadScenario('load-failed', 'setCatalogState', 'failed'),
  createLoadScenario('unavailable', 'setCatalogState', 'empty'),
  createPurchaseScenario('in-progress', 'setLatency', ENDLESS_LATENCY_MS),
  createPurchaseScenario('failed', 'setOutcome', 'failed'),
  {name: 'support-subscribed', prepare: subscribe},
  {
    name: 'support-expired',
    async prepare(page, t) {
      await subscribe(page, t);
      await callFake(page, 'supportStore', 'expireSubscription');
      await tapControl(page, t('support:restore'));
    },
  },
  {
    name: 'support-nothing-to-restore',
    async prepare(page, t) {
      await openLoadedSupport(page, t);
      await tapControl(page, t('support:restore'));
    },
  },
];
