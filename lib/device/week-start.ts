import { getCalendars } from "expo-localization";

/** 0 is Sunday, as in `Date.getUTCDay`. */
export function firstDayOfWeek(): number {
  return (getCalendars()[0]?.firstWeekday ?? 2) - 1;
}
