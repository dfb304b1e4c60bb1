import { describe, expect, it } from 'vitest';

import { splitIntoChunks } from './split-into-chunks';

describe('splitIntoChunks', () => {
  it('puts the remainder in the last chunk', () => {
    expect(splitIntoChunks([1, 2, 3, 4, 5], 2)).toEqual([[1, 2], [3, 4], [5]]);
  });

  it('returns no chunk for an empty list', () => {
    expect(splitIntoChunks([], 2)).toEqual([]);
  });
});
