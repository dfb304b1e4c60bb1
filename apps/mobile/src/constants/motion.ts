export const durations = { short: 120, medium: 200, long: 320 } as const;

export const PRESSED_OPACITY = 0.65;
export const DISABLED_OPACITY = 0.45;
