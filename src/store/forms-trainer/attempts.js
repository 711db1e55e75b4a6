/** The number of latest answers that count toward unlocking, and that are stored. */
export const ATTEMPT_WINDOW_SIZE = 30;
export const UNLOCK_CORRECT_COUNT = 24;

/** Returns the attempts for one kind and level, oldest first. */
function filterAttempts(attempts, {kind, level}) {
  return attempts.filter(
    attempt => attempt.kind === kind && attempt.level === level,
  );
}

/** Appends attempt and drops those of its kind and level that leave the window. */
export function appendAttempt(attempts, attempt) {
  const allAttempts = [...attempts, attempt];
  const expiredAttempts = filterAttempts(allAttempts, attempt).slice(
    0,
    -ATTEMPT_WINDOW_SIZE,
  );
  return allAttempts.filter(item => !expiredAttempts.includes(item));
}

export function countCorrectAttempts(attempts, {kind, level}) {
  return filterAttempts(attempts, {kind, level}).filter(({correct}) => correct)
    .length;
}

/** Returns [{wordId, formCode}] for each prompt whose latest answer was wrong. */
export function findMisses(attempts, {kind, level}) {
  const latestAttempts = new Map(
    filterAttempts(attempts, {kind, level}).map(attempt => [
      `${attempt.wordId}:${attempt.formLabel}`,
      attempt,
    ]),
  );
  return [...latestAttempts.values()]
    .filter(({correct}) => !correct)
    .map(({wordId, formLabel}) => ({wordId, formCode: formLabel}));
}
