export {
  type CalendarDay,
  type CalendarUnit,
  getCalendarRange,
  listCalendarDays,
  listMonthsOfYear,
} from './calendar-grid';
