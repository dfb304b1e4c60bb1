import { describe, expect, it } from 'vitest';

import {
  DEFAULT_SUMMARY_OPTIONS,
  parseSummaryOptions,
  SUMMARY_MAX_PHOTO_COUNT,
  togglePhotoChoice,
} from './summary-options';

describe('parseSummaryOptions', () => {
  it('keeps valid options', () => {
    const options = { ...DEFAULT_SUMMARY_OPTIONS, sections: [], fullName: 'Sam Berg' };

    expect(parseSummaryOptions(options)).toEqual(options);
  });

  it.each([null, 'text', { sections: 7 }])('returns the defaults for %j', (storedValue) => {
    expect(parseSummaryOptions(storedValue)).toEqual(DEFAULT_SUMMARY_OPTIONS);
  });
});

describe('togglePhotoChoice', () => {
  const fullChoice = Array.from({ length: SUMMARY_MAX_PHOTO_COUNT }, (_, index) => String(index));

  it('removes a chosen photo', () => {
    expect(togglePhotoChoice(['a', 'b'], 'a', ['a', 'b'])).toEqual(['b']);
  });

  it('adds no photo beyond the limit', () => {
    expect(togglePhotoChoice(fullChoice, 'new', [...fullChoice, 'new'])).toEqual(fullChoice);
  });

  it('drops the choices of another period', () => {
    expect(togglePhotoChoice(fullChoice, 'new', ['new'])).toEqual(['new']);
  });
});
