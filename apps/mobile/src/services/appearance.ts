import type { Adapters } from '@/adapters';
import { type Appearance, useAppearanceStore } from '@/store/appearance';

const APPEARANCE_KEY = 'appearance';

function applyAppearance({ systemAppearance }: Adapters, appearance: Appearance): void {
  systemAppearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  useAppearanceStore.setState({ appearance });
}

export async function restoreAppearance(adapters: Adapters): Promise<void> {
  const appearance = (await adapters.deviceStorage.getItem(APPEARANCE_KEY)) as Appearance | null;
  applyAppearance(adapters, appearance ?? 'system');
}

export async function saveAppearance(adapters: Adapters, appearance: Appearance): Promise<void> {
  await adapters.deviceStorage.setItem(APPEARANCE_KEY, appearance);
  applyAppearance(adapters, appearance);
}
