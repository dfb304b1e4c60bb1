import { addDays } from '@psolace/core/dates';
import type { DailyEntry } from '@psolace/core/entries';
import { buildDailyEntries, buildSymptomRatings } from '@psolace/core/testing/entries';
import { buildTreatment } from '@psolace/core/testing/treatments';
import { pressControl } from '@test/interactions';
import { flushUpdates, launchDiary, navigateTo, TODAY } from '@test/render-app';
import { sqliteEngine } from '@test/sqlite-engine';
import { fireEvent, screen, within } from '@testing-library/react-native';

import { dailyEntries, treatments } from '@/db/schema';

/** Irregular, so that only one delay lines it up with a shifted copy. */
const STRESS_LEVELS = [3, 9, 1, 4, 8, 2, 2, 7, 0, 5, 10, 6];

/** Only the trigger search reads the tags directly after the lifestyle answers. */
const TRIGGER_QUERY = /"smoked", "trigger_tags" from "daily_entries"/;

function buildRecentEntries(
  dayCount: number,
  getOverrides?: (dayIndex: number) => Partial<DailyEntry>,
) {
  return buildDailyEntries(addDays(TODAY, 1 - dayCount), dayCount, getOverrides);
}

async function openOverview(entries: DailyEntry[]) {
  await launchDiary({
    href: '/overview',
    insertData: (database) => database.insert(dailyEntries).values(entries),
  });
  await flushUpdates();
}

async function chooseOption(pickerName: RegExp, optionName: string) {
  await pressControl(pickerName);
  await pressControl(optionName, 'radio');
}

function getChart(name: RegExp) {
  return screen.getByRole('img', { name });
}

describe('empty state', () => {
  it('asks for 3 days when 2 are logged', async () => {
    await openOverview(buildRecentEntries(2));

    expect(screen.getByText('Log at least 3 days to see graphs.')).toBeOnTheScreen();
  });

  it('leads to entries that are older than the range', async () => {
    await openOverview(buildDailyEntries('2026-03-01', 3));

    await pressControl('Show all my days');

    expect(screen.getByText('Skin and joints')).toBeOnTheScreen();
  });
});

describe('charts', () => {
  it('limits a chart to the chosen range', async () => {
    await openOverview(buildRecentEntries(30, (dayIndex) => ({ redness: dayIndex < 16 ? 9 : 2 })));

    await pressControl('2 weeks', 'radio');

    expect(getChart(/Redness: average 2, highest 2/)).toBeOnTheScreen();
  });

  it('charts the chosen symptom', async () => {
    await openOverview(buildRecentEntries(3, () => ({ itching: 7 })));

    await pressControl('Itching', 'radio');

    expect(getChart(/Itching: average 7/)).toBeOnTheScreen();
  });

  it('leaves untouched sleep out of the average', async () => {
    await openOverview(
      buildRecentEntries(3, (dayIndex) => ({ sleepHours: [8, null, 7][dayIndex] })),
    );

    await chooseOption(/^Show a chart of/, 'Hours of sleep');

    expect(screen.getByText('Average 7.5, from 2 days')).toBeOnTheScreen();
  });

  it('charts the handprints of one body region', async () => {
    await openOverview(
      buildRecentEntries(3, () => ({ handprints: { head: 0, arms: 1, trunk: 0, legs: 4.5 } })),
    );

    await chooseOption(/^Show a chart of/, 'Area on legs');

    expect(getChart(/Area on legs \(handprints\): average 4.5/)).toBeOnTheScreen();
  });

  it('marks the start of a treatment', async () => {
    await launchDiary({
      href: '/overview',
      async insertData(database) {
        await database.insert(dailyEntries).values(buildRecentEntries(3));
        await database
          .insert(treatments)
          .values(buildTreatment({ name: 'Cream', startDate: TODAY }));
      },
    });

    expect(getChart(/Joint pain.*Started Cream/)).toBeOnTheScreen();
  });

  it('steps from the latest day to the one before it', async () => {
    await openOverview(buildRecentEntries(3, (dayIndex) => ({ redness: dayIndex + 4 })));
    fireEvent(getChart(/Redness/), 'layout', { nativeEvent: { layout: { width: 320 } } });
    fireEvent(getChart(/Redness/), 'accessibilityAction', {
      nativeEvent: { actionName: 'activate' },
    });

    await pressControl('Previous recorded day');

    expect(within(screen.getByLabelText('Selected day')).getByText('5')).toBeOnTheScreen();
  });

  it('recovers from a failed read with Retry', async () => {
    await openOverview(buildRecentEntries(3, () => ({ fatigue: 4 })));
    sqliteEngine.failurePattern = /json_group_array.*"fatigue"/;
    await chooseOption(/^Show a chart of/, 'Fatigue');
    sqliteEngine.failurePattern = null;

    await pressControl('Retry');

    expect(getChart(/Fatigue: average 4/)).toBeOnTheScreen();
  });
});

describe('comparison', () => {
  it('pairs each day with the factor from the chosen delay before it', async () => {
    await openOverview(
      buildRecentEntries(12, (dayIndex) => ({
        stress: STRESS_LEVELS[dayIndex],
        ...buildSymptomRatings(STRESS_LEVELS[dayIndex - 2] ?? 0),
      })),
    );

    await chooseOption(/^Delay/, '2 days later');

    expect(screen.getByText('r = 1.00')).toBeOnTheScreen();
  });

  it('reads a delayed factor from before the range', async () => {
    await openOverview(
      buildRecentEntries(42, (dayIndex) => ({ stress: dayIndex % 5, redness: dayIndex % 3 })),
    );
    await pressControl('2 weeks', 'radio');

    await chooseOption(/^Delay/, '28 days later');

    expect(screen.getByText(/^Compared on 14 days/)).toBeOnTheScreen();
  });

  it('reports a constant factor in place of r', async () => {
    await openOverview(buildRecentEntries(7, (dayIndex) => ({ stress: 3, redness: dayIndex })));

    expect(screen.getByText('No variation to compare')).toBeOnTheScreen();
  });
});

describe('possible triggers', () => {
  it.each([
    [10, /More days would help. The search needs/],
    [40, /More days would help: a real pattern/],
    [120, /More days would only help to find a small effect/],
  ])(
    'says whether more days would help after %d days without a pattern',
    async (dayCount, expectedText) => {
      await openOverview(
        buildRecentEntries(dayCount, (dayIndex) => ({ stress: 3, redness: dayIndex % 4 })),
      );

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );

  it('searches after the queries of the charts', async () => {
    await openOverview(buildRecentEntries(40));

    expect(sqliteEngine.statements.at(-1)).toEqual({
      sql: expect.stringMatching(TRIGGER_QUERY),
      rowCount: 40,
    });
  });

  it('does not search after a save while another tab is in view', async () => {
    await openOverview(buildRecentEntries(100));
    await pressControl('Today', 'tab');
    await navigateTo(`/entry/${TODAY}`);
    sqliteEngine.statements.length = 0;

    await pressControl('Save');

    expect(sqliteEngine.statements).not.toContainEqual({
      sql: expect.stringMatching(TRIGGER_QUERY),
      rowCount: 100,
    });
  });
});
