import { create } from 'zustand';

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export type Appearance = (typeof APPEARANCES)[number];

export const useAppearanceStore = create<{ appearance: Appearance }>(() => ({
  appearance: 'system',
}));
