import { getCalendars } from 'expo-localization';

const MONDAY = 1;

/** 0 is Sunday. */
export function getRegionFirstWeekday(): number {
  // expo-localization numbers Sunday as 1, and returns null when the system does not say.
  const { firstWeekday } = getCalendars()[0];
  return firstWeekday ? firstWeekday - 1 : MONDAY;
}
