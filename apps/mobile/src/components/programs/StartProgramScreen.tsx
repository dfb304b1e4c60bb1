import { addDays } from '@psolace/core/dates';
import type { ProgramType } from '@psolace/core/programs';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useStartProgram } from '@/hooks/programs/use-program-mutations';
import { useStartConditions } from '@/hooks/programs/use-program-queries';
import { useToday } from '@/hooks/use-today';
import { useTranslation } from '@/hooks/use-translation';
import { getProgramName } from '@/i18n/describe-program';

import { ProgramIntroduction } from './ProgramIntroduction';
import { TreatmentChoice } from './TreatmentChoice';

export function StartProgramScreen({ type }: { type: ProgramType }): ReactNode {
  const { t } = useTranslation(['programs', 'common']);
  const yesterday = addDays(useToday(), -1);
  const query = useStartConditions();
  const mutation = useStartProgram(type);
  const [selectedId, setSelectedId] = useState<string | null>(null);

  const needsTreatment = type === 'my_treatment';
  const treatments = needsTreatment ? (query.data?.treatments ?? []) : [];
  // The default is the most recently saved treatment, so one that was just added is selected.
  const treatment = treatments.find(({ id }) => id === selectedId) ?? treatments[0];
  const isStarting = mutation.isPending || mutation.isSuccess;

  const addTreatment = (): void => {
    setSelectedId(null);
    router.push('/treatments/new');
  };

  const footer = query.data && (
    <>
      {mutation.isError && <FieldError message={t('common:changeError')} />}
      {needsTreatment && !treatment ? (
        <Button icon="add" label={t('start.treatment.addFirst')} onPress={addTreatment} />
      ) : (
        <Button
          label={t('start.confirm')}
          disabled={query.data.activeRun !== null}
          loading={isStarting}
          onPress={() => mutation.mutate(treatment)}
        />
      )}
    </>
  );

  return (
    <Screen eyebrow={t('start.eyebrow')} title={getProgramName(type)} footer={footer}>
      <QueryView query={query} skeletonHeights={[120, 240, 320]}>
        {({ activeRun, isYesterdayLogged }) => (
          <ProgramIntroduction type={type}>
            {activeRun && !isStarting && (
              <Notice message={t('start.blocked', { name: getProgramName(activeRun.type) })} />
            )}
            {!activeRun && !isYesterdayLogged && (
              <Notice
                title={t('start.yesterday.title')}
                message={t('start.yesterday.message')}
                action={{
                  label: t('start.yesterday.action'),
                  onPress: () => router.push(`/entry/${yesterday}`),
                }}
              />
            )}
            {needsTreatment && (
              <TreatmentChoice
                treatments={treatments}
                selectedId={treatment?.id}
                onSelect={setSelectedId}
                onAdd={addTreatment}
              />
            )}
          </ProgramIntroduction>
        )}
      </QueryView>
    </Screen>
  );
}
