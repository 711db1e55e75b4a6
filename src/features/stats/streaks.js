const MS_PER_DAY = 24 * 60 * 60 * 1000;

// 'YYYY-MM-DD' parses as midnight UTC, where every day is 24 hours long. The
// result therefore depends on neither the time zone nor daylight saving.
const toDayNumber = date => Date.parse(date) / MS_PER_DAY;

/** Groups dates into runs of consecutive days, oldest first. */
function findRuns(dates) {
  const runs = [];
  for (const day of dates.map(toDayNumber).sort((a, b) => a - b)) {
    const lastRun = runs.at(-1);
    if (lastRun && day - lastRun.lastDay <= 1) {
      lastRun.lastDay = day;
    } else {
      runs.push({firstDay: day, lastDay: day});
    }
  }
  return runs;
}

const countDays = run => run.lastDay - run.firstDay + 1;

/**
 * Returns the number of consecutive active days that end today or yesterday.
 * All dates are local, as 'YYYY-MM-DD'. Tomorrow's date counts too, because it
 * can already have activity after a flight to the west.
 */
export function calculateCurrentStreak(activityDates, today) {
  const todayNumber = toDayNumber(today);
  const currentRun = findRuns(activityDates).find(
    run => run.lastDay >= todayNumber - 1 && run.firstDay <= todayNumber + 1,
  );
  return currentRun ? countDays(currentRun) : 0;
}

/** Returns the largest number of consecutive days in activityDates. */
export function calculateBestStreak(activityDates) {
  return Math.max(0, ...findRuns(activityDates).map(countDays));
}
