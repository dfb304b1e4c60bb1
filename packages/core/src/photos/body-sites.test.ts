import { describe, expect, it } from 'vitest';

import { BODY_SITE_GROUPS, getSitePosition } from './body-sites';
import { isOnBody } from './hit-testing';

describe('getSitePosition', () => {
  it.each(BODY_SITE_GROUPS.flatMap((group) => group.siteNames))('puts %s on the body', (name) => {
    expect(isOnBody(getSitePosition({ name, laterality: 'left' }))).toBe(true);
  });

  it("puts a left site of the front figure on the viewer's right", () => {
    expect(getSitePosition({ name: 'knee', laterality: 'left' }).x).toBeGreaterThan(0.5);
  });

  it("puts a left site of the back figure on the viewer's left", () => {
    expect(getSitePosition({ name: 'sole', laterality: 'left' }).x).toBeLessThan(0.5);
  });

  it('puts an unpaired site on the midline', () => {
    expect(getSitePosition({ name: 'scalp', laterality: null }).x).toBe(0.5);
  });
});
