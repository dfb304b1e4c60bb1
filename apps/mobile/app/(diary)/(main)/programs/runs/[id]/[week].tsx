import { WEEK_NUMBERS, type WeekNumber } from '@psolace/core/programs';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { WeekGuide } from '@/components/programs/WeekGuide';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useProgramWeek } from '@/hooks/programs/use-program-queries';
import { useTranslation } from '@/hooks/use-translation';
import { getProgramName } from '@/i18n/describe-program';

export default function GuideRoute(): ReactNode {
  const { id, week } = useLocalSearchParams<{ id: string; week: string }>();
  const weekNumber = WEEK_NUMBERS.find((number) => String(number) === week);
  return weekNumber ? <GuideScreen runId={id} weekNumber={weekNumber} /> : <NotFoundScreen />;
}

function GuideScreen({ runId, weekNumber }: { runId: string; weekNumber: WeekNumber }): ReactNode {
  const { t } = useTranslation('programs');
  const query = useProgramWeek(runId, weekNumber);
  if (query.data === null) return <NotFoundScreen />;

  return (
    <Screen
      eyebrow={t('week.eyebrow', { weekNumber })}
      title={query.data ? getProgramName(query.data.run.type) : t('title')}
    >
      <QueryView query={query} skeletonHeights={[112, 80, 220, 220]}>
        {(week) => week && <WeekGuide week={week} />}
      </QueryView>
    </Screen>
  );
}
