import { useCalendars } from 'expo-localization';

const MONDAY = 1;

/** The day on which the phone's weeks start: 0 for Sunday through 6 for Saturday. */
export function useFirstWeekday(): number {
  const [{ firstWeekday }] = useCalendars();
  // expo-localization counts from 1 for Sunday.
  return firstWeekday === null ? MONDAY : firstWeekday - 1;
}
