import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { DoseCountTiles } from '@/components/treatments/DoseCountTiles';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { useTranslation } from '@/hooks/use-translation';
import type { RunReport } from '@/services/programs/run-report';

import { DatedAnswers } from './DatedAnswers';

export function TreatmentResults({ report }: { report: RunReport }): ReactNode {
  const { t } = useTranslation(['programResults', 'entry']);
  const { run, results, treatmentResults } = report;

  return (
    <>
      {treatmentResults ? (
        <>
          <Card>
            <ListRow
              icon="medkit-outline"
              title={treatmentResults.treatment.name}
              subtitle={t('treatment.doses')}
              onPress={() => router.push(`/treatments/${treatmentResults.treatment.id}`)}
            />
          </Card>
          <DoseCountTiles counts={treatmentResults.doseCounts} />
        </>
      ) : (
        <Notice message={t('treatment.deleted', { name: run.treatmentName ?? '' })} />
      )}
      {results.sideEffects.length > 0 ? (
        <DatedAnswers title={t('entry:fields.sideEffects')} answers={results.sideEffects} />
      ) : (
        <Notice message={t('treatment.noSideEffects')} />
      )}
    </>
  );
}
