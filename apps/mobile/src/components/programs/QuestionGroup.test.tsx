import type { DailyEntry } from '@psolace/core/entries';
import type { ProgramType } from '@psolace/core/programs';
import { buildDailyEntry } from '@psolace/core/testing/entries';
import { buildProgramRun } from '@psolace/core/testing/programs';
import { enterText, pressControl, saveAllClearEntry } from '@test/interactions';
import { launchDiary, TODAY } from '@test/render-app';
import { screen } from '@testing-library/react-native';

import type { Database } from '@/db/database';
import { findEntry } from '@/db/repositories/entries';
import { dailyEntries, programRuns } from '@/db/schema';

const HANDPRINTS = { head: 1, arms: 2, trunk: 0, legs: 0 };

function openEntry(type?: ProgramType, entry?: Partial<DailyEntry>): Promise<Database> {
  return launchDiary({
    href: `/entry/${TODAY}`,
    insertData: async (database) => {
      if (type) await database.insert(programRuns).values(buildProgramRun({ type }));
      if (entry) await database.insert(dailyEntries).values(buildDailyEntry(entry));
    },
  });
}

describe('asking', () => {
  it.each([
    ['my_psoriasis', 'Affected area in handprints'],
    ['my_psa', 'Heel pain'],
  ] as const)('%s asks "%s"', async (type, label) => {
    await openEntry(type);

    expect(screen.getByText(label)).toBeOnTheScreen();
  });

  it('collapses the skin questions once another day of the week has the area', async () => {
    await openEntry('my_psoriasis', { date: '2027-01-08', handprints: HANDPRINTS });

    expect(screen.getByRole('button', { name: 'More about your skin' })).toBeCollapsed();
  });

  it('stores a joint answer given without a program', async () => {
    const database = await openEntry();

    await pressControl('More about your joints');
    await pressControl('Heel pain: Yes', 'radio');
    await saveAllClearEntry();

    expect(await findEntry(database, TODAY)).toMatchObject({ heelPain: true, lowBackPain: null });
  });

  it('keeps the answers of an earlier program when the day is edited', async () => {
    const database = await openEntry('my_psa', { date: TODAY, handprints: HANDPRINTS });

    await pressControl('Heel pain: No', 'radio');
    await pressControl('Save');

    expect(await findEntry(database, TODAY)).toMatchObject({
      handprints: HANDPRINTS,
      heelPain: false,
    });
  });
});

describe('handprints', () => {
  it('stores the sum of the regions as the body surface area', async () => {
    const database = await openEntry('my_psoriasis');

    await enterText('Arms', ' 2,5 ');
    await pressControl('Increase Legs');
    await saveAllClearEntry();

    expect(await findEntry(database, TODAY)).toMatchObject({ bodySurfaceAreaPercent: 3 });
  });

  it('stores "No patches at all" as 0', async () => {
    const database = await openEntry('my_psoriasis');

    await pressControl('No patches at all');
    await saveAllClearEntry();

    expect(await findEntry(database, TODAY)).toMatchObject({ bodySurfaceAreaPercent: 0 });
  });

  it('is unanswered again after the only count is deleted', async () => {
    const database = await openEntry('my_psoriasis');

    await enterText('Arms', '2');
    await enterText('Arms', '');
    await saveAllClearEntry();

    expect(await findEntry(database, TODAY)).toMatchObject({ bodySurfaceAreaPercent: null });
  });

  it.each([
    ['21', 'Enter 20 or less.'],
    ['two', 'Enter a number, using digits only.'],
  ])('refuses "%s" beside its region', async (text, expectedMessage) => {
    await openEntry('my_psoriasis');

    await enterText('Arms', text);
    await saveAllClearEntry();

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });
});

describe('high-impact sites', () => {
  it.each([
    [
      ['Scalp', 'Nails'],
      ['scalp', 'nails'],
    ],
    [['Scalp', 'None of these'], []],
    [['Scalp', 'Scalp'], null],
  ])('after pressing %j stores %j', async (labels, highImpactSites) => {
    const database = await openEntry('my_psoriasis');

    for (const label of labels) await pressControl(label, 'checkbox');
    await saveAllClearEntry();

    expect(await findEntry(database, TODAY)).toMatchObject({ highImpactSites });
  });
});
