import type { CalendarDay } from '../calendar';
import { DAYS_PER_WEEK, type LocalDate } from '../dates';
import { calculateSymptomScore, getFlareReason, getSeverityLevel } from '../entries';
import { createCirclePath, createDiamondPath } from './shapes';

const CELL_SIZE = 14;
const MAX_ROW_COUNT = 6;
const LOGGED_RADIUS = 6;
const UNLOGGED_RADIUS = 4.5;
const FUTURE_RADIUS = 1.5;
const DIAMOND_SIZE = 12;

/** A month in miniature, as SVG path data for a view box of `width` by `height`. */
export interface MonthGeometry {
  width: number;
  height: number;
  /** A circle for each calm day and a diamond for each flare day, indexed by `SeverityLevel`. */
  severityPaths: [string, string, string, string, string];
  /** The diamonds of all flare days, to be outlined. */
  flarePath: string;
  unloggedPath: string;
  futurePath: string;
}

/** Days of one kind share a path, so a year needs about 90 SVG nodes in place of 365. */
export function buildMonthGeometry(days: readonly CalendarDay[], today: LocalDate): MonthGeometry {
  const geometry: MonthGeometry = {
    width: DAYS_PER_WEEK * CELL_SIZE,
    height: MAX_ROW_COUNT * CELL_SIZE,
    severityPaths: ['', '', '', '', ''],
    flarePath: '',
    unloggedPath: '',
    futurePath: '',
  };

  for (const { date, entry, rowIndex, columnIndex } of days) {
    const x = (columnIndex + 0.5) * CELL_SIZE;
    const y = (rowIndex + 0.5) * CELL_SIZE;
    if (entry === null) {
      if (date > today) geometry.futurePath += createCirclePath(x, y, FUTURE_RADIUS);
      else geometry.unloggedPath += createCirclePath(x, y, UNLOGGED_RADIUS);
      continue;
    }

    const level = getSeverityLevel(calculateSymptomScore(entry));
    if (getFlareReason(entry) === null) {
      geometry.severityPaths[level] += createCirclePath(x, y, LOGGED_RADIUS);
    } else {
      const diamondPath = createDiamondPath(x, y, DIAMOND_SIZE, DIAMOND_SIZE);
      geometry.severityPaths[level] += diamondPath;
      geometry.flarePath += diamondPath;
    }
  }
  return geometry;
}
