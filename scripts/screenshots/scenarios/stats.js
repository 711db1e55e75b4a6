import dayjs from 'dayjs';
import {getSampleWord} from '../../../dev/sample-dictionary/getSampleWord.js';
import {seedLearningProgress} from '../../../dev/seedLearningProgress.js';
import {openTab, scrollToText} from '../actions.js';

// The index is the number of days ago.
const ACTION_COUNTS = [
  14, 19, 16, 9, 17, 21, 13, 9, 11, 18, 12, 6, 0, 9, 15, 12, 3, 0, 4, 10, 7, 14,
  8, 4, 0, 0, 6, 11, 8, 0, 5, 3,
];
const VIEW_COUNTS = {
  saama: 14,
  tee: 11,
  'aru saama': 6,
  elamisluba: 3,
  maja: 1,
};

function seedStats(stores, setTime, {firstDaysAgo = 0} = {}) {
  ACTION_COUNTS.forEach((count, index) => {
    setTime(dayjs().subtract(firstDaysAgo + index, 'day'));
    if (count > 0) {
      stores.activity.getState().recordActions(count);
    }
  });
  for (const [lemma, count] of Object.entries(VIEW_COUNTS)) {
    for (let index = 0; index < count; index++) {
      stores.views.getState().recordView(getSampleWord(lemma));
    }
  }
  seedLearningProgress(stores);
}

const openStats = (page, t) => openTab(page, t('tabs.stats'));

export const scenarios = [
  {name: 'stats-empty', prepare: openStats},
  {name: 'stats-full', seed: seedStats, prepare: openStats},
  {
    name: 'stats-day-selected',
    seed: (stores, setTime) => seedStats(stores, setTime, {firstDaysAgo: 1}),
    async prepare(page, t) {
      await openStats(page, t);
      await page.getByRole('slider').tap({position: {x: 150, y: 40}});
    },
  },
  {
    name: 'stats-most-viewed',
    seed: seedStats,
    async prepare(page, t) {
      await openStats(page, t);
      await scrollToText(page, t('stats:mostViewed.title'));
    },
  },
];
