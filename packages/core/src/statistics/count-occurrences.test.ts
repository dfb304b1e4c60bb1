import { describe, expect, it } from 'vitest';

import { countOccurrences } from './count-occurrences';

describe('countOccurrences', () => {
  it('returns the most frequent value first', () => {
    expect(countOccurrences(['wrist', 'knee', 'knee'])).toEqual([
      { value: 'knee', count: 2 },
      { value: 'wrist', count: 1 },
    ]);
  });
});
