import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { QueryView } from '@/components/ui/QueryView';
import { useCurrentProgram } from '@/hooks/programs/use-program-queries';
import { useTranslation } from '@/hooks/use-translation';
import { describeAdherence, getProgramName } from '@/i18n/describe-program';
import type { CurrentProgram } from '@/services/programs/program-status';

import { DlqiSuggestionRow } from './DlqiSuggestionRow';
import { TodayActiveRun } from './TodayActiveRun';

export function TodayProgram(): ReactNode {
  return (
    <QueryView query={useCurrentProgram()} skeletonHeights={[96]}>
      {(program) => {
        if (program === null) return <NoProgramCard />;
        return program.run.status === 'active' ? (
          <TodayActiveRun {...program} />
        ) : (
          <CompletedRunCard {...program} />
        );
      }}
    </QueryView>
  );
}

function NoProgramCard(): ReactNode {
  const { t } = useTranslation('programs');
  return (
    <Card>
      <ListRow
        icon="compass-outline"
        title={t('today.noProgram')}
        subtitle={t('today.choose')}
        onPress={() => router.push('/programs')}
      />
    </Card>
  );
}

function CompletedRunCard({ run, finalAdherence, dlqiSuggestion }: CurrentProgram): ReactNode {
  const { t } = useTranslation('programs');
  return (
    <ListCard>
      <ListRow
        icon="ribbon-outline"
        title={t('today.completed', { name: getProgramName(run.type) })}
        subtitle={finalAdherence ? describeAdherence(finalAdherence) : undefined}
        onPress={() => router.push(`/programs/runs/${run.id}`)}
      />
      {dlqiSuggestion && <DlqiSuggestionRow checkpoint={dlqiSuggestion} />}
      <ListRow
        icon="compass-outline"
        title={t('today.chooseNext')}
        onPress={() => router.push('/programs')}
      />
    </ListCard>
  );
}
