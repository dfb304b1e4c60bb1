import { describe, expect, it } from 'vitest';

import { DLQI_ITEMS } from './dlqi-items';
import {
  countAnsweredItems,
  type DlqiSelections,
  getResumeIndex,
  toDlqiAnswers,
} from './dlqi-selections';

const WORK_ITEM_INDEX = 6;

function buildSelections(overrides: DlqiSelections = {}): DlqiSelections {
  return {
    ...Object.fromEntries(DLQI_ITEMS.map((item) => [item.id, 'aLittle'])),
    work: 'noALittle',
    ...overrides,
  };
}

describe('toDlqiAnswers', () => {
  it('returns the scores in item order', () => {
    const selections = buildSelections({ symptoms: 'veryMuch', treatment: 'notAtAll' });

    expect(toDlqiAnswers(selections)).toEqual([3, 1, 1, 1, 1, 1, 1, 1, 1, 0]);
  });

  it.each(DLQI_ITEMS)('returns null while the item $id is blank', ({ id }) => {
    expect(toDlqiAnswers(buildSelections({ [id]: undefined }))).toBeNull();
  });

  it.each([
    ['yes', 3],
    ['noALot', 2],
    ['noALittle', 1],
    ['noNotAtAll', 0],
    ['notRelevant', null],
  ] as const)('scores %s on item 7 as %s', (work, expectedAnswer) => {
    expect(toDlqiAnswers(buildSelections({ work }))?.[WORK_ITEM_INDEX]).toBe(expectedAnswer);
  });

  it('returns null while item 7 is "No" without its follow-up', () => {
    expect(toDlqiAnswers(buildSelections({ work: 'no' }))).toBeNull();
  });
});

describe('countAnsweredItems', () => {
  it('counts "Not relevant" as answered', () => {
    expect(countAnsweredItems({ symptoms: 'aLot', sport: 'notRelevant' })).toBe(2);
  });

  it('does not count "No" on item 7 without its follow-up', () => {
    expect(countAnsweredItems({ work: 'no' })).toBe(0);
  });
});

describe('getResumeIndex', () => {
  it('returns the first unanswered item even when later ones are answered', () => {
    expect(getResumeIndex(buildSelections({ work: 'no' }))).toBe(WORK_ITEM_INDEX);
  });

  it('returns the last item when all are answered', () => {
    expect(getResumeIndex(buildSelections())).toBe(9);
  });
});
