import { describe, expect, it } from 'vitest';

import { fitSize, getDownscaleTarget } from './image-size';

describe('getDownscaleTarget', () => {
  it('limits the width of a landscape image', () => {
    expect(getDownscaleTarget({ width: 4032, height: 3024 }, 2048)).toEqual({ width: 2048 });
  });

  it('limits the height of a portrait image', () => {
    expect(getDownscaleTarget({ width: 1000, height: 2049 }, 2048)).toEqual({ height: 2048 });
  });

  it('returns null for an image at the limit', () => {
    expect(getDownscaleTarget({ width: 2048, height: 600 }, 2048)).toBeNull();
  });
});

describe('fitSize', () => {
  it('keeps the aspect ratio inside the bounds', () => {
    const size = fitSize({ width: 4000, height: 2000 }, { width: 300, height: 500 });

    expect(size).toEqual({ width: 300, height: 150 });
  });
});
