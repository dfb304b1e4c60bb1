import { describe, expect, it } from 'vitest';

import { DLQI_ITEMS } from './dlqi-items';
import { getDlqiOption, listDlqiOptions } from './dlqi-options';

describe('listDlqiOptions', () => {
  it('offers "Not relevant" on items 3 to 10 only', () => {
    const itemNumbers = DLQI_ITEMS.flatMap((item, index) =>
      listDlqiOptions(item).includes('notRelevant') ? [index + 1] : [],
    );

    expect(itemNumbers).toEqual([3, 4, 5, 6, 7, 8, 9, 10]);
  });
});

describe('getDlqiOption', () => {
  it.each([
    [3, 'veryMuch'],
    [2, 'aLot'],
    [1, 'aLittle'],
    [0, 'notAtAll'],
    [null, 'notRelevant'],
  ])('maps the answer %s to item 3 to %s', (answer, expectedOption) => {
    expect(getDlqiOption(DLQI_ITEMS[2], answer)).toBe(expectedOption);
  });

  it.each([
    [3, 'yes'],
    [2, 'noALot'],
    [1, 'noALittle'],
    [0, 'noNotAtAll'],
    [null, 'notRelevant'],
  ])('maps the answer %s to item 7 to %s', (answer, expectedOption) => {
    expect(getDlqiOption(DLQI_ITEMS[6], answer)).toBe(expectedOption);
  });

  it('throws for an answer that the item does not offer', () => {
    expect(() => getDlqiOption(DLQI_ITEMS[0], null)).toThrow(RangeError);
  });
});
