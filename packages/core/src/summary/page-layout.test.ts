import { describe, expect, it } from 'vitest';

import { getPageLayout } from './page-layout';

describe('getPageLayout', () => {
  it.each(['US', 'CA', 'MX'])('returns Letter for %s', (regionCode) => {
    expect(getPageLayout(regionCode)).toMatchObject({ width: 612, height: 792 });
  });

  it.each(['NO', 'GB', null])('returns A4 for %s', (regionCode) => {
    expect(getPageLayout(regionCode)).toMatchObject({ width: 595, height: 842 });
  });
});
