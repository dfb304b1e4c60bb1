import type { DoseItem } from '@psolace/core/treatments';
import type { ReactNode } from 'react';

import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Row';
import { useUpsertDose } from '@/hooks/treatments/use-doses';
import { describePreviousSite } from '@/i18n/describe-dose';
import type { TreatmentDay } from '@/services/treatments/treatment-days';

import { InjectionSiteField } from './InjectionSiteField';

/** Shows the previous site while an injection is due, and asks for its site once it is taken. */
export function InjectionSitePrompt({
  day,
  item: { dose },
}: {
  day: TreatmentDay;
  item: DoseItem;
}): ReactNode {
  const siteMutation = useUpsertDose();
  const previousSiteText = describePreviousSite(day.previousDose);

  if (day.treatment.kind !== 'injection') return null;
  if (dose?.status === 'taken' && dose.injectionSite === null) {
    return (
      <InjectionSiteField
        value={null}
        previousDose={day.previousDose}
        onChange={(injectionSite) => siteMutation.mutate({ ...dose, injectionSite })}
      />
    );
  }
  if (dose !== null || !previousSiteText) return null;
  return (
    <Row>
      <Badge tone="neutral" icon="body-outline" label={previousSiteText} />
    </Row>
  );
}
