import { describe, expect, it } from 'vitest';

import { buildDose, buildTreatment } from '../../test/treatments';
import { getTreatmentTaken } from './dose';
import type { DoseStatus } from './treatment-fields';

describe('getTreatmentTaken', () => {
  it.each<[DoseStatus[], boolean | null]>([
    [[], null],
    [['skipped'], false],
    [['skipped', 'taken'], true],
  ])('derives statuses %j as %s', (statuses, expected) => {
    const doses = statuses.map((status) => buildDose(buildTreatment(), { status }));

    expect(getTreatmentTaken(doses)).toBe(expected);
  });
});
