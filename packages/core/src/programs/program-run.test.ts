import * as v from 'valibot';
import { describe, expect, it } from 'vitest';

import { buildProgramRun } from '../../test/programs';
import { getProgramEndDate } from './program';
import { type ProgramRun, programRunSchema } from './program-run';

describe('getProgramEndDate', () => {
  it.each([
    ['2027-01-01', '2027-02-25'],
    ['2028-02-01', '2028-03-27'],
    ['2026-12-01', '2027-01-25'],
  ])('returns day 56 of a run that starts on %s', (startDate, expectedDate) => {
    expect(getProgramEndDate(startDate)).toBe(expectedDate);
  });
});

describe('programRunSchema', () => {
  it.each<[string, Partial<ProgramRun>]>([
    ['an active run', {}],
    ['a run ended on its first day', { status: 'ended', endedAt: '2027-01-01' }],
    ['a past run whose treatment was deleted', { type: 'my_treatment', status: 'completed' }],
  ])('accepts %s', (_, overrides) => {
    expect(v.safeParse(programRunSchema, buildProgramRun(overrides)).success).toBe(true);
  });

  it.each<[string, Partial<ProgramRun>]>([
    ['an endDate other than day 56', { endDate: '2027-02-26' }],
    ['an ended run without endedAt', { status: 'ended' }],
    ['an active run with endedAt', { endedAt: '2027-01-05' }],
    ['an endedAt before startDate', { status: 'ended', endedAt: '2026-12-31' }],
    ['an active treatment run without a treatment', { type: 'my_treatment' }],
  ])('rejects %s', (_, overrides) => {
    expect(v.safeParse(programRunSchema, buildProgramRun(overrides)).success).toBe(false);
  });
});
