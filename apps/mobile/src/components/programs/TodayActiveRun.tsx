import { getRunProgress } from '@psolace/core/programs';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useToday } from '@/hooks/use-today';
import { useTranslation } from '@/hooks/use-translation';
import { getProgramName } from '@/i18n/describe-program';
import { guides } from '@/i18n/en/guides';
import type { CurrentProgram } from '@/services/programs/program-status';

import { DlqiSuggestionRow } from './DlqiSuggestionRow';
import { PROGRAM_ICONS } from './program-icons';
import { RunProgressBar } from './RunProgressBar';

export function TodayActiveRun({ run, dlqiSuggestion }: CurrentProgram): ReactNode {
  const { t } = useTranslation('programs');
  const { dayNumber, weekNumber } = getRunProgress(run, useToday());

  return (
    <Card>
      <ListRow
        icon={PROGRAM_ICONS[run.type]}
        title={getProgramName(run.type)}
        subtitle={t('progress', { weekNumber, dayNumber })}
        onPress={() => router.push('/programs')}
      />
      <RunProgressBar dayNumber={dayNumber} />
      {!run.readGuideWeeks.includes(weekNumber) && (
        <ListRow
          icon="book-outline"
          title={guides[run.type][weekNumber].title}
          subtitle={t('today.unreadGuide')}
          onPress={() => router.push(`/programs/runs/${run.id}/${weekNumber}`)}
        />
      )}
      {dlqiSuggestion && <DlqiSuggestionRow checkpoint={dlqiSuggestion} />}
    </Card>
  );
}
