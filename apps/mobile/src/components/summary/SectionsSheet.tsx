import { SUMMARY_SECTIONS, type SummarySection } from '@psolace/core/summary';
import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/ListCard';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { toggleItem } from '@/components/ui/toggle-item';
import { useUpdateSummaryOptions } from '@/hooks/summary/use-summary-options';
import { useTranslation } from '@/hooks/use-translation';

interface SectionsSheetProps {
  sections: SummarySection[];
  onClose: () => void;
}

export function SectionsSheet({ sections, onClose }: SectionsSheetProps): ReactNode {
  const { t } = useTranslation(['summary', 'common']);
  // The sheet closes on a failure, because it would cover the snackbar that reports it.
  const updateOptions = useUpdateSummaryOptions(onClose);

  function toggleSection(section: SummarySection): void {
    updateOptions((options) => ({ sections: toggleItem(options.sections, section) }));
  }

  return (
    <Sheet
      visible
      title={t('sections.title')}
      onClose={onClose}
      footer={<Button label={t('common:done')} onPress={onClose} />}
    >
      <AppText color="textSecondary">{t('sections.intro')}</AppText>
      <ListCard>
        {SUMMARY_SECTIONS.map((section) => (
          <SwitchRow
            key={section}
            title={t(`sections.names.${section}`)}
            subtitle={t(`sections.descriptions.${section}`)}
            value={sections.includes(section)}
            onChange={() => toggleSection(section)}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
