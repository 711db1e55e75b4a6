import dayjs from 'dayjs';
import {formatLocalDate} from '../../store/createActivityStore.js';

const RECENT_DAY_COUNT = 30;

/** Returns {date, actions} for the 30 calendar days up to today, oldest first. */
export function listRecentDays(activityDays, today) {
  const actionsByDate = new Map(
    activityDays.map(({date, actions}) => [date, actions]),
  );
  const firstDay = dayjs(today).subtract(RECENT_DAY_COUNT - 1, 'day');
  return Array.from({length: RECENT_DAY_COUNT}, (_, index) => {
    const date = formatLocalDate(firstDay.add(index, 'day'));
    return {date, actions: actionsByDate.get(date) ?? 0};
  });
}
