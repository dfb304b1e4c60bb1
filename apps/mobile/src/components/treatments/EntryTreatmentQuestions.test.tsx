import { buildDose, buildTreatment, buildWeeklySchedule } from '@psolace/core/testing/treatments';
import { pressControl } from '@test/interactions';
import { TODAY } from '@test/render-app';
import { launchWithTreatment } from '@test/treatments';
import { screen } from '@testing-library/react-native';

import { doses } from '@/db/schema';

const cream = buildTreatment({ name: 'Cream' });
const mondayTablet = buildTreatment({ name: 'Tablet', schedule: buildWeeklySchedule([1]) });
const saturdayTablet = buildTreatment({ name: 'Tablet', schedule: buildWeeklySchedule([6]) });

describe('Daily Entry', () => {
  it('asks only for side effects on a day without a due dose', async () => {
    await launchWithTreatment(mondayTablet, `/entry/${TODAY}`);

    expect(screen.getByLabelText('Side effects')).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: 'Tablet: Taken' })).toBeNull();
  });

  it('records the dose of an earlier entry on that date', async () => {
    const database = await launchWithTreatment(mondayTablet, '/entry/2027-01-04');

    await pressControl('Tablet: Taken', 'radio');

    expect(await database.select().from(doses)).toMatchObject([{ date: '2027-01-04', time: null }]);
  });

  it('dates a dose that was skipped in advance on the day it is taken', async () => {
    const dose = buildDose(saturdayTablet, {
      dueDate: TODAY,
      date: '2027-01-08',
      status: 'skipped',
    });
    const database = await launchWithTreatment(saturdayTablet, `/entry/${TODAY}`, (diary) =>
      diary.insert(doses).values(dose),
    );

    await pressControl('Tablet: Taken', 'radio');

    expect(await database.select().from(doses)).toMatchObject([{ date: TODAY }]);
  });

  it('removes the record when its answer is pressed again', async () => {
    const database = await launchWithTreatment(cream, `/entry/${TODAY}`);
    await pressControl('Cream: Skipped', 'radio');

    await pressControl('Cream: Skipped', 'radio');

    expect(await database.$count(doses)).toBe(0);
  });
});
