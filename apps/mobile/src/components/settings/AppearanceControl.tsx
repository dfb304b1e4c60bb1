import type { ReactNode } from 'react';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useAppearance } from '@/hooks/settings/use-appearance';
import { useTranslation } from '@/hooks/use-translation';
import { APPEARANCES } from '@/store/appearance';

export function AppearanceControl(): ReactNode {
  const { t } = useTranslation('settings');
  const [appearance, setAppearance] = useAppearance();
  return (
    <SegmentedControl
      label={t('sections.appearance')}
      options={APPEARANCES.map((value) => ({ value, label: t(`appearances.${value}`) }))}
      value={appearance}
      onChange={setAppearance}
    />
  );
}
