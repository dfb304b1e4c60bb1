export {
  countDaysInRange,
  type DateRange,
  getTrailingRange,
  isDateInRange,
  listDatesInRange,
} from './date-range';
export {
  addDays,
  addMonths,
  countDaysBetween,
  DAYS_PER_WEEK,
  fromDayNumber,
  getEarlierDate,
  getLaterDate,
  getWeekday,
  type LocalDate,
  type LocalTime,
  toDayNumber,
  toInstant,
  toLocalDate,
  toLocalTime,
} from './local-date';
export {
  idSchema,
  localDateSchema,
  localTimeSchema,
  storedRecordSchema,
  timestampSchema,
} from './schemas';
