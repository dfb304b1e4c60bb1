import { describe, expect, it } from 'vitest';

import { buildDose, buildTreatment } from '../../test/treatments';
import { toInstant } from '../dates';
import type { Dose } from './dose';
import { createDoseValues, type DoseAnswer } from './dose-values';

const DUE_DATE = '2027-01-04';
const TODAY = '2027-01-06';

function answerDose(answer: DoseAnswer, storedValues?: Partial<Dose>) {
  const treatment = buildTreatment();
  const dose = storedValues ? buildDose(treatment, { dueDate: DUE_DATE, ...storedValues }) : null;
  const item = { date: dose?.date ?? DUE_DATE, dueDate: DUE_DATE, slotIndex: 0, dose } as const;
  return createDoseValues(treatment.id, item, answer, toInstant(TODAY, '20:05'));
}

describe('createDoseValues', () => {
  it('stores the current time for a dose taken today', () => {
    expect(answerDose({ status: 'taken', date: TODAY }).time).toBe('20:05');
  });

  it('stores no time for a dose taken on an earlier day', () => {
    expect(answerDose({ status: 'taken' }).time).toBeNull();
  });

  it('keeps the stored time when only the site changes', () => {
    const values = answerDose(
      { status: 'taken', injectionSite: 'leftThigh' },
      { date: TODAY, time: '07:30' },
    );

    expect(values).toMatchObject({ time: '07:30', injectionSite: 'leftThigh' });
  });

  it('drops the date, time and site of a taken dose that becomes skipped', () => {
    const values = answerDose(
      { status: 'skipped' },
      { date: TODAY, time: '07:30', injectionSite: 'leftThigh' },
    );

    expect(values).toMatchObject({ date: DUE_DATE, time: null, injectionSite: null });
  });
});
