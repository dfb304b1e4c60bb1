export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
  huge: 48,
} as const;
export type SpacingName = keyof typeof spacing;

export const radii = { control: 12, card: 16, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;
export const CONTROL_HEIGHT = 52;

export const CARD_SHADOW = '0 1px 3px rgba(16, 23, 20, 0.05)';
