import { hex as calculateContrast } from 'wcag-contrast';

import { type ColorName, darkColors, lightColors, SEVERITY_TEXT_COLORS } from './colors';

const TEXT_BACKGROUNDS: Partial<Record<ColorName, ColorName[]>> = {
  text: ['background', 'surface', 'primaryContainer', 'errorContainer', 'track'],
  textSecondary: ['background', 'surface', 'primaryContainer', 'errorContainer', 'track'],
  primary: ['background', 'surface', 'primaryContainer'],
  onPrimary: ['primary', 'error'],
  error: ['background', 'surface', 'errorContainer'],
  flare: ['surface', 'flareContainer'],
  background: ['text'],
};

const TEXT_PAIRS = Object.entries(TEXT_BACKGROUNDS).flatMap(([text, backgrounds]) =>
  backgrounds.map((background) => [text as ColorName, background] as const),
);

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s theme', (_scheme, colors) => {
  it.each(TEXT_PAIRS)('%s text on %s meets WCAG AA', (text, background) => {
    expect(calculateContrast(colors[text], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  it.each([0, 1, 2, 3, 4] as const)('text on severity level %i meets WCAG AA', (level) => {
    expect(
      calculateContrast(colors[SEVERITY_TEXT_COLORS[level]], colors.severity[level]),
    ).toBeGreaterThanOrEqual(4.5);
  });

  it.each(['inputBorder', 'jointSeries', 'lifestyleSeries'] as const)(
    '%s strokes on a card meet WCAG AA',
    (stroke) => {
      expect(calculateContrast(colors[stroke], colors.surface)).toBeGreaterThanOrEqual(3);
    },
  );
});
