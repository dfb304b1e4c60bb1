import { isDateInRange } from '@psolace/core/dates';
import { getWeekRange } from '@psolace/core/programs';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useGuideReadTracking } from '@/hooks/programs/use-program-mutations';
import { useToday } from '@/hooks/use-today';
import { useTranslation } from '@/hooks/use-translation';
import { guides } from '@/i18n/en/guides';
import { formatDateRange } from '@/i18n/format';
import type { ProgramWeek } from '@/services/programs/program-week';

import { GuideArticle } from './GuideArticle';
import { GUIDE_ICONS } from './program-icons';
import { TaskRow } from './TaskRow';

export function WeekGuide({ week }: { week: ProgramWeek }): ReactNode {
  const { t } = useTranslation(['programs', 'help']);
  const { run, weekNumber, tasks } = week;
  const weekRange = getWeekRange(run, weekNumber);
  const isCurrentWeek = isDateInRange(useToday(), weekRange);
  const tasksTitle = isCurrentWeek
    ? t('week.tasks')
    : t('week.otherTasks', { range: formatDateRange(weekRange, 'dayMonth') });
  useGuideReadTracking(run, weekNumber);

  return (
    <>
      <GuideArticle guide={guides[run.type][weekNumber]} icon={GUIDE_ICONS[run.type][weekNumber]} />
      {run.status === 'active' && (
        <Section title={tasksTitle}>
          <ListCard>
            {tasks
              .filter((task) => task.source !== 'guide')
              .map((task) => (
                <TaskRow key={task.id} task={task} week={week} readOnly={!isCurrentWeek} />
              ))}
          </ListCard>
        </Section>
      )}
      <ListCard>
        <ListRow
          icon="help-buoy-outline"
          title={t('help:title')}
          onPress={() => router.push('/help')}
        />
      </ListCard>
      <AppText variant="caption" color="textSecondary" align="center">
        {t('week.disclaimer')}
      </AppText>
    </>
  );
}
