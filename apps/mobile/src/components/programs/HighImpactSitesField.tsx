import { HIGH_IMPACT_SITES, type HighImpactSite } from '@psolace/core/entries';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { Chip } from '@/components/ui/Chip';
import { Column } from '@/components/ui/Column';
import { FieldLabel } from '@/components/ui/FieldLabel';
import { Row } from '@/components/ui/Row';
import { toggleItem } from '@/components/ui/toggle-item';
import { useEntryFormContext } from '@/hooks/entries/use-entry-form';
import { useTranslation } from '@/hooks/use-translation';

/** Null is unanswered. An empty list is the explicit answer "None of these". */
export function HighImpactSitesField(): ReactNode {
  const { t } = useTranslation(['programs', 'entry']);
  const { control } = useEntryFormContext();
  const { field } = useController({ control, name: 'highImpactSites' });
  const hasNoSite = field.value?.length === 0;

  const toggleSite = (site: HighImpactSite): void => {
    const sites = toggleItem(field.value ?? [], site);
    field.onChange(sites.length > 0 ? sites : null);
  };

  return (
    <Column gap="sm">
      <FieldLabel label={t('entry:fields.highImpactSites')} hint={t('questions.sites.hint')} />
      <Row wrap>
        {HIGH_IMPACT_SITES.map((site) => (
          <Chip
            key={site}
            label={t(`entry:highImpactSites.${site}`)}
            checked={field.value?.includes(site) ?? false}
            onPress={() => toggleSite(site)}
          />
        ))}
        <Chip
          label={t('questions.sites.none')}
          checked={hasNoSite}
          onPress={() => field.onChange(hasNoSite ? null : [])}
        />
      </Row>
    </Column>
  );
}
