import { describe, expect, it } from 'vitest';

import { buildDailyEntry } from '../../test/entries';
import { buildProgramRun } from '../../test/programs';
import { getAskedQuestionGroup } from './question-groups';

const skinRun = buildProgramRun({ type: 'my_psoriasis', startDate: '2027-01-01' });
const entryWithArea = buildDailyEntry({
  date: '2027-01-02',
  handprints: { head: 1, arms: 2, trunk: 0, legs: 0 },
});

describe('getAskedQuestionGroup', () => {
  it.each([
    ['my_psoriasis', 'skin'],
    ['my_psa', 'joints'],
    ['my_treatment', null],
  ] as const)('for %s returns %s', (type, expectedGroup) => {
    expect(getAskedQuestionGroup(buildProgramRun({ type }), '2027-01-03', [])).toBe(expectedGroup);
  });

  it('stops asking the skin questions for the rest of an answered week', () => {
    expect(getAskedQuestionGroup(skinRun, '2027-01-07', [entryWithArea])).toBeNull();
  });

  it('asks the skin questions again in the next program week', () => {
    expect(getAskedQuestionGroup(skinRun, '2027-01-08', [entryWithArea])).toBe('skin');
  });

  it('keeps the skin questions on the date that answered them', () => {
    expect(getAskedQuestionGroup(skinRun, entryWithArea.date, [entryWithArea])).toBe('skin');
  });

  it('asks nothing on a date before the run', () => {
    expect(getAskedQuestionGroup(skinRun, '2026-12-31', [])).toBeNull();
  });
});
