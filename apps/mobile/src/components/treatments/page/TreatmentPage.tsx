import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useTranslation } from '@/hooks/use-translation';
import type { TreatmentReport } from '@/services/treatments/treatment-report';

import { DoseSheet } from '../doses/DoseSheet';
import { DlqiComparisonCard } from './DlqiComparisonCard';
import { DosesSection } from './DosesSection';
import { ManageSection } from './ManageSection';
import { ScheduleHistorySection } from './ScheduleHistorySection';
import { SideEffectsSection } from './SideEffectsSection';
import { SymptomComparisonCard } from './SymptomComparisonCard';
import { TreatmentFactsCard } from './TreatmentFactsCard';

export function TreatmentPage({ report }: { report: TreatmentReport }): ReactNode {
  const { t } = useTranslation(['treatments', 'doses']);
  const { treatment, history } = report;
  const [isLogging, setIsLogging] = useState(false);

  return (
    <Screen
      eyebrow={t(`kinds.${treatment.kind}`)}
      title={treatment.name}
      headerAction={
        <IconButton
          icon="create-outline"
          label={t('page.edit')}
          onPress={() => router.push(`/treatments/${treatment.id}/edit`)}
        />
      }
      footer={
        history && (
          <Button
            variant="tonal"
            icon="add"
            label={t('doses:log')}
            onPress={() => setIsLogging(true)}
          />
        )
      }
    >
      <TreatmentFactsCard report={report} />
      {history && (
        <>
          <DosesSection treatment={treatment} history={history} />
          <Section title={t('comparison.title')}>
            <SymptomComparisonCard comparisons={history.symptomComparisons} />
            <DlqiComparisonCard
              comparison={history.dlqiComparison}
              startDate={treatment.startDate}
            />
          </Section>
          <SideEffectsSection treatmentId={treatment.id} history={history} />
        </>
      )}
      {treatment.scheduleRevisions.length > 1 && <ScheduleHistorySection treatment={treatment} />}
      <ManageSection report={report} />
      {isLogging && <DoseSheet treatment={treatment} onClose={() => setIsLogging(false)} />}
    </Screen>
  );
}
