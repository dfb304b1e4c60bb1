import {
  buildDailySchedule,
  buildDose,
  buildTreatment,
  buildWeeklySchedule,
} from '@psolace/core/testing/treatments';
import { pressControl } from '@test/interactions';
import { TODAY } from '@test/render-app';
import { sqliteEngine } from '@test/sqlite-engine';
import { launchWithTreatment } from '@test/treatments';
import { screen } from '@testing-library/react-native';

import { doses } from '@/db/schema';

const cream = buildTreatment({ name: 'Cream' });
const saturdayTablet = buildTreatment({ name: 'Tablet', schedule: buildWeeklySchedule([6]) });

describe('Today', () => {
  it('marks the two doses of a day separately', async () => {
    await launchWithTreatment(buildTreatment({ name: 'Cream', schedule: buildDailySchedule(2) }));

    await pressControl('Mark taken: Cream (first dose)');

    expect(screen.getByRole('button', { name: /^Mark taken/ })).toHaveAccessibleName(
      'Mark taken: Cream (second dose)',
    );
  });

  it('does not offer a weekly dose that was taken a day early', async () => {
    const earlyDose = buildDose(saturdayTablet, { dueDate: TODAY, date: '2027-01-08' });

    await launchWithTreatment(saturdayTablet, undefined, (database) =>
      database.insert(doses).values(earlyDose),
    );

    expect(screen.getByText(/^Taken on/)).toBeOnTheScreen();
    expect(screen.queryByText('Mark taken')).toBeNull();
  });

  it('shows a recent unscheduled dose beside the weekly dose that is due', async () => {
    const dose = buildDose(saturdayTablet, { dueDate: null, date: '2027-01-07' });

    await launchWithTreatment(saturdayTablet, undefined, (database) =>
      database.insert(doses).values(dose),
    );

    expect(screen.getByText('Last taken 2 days ago')).toBeOnTheScreen();
  });

  it('reports a dose that could not be stored', async () => {
    await launchWithTreatment(cream);
    sqliteEngine.failurePattern = /insert into "doses"/;

    await pressControl('Mark taken: Cream');

    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
  });
});
