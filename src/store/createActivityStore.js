import dayjs from 'dayjs';

/** Returns the calendar date of time in the device's time zone, as YYYY-MM-DD. */
export const formatLocalDate = time => dayjs(time).format('YYYY-MM-DD');

/** Returns the store of lookups, cards and drills counted per local date. */
export function createActivityStore({createPersistedStore, clock}) {
  return createPersistedStore({
    name: 'activity',
    version: 1,
    initialState: {days: []},
    createActions: (set, get) => ({
      recordActions(count = 1) {
        const {days} = get();
        const date = formatLocalDate(clock.now());
        const previousDay = days.find(day => day.date === date);
        const today = {date, actions: (previousDay?.actions ?? 0) + count};
        set({days: [...days.filter(day => day !== previousDay), today]});
      },
    }),
  });
}
