import { addDays, DAYS_PER_WEEK, getWeekday, type LocalDate } from '@psolace/core/dates';
import {
  calculateBodySurfaceAreaPercent,
  type DailyEntry,
  EMPTY_ENTRY_DRAFT,
} from '@psolace/core/entries';
import { randomLcg, randomNormal } from 'd3-random';

import { createRecordFields } from '@/db/record-fields';
import { dailyEntries } from '@/db/schema';

import { insertRows, type SampleContext } from './sample-context';

const RANDOM_SEED = 0.42;
const RECENT_DAY_COUNT = 56;
const RECENT_UNLOGGED_DAYS_AGO = [4, 19];
const STRESS_LAG_DAYS = 2;

const NOTES = [
  'Itch woke me twice. A cold flannel helped.',
  'Right knee stiff after the long walk.',
  'Elbows look less angry than last week.',
  'Wool jumper was a mistake.',
  'Swam for the first time in months. Stung a little, but worth it.',
  'Scalp flaking again, mostly behind the ears.',
];

/** A flare that settles over the last 8 weeks, after years of winter peaks. */
function getBaseSeverity(daysAgo: number): number {
  if (daysAgo < RECENT_DAY_COUNT) return 2.8 + 4.6 * (daysAgo / RECENT_DAY_COUNT) ** 1.6;
  return (
    3.4 +
    1.6 * Math.cos((2 * Math.PI * (daysAgo - RECENT_DAY_COUNT)) / 365) +
    Math.sin(daysAgo / 41)
  );
}

function roundToRange(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, Math.round(value)));
}

interface SampleDay {
  date: LocalDate;
  daysAgo: number;
  severity: number;
  stress: number;
}

function buildSampleEntry(
  { date, daysAgo, severity, stress }: SampleDay,
  drawNoise: () => number,
): DailyEntry {
  const drawRating = (mean: number): number => roundToRange(mean + 0.5 * drawNoise(), 0, 10);
  const jointPain = drawRating(severity * 0.7);
  const jointSwelling = jointPain >= 6 || daysAgo === 24;
  const regionArea = roundToRange(severity, 0, 10) / 2;
  const handprints =
    daysAgo % DAYS_PER_WEEK === 0
      ? { head: 0.5, arms: regionArea, trunk: 1, legs: regionArea }
      : null;
  return {
    ...EMPTY_ENTRY_DRAFT,
    ...createRecordFields(),
    date,
    programRunId: null,
    redness: drawRating(severity + 0.3),
    scaling: drawRating(severity),
    itching: drawRating(severity + 0.8),
    skinPain: drawRating(severity - 1),
    jointPain,
    nailChanges: severity > 6,
    jointSwelling,
    swollenJoints: jointSwelling ? ['right.knee'] : [],
    mood: roundToRange(5 - severity / 3 + 0.5 * drawNoise(), 1, 5),
    stress,
    sleepHours: roundToRange(14 + 1.5 * drawNoise(), 8, 20) / 2,
    sleepQuality: roundToRange(3.4 + 0.8 * drawNoise(), 1, 5),
    alcoholUnits: getWeekday(date) >= 5 ? roundToRange(2 + 1.5 * drawNoise(), 0, 8) : 0,
    exerciseMinutes: 10 * roundToRange(2.5 + 2 * drawNoise(), 0, 9),
    smoked: false,
    triggerTags: daysAgo % 17 === 0 ? ['cold weather'] : [],
    handprints,
    bodySurfaceAreaPercent: calculateBodySurfaceAreaPercent(handprints),
    highImpactSites: handprints && (severity > 5 ? ['scalp', 'nails'] : ['scalp']),
    morningStiffnessMinutes: daysAgo % 2 === 0 ? 5 * jointPain : null,
    fatigue: daysAgo % 2 === 0 ? drawRating(severity * 0.8) : null,
    sideEffects: daysAgo === 32 || daysAgo === 33 ? 'Stinging' : null,
    note: daysAgo % 9 === 3 ? (NOTES[Math.floor(daysAgo / 9) % NOTES.length] ?? null) : null,
  };
}

/** Inserts entries up to yesterday, in which stress raises the symptoms two days later. */
export async function insertSampleEntries({
  database,
  today,
  dayCount,
}: SampleContext): Promise<void> {
  const drawUniform = randomLcg(RANDOM_SEED);
  const drawNoise = randomNormal.source(drawUniform)();
  const stressLevels = Array.from({ length: dayCount }, () =>
    roundToRange(4 + 2 * drawNoise(), 0, 10),
  );

  const entries = stressLevels.flatMap((stress, daysAgo) => {
    const isUnlogged =
      daysAgo < RECENT_DAY_COUNT
        ? RECENT_UNLOGGED_DAYS_AGO.includes(daysAgo)
        : drawUniform() < 0.05;
    if (daysAgo === 0 || isUnlogged) return [];
    const severity =
      getBaseSeverity(daysAgo) + 0.25 * ((stressLevels[daysAgo + STRESS_LAG_DAYS] ?? 4) - 4);
    return buildSampleEntry(
      { date: addDays(today, -daysAgo), daysAgo, severity, stress },
      drawNoise,
    );
  });
  await insertRows(database, dailyEntries, entries.reverse());
}
