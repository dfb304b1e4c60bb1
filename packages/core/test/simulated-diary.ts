import { randomLcg, randomNormal } from 'd3-random';
import { mean, stdev } from 'jstat';

import { addDays, DAYS_PER_WEEK, getWeekday } from '../src/dates';
import { type DailyEntry, MEASURE_RANGES, type NumericRange, SYMPTOM_RANGE } from '../src/entries';
import { buildDailyEntry } from './entries';

export interface SimulatedTrigger {
  /** The value that raises the severity. */
  getExposure: (entry: DailyEntry) => number;
  lagDays: number;
  /** Innovation standard deviations per standard deviation of the exposure. */
  strength: number;
}

const DEFAULT_SIMULATION = {
  dayCount: 56,
  missingDayRate: 0.15,
  meanSeverity: 4.5,
  /** The range of the severity's AR(1) coefficient. */
  persistence: { min: 0.75, max: 0.93 },
  /** The range of each factor's AR(1) coefficient. */
  factorPersistence: { min: 0.3, max: 0.6 },
  /** The share of days whose innovation is 5 times as large. */
  outlierRate: 0,
  /** Points added to both stress and symptoms, as `progress` runs from 0 to 1. */
  getDrift: (_progress: number): number => 0,
  /** Points added to the symptoms on `weekendDays`, when alcohol is always higher. */
  weekendSeverity: 0,
  weekendDays: [6, 0],
  /** The share of days that carry each tag. */
  tagRates: {} as Record<string, number>,
  triggers: [] as SimulatedTrigger[],
};
export type Simulation = typeof DEFAULT_SIMULATION;

const SEVERITY_DEVIATION = 1.6;
const SLIDER_NOISE_DEVIATION = 0.8;

// A benchmark simulates millions of days, and buildDailyEntry would take most of its time.
const ENTRY_TEMPLATE = buildDailyEntry();

type Random = () => number;

function roundToRange(value: number, { min, max, step }: NumericRange): number {
  return Math.min(max, Math.max(min, Math.round(value / step) * step));
}

/** Returns a function that advances an AR(1) process of unit variance by one day. */
function createProcess(
  random: Random,
  { min, max }: Simulation['persistence'],
): (innovation?: number) => number {
  const drawNormal = randomNormal.source(random)();
  const coefficient = min + (max - min) * random();
  let value = drawNormal();
  return (innovation = drawNormal()) => {
    value = coefficient * value + Math.sqrt(1 - coefficient ** 2) * innovation;
    return value;
  };
}

function simulateFactors(random: Random, simulation: Simulation): DailyEntry[] {
  const { dayCount, factorPersistence, getDrift, tagRates, weekendDays } = simulation;
  const startDate = addDays('2026-01-01', Math.floor(random() * DAYS_PER_WEEK));
  const drawStress = createProcess(random, factorPersistence);
  const drawSleep = createProcess(random, factorPersistence);
  const drawQuality = createProcess(random, factorPersistence);
  const drawAlcohol = createProcess(random, factorPersistence);
  const drawExercise = createProcess(random, factorPersistence);
  const drawSmoking = createProcess(random, factorPersistence);

  return Array.from({ length: dayCount }, (_, dayIndex) => {
    const date = addDays(startDate, dayIndex);
    const weekend = Number(weekendDays.includes(getWeekday(date)));
    const stress = 5 + 2 * drawStress() - weekend + getDrift(dayIndex / dayCount);
    const sleep = drawSleep() + 0.5 * weekend;
    const quality = 3 + 0.6 * sleep + 0.8 * drawQuality();
    const exercise = 20 + 25 * drawExercise() + 15 * weekend;
    return {
      ...ENTRY_TEMPLATE,
      date,
      stress: roundToRange(stress, MEASURE_RANGES.stress),
      sleepHours: roundToRange(7 + sleep, MEASURE_RANGES.sleepHours),
      sleepQuality: roundToRange(quality, MEASURE_RANGES.sleepQuality),
      alcoholUnits: roundToRange(0.5 + 2 * (drawAlcohol() + weekend), MEASURE_RANGES.alcoholUnits),
      exerciseMinutes: roundToRange(exercise, MEASURE_RANGES.exerciseMinutes),
      smoked: drawSmoking() > 0.8,
      triggerTags: Object.entries(tagRates).flatMap(([tag, rate]) => (random() < rate ? tag : [])),
    };
  });
}

/** Returns what `trigger` adds to the severity's innovation on each day. */
function calculateTriggerEffects(entries: DailyEntry[], trigger: SimulatedTrigger): number[] {
  const exposures = entries.map(trigger.getExposure);
  const average = mean(exposures);
  const scale = trigger.strength / (stdev(exposures) || 1);
  return entries.map(
    (_, index) => scale * ((exposures[index - trigger.lagDays] ?? average) - average),
  );
}

/** Simulates a severity that follows an AR(1) process and is rated on five noisy sliders. */
function simulateDiary(random: Random, simulation: Simulation): DailyEntry[] {
  const { dayCount, getDrift, meanSeverity, weekendDays, weekendSeverity } = simulation;
  const drawNormal = randomNormal.source(random)();
  const entries = simulateFactors(random, simulation);
  const effects = simulation.triggers.map((trigger) => calculateTriggerEffects(entries, trigger));
  const drawSeverity = createProcess(random, simulation.persistence);

  function drawRating(severity: number): number {
    return roundToRange(severity + SLIDER_NOISE_DEVIATION * drawNormal(), SYMPTOM_RANGE);
  }

  return entries
    .map((entry, dayIndex) => {
      const noise = drawNormal() * (random() < simulation.outlierRate ? 5 : 1);
      const innovation = effects.reduce((sum, effect) => sum + (effect[dayIndex] ?? 0), noise);
      const severity =
        meanSeverity +
        SEVERITY_DEVIATION * drawSeverity(innovation) +
        getDrift(dayIndex / dayCount) +
        (weekendDays.includes(getWeekday(entry.date)) ? weekendSeverity : 0);
      return {
        ...entry,
        redness: drawRating(severity),
        scaling: drawRating(severity),
        itching: drawRating(severity),
        skinPain: drawRating(severity),
        jointPain: drawRating(severity),
      };
    })
    .filter(() => random() >= simulation.missingDayRate);
}

/** Returns a function that simulates a new diary on each call. `seed` fixes the sequence. */
export function createDiarySimulator(
  seed: number,
): (overrides?: Partial<Simulation>) => DailyEntry[] {
  const random = randomLcg(seed);
  return (overrides) => simulateDiary(random, { ...DEFAULT_SIMULATION, ...overrides });
}
