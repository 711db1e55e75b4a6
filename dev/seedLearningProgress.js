import {scheduleReview} from '../src/services/learning/reviews.js';
import {getSampleDictionary} from './sample-dictionary/createSampleDictionary.js';

const HOUR_MS = 60 * 60 * 1000;

const PROGRESS_BY_LEVEL = {
  A1: {placementPct: 100, knownCount: 245, missedCount: 0},
  A2: {placementPct: 75, knownCount: 27, missedCount: 6},
  B1: {placementPct: 50, knownCount: 4, missedCount: 0},
  B2: {placementPct: 25, knownCount: 0, missedCount: 0},
};

/** Gives stores the progress of a learner part-way through the sample's levels. */
export function seedLearningProgress({learning}) {
  for (const [level, progress] of Object.entries(PROGRESS_BY_LEVEL)) {
    const {placementPct, knownCount, missedCount} = progress;
    const {recordPlacement, recordAnswer} = learning[level].getState();
    const words = getSampleDictionary().entries.filter(
      ({cefr}) => cefr === level,
    );
    const totalWords = words.length;

    recordPlacement({placementPct, totalWords});
    words.slice(0, knownCount + missedCount).forEach(({wordId}, index) => {
      const isKnown = index < knownCount;
      const review = scheduleReview(undefined, isKnown, Date.now() - HOUR_MS);
      recordAnswer({wordId, isKnown, review, totalWords});
    });
  }
}
