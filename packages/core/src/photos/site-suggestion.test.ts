import { describe, expect, it } from 'vitest';

import { suggestBodySite } from './site-suggestion';

describe('suggestBodySite', () => {
  it.each([
    ['front', 0.74, 0.36, 'left', 'elbow'],
    ['back', 0.74, 0.36, 'right', 'elbow'],
    ['front', 0.4, 0.7, 'right', 'knee'],
    ['back', 0.4, 0.7, 'left', 'kneeCrease'],
    ['front', 0.84, 0.52, 'left', 'palm'],
    ['front', 0.66, 0.52, 'left', 'hip'],
    ['front', 0.6, 0.97, 'left', 'foot'],
    ['front', 0.5, 0.03, null, 'scalp'],
    ['front', 0.63, 0.36, null, 'stomach'],
    ['back', 0.5, 0.42, null, 'lowerBack'],
  ] as const)('names %s (%d, %d) as %s %s', (side, x, y, laterality, name) => {
    expect(suggestBodySite({ side, x, y })).toEqual({ name, laterality });
  });
});
