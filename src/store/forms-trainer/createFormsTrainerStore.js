import {CEFR_LEVELS, getLevelRank} from '../../linguistics/levels.js';
import {
  appendAttempt,
  countCorrectAttempts,
  UNLOCK_CORRECT_COUNT,
} from './attempts.js';

/** Returns the level after level if attempts unlock it, otherwise level. */
function advanceLevel(attempts, {kind, level}) {
  const nextLevel = CEFR_LEVELS[getLevelRank(level) + 1];
  const isPassed =
    countCorrectAttempts(attempts, {kind, level}) >= UNLOCK_CORRECT_COUNT;
  return isPassed && nextLevel ? nextLevel : level;
}

/** Returns the store of recent answers and of the highest unlocked level per kind. */
export function createFormsTrainerStore({
  createPersistedStore,
  clock,
  createId,
}) {
  return createPersistedStore({
    name: 'formsTrainer',
    version: 1,
    initialState: {attempts: [], unlockedLevels: {noun: 'A1', verb: 'A1'}},
    createActions: (set, get) => ({
      /** formLabel is the morph code, which is independent of the interface language. */
      recordAttempt({kind, level, wordId, formLabel, answer, correct}) {
        const {unlockedLevels} = get();
        const attempts = appendAttempt(get().attempts, {
          id: createId(),
          kind,
          level,
          wordId,
          formLabel,
          answer,
          correct,
          at: new Date(clock.now()).toISOString(),
        });
        set({
          attempts,
          unlockedLevels: {
            ...unlockedLevels,
            [kind]: advanceLevel(attempts, {kind, level: unlockedLevels[kind]}),
          },
        });
      },
    }),
  });
}
