export {
  calculatePearsonCorrelation,
  correlateSeries,
  type Correlation,
  MIN_CORRELATION_PAIR_COUNT,
} from './correlation';
export { countOccurrences, type Occurrence } from './count-occurrences';
export { calculateNormalQuantile, calculateStudentTail } from './distributions';
export {
  type ChartSeriesName,
  extractSeries,
  type FactorSeriesName,
  LIFESTYLE_SERIES_NAMES,
  PROGRAM_SERIES_NAMES,
  type SeriesName,
  SYMPTOM_SERIES_NAMES,
  type SymptomEntry,
  type SymptomSeriesName,
  toSeriesValue,
  WELLBEING_SERIES_NAMES,
} from './entry-series';
export { findFlareEpisodes, type FlareEpisode, listFlareDates } from './flare-episodes';
export {
  compareFirstAndLastPeriods,
  COMPARISON_PERIOD_DAYS,
  createPeriodMean,
  getTrend,
  MIN_PERIOD_DAY_COUNT,
  type PeriodComparison,
} from './period-comparison';
export {
  calculateMean,
  countYesDays,
  findAdjacentDates,
  findPeak,
  findValue,
  type Series,
  type SeriesPoint,
  sliceSeries,
} from './series';
export {
  calculateAverage,
  calculateDotProduct,
  calculateRanks,
  calculateSum,
  calculateSumOfSquares,
} from './vectors';
