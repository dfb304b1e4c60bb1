import { getRunProgress } from '@psolace/core/programs';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { Row } from '@/components/ui/Row';
import { Touchable } from '@/components/ui/Touchable';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { useToday } from '@/hooks/use-today';
import { useTranslation } from '@/hooks/use-translation';
import { describeLoggedDays, getProgramName } from '@/i18n/describe-program';
import { guides } from '@/i18n/en/guides';
import type { ProgramList } from '@/services/programs/program-status';

import { EndProgramButton } from './EndProgramButton';
import { RunProgressBar } from './RunProgressBar';
import { TaskRow } from './TaskRow';

export function ActiveRunCard({
  run,
  adherence,
  week,
}: NonNullable<ProgramList['active']>): ReactNode {
  const { t } = useTranslation('programs');
  const isLargeText = useIsLargeText();
  const Header = isLargeText ? Column : Row;
  const { dayNumber, weekNumber } = getRunProgress(run, useToday());
  const guide = guides[run.type][weekNumber];
  // A run that was just started would otherwise open with "0%".
  const hasAdherence = dayNumber > 1 || adherence.loggedDayCount > 0;

  return (
    <Card>
      <Header gap="sm" align="flex-start">
        <Column fill={!isLargeText}>
          <AppText role="heading" variant="heading">
            {getProgramName(run.type)}
          </AppText>
          <AppText variant="secondary" color="textSecondary">
            {t('progress', { weekNumber, dayNumber })}
          </AppText>
        </Column>
        {hasAdherence && (
          <Column accessible align={isLargeText ? 'flex-start' : 'flex-end'}>
            <AppText variant="title">{t('percent', { percent: adherence.percent })}</AppText>
            <AppText variant="caption" color="textSecondary">
              {t('adherence.title')}
            </AppText>
          </Column>
        )}
      </Header>
      <Column gap="sm">
        <RunProgressBar dayNumber={dayNumber} />
        {hasAdherence && (
          <AppText variant="caption" color="textSecondary">
            {describeLoggedDays(adherence)}
          </AppText>
        )}
      </Column>
      <Touchable
        label={`${t('week.current')}: ${guide.title}`}
        accessibilityHint={guide.summary}
        onPress={() => router.push(`/programs/runs/${run.id}/${weekNumber}`)}
      >
        <Card tone="primary" gap="xs">
          <AppText variant="label" color="textSecondary">
            {t('week.current')}
          </AppText>
          <AppText weight="semiBold">{guide.title}</AppText>
          <AppText variant="secondary" color="textSecondary">
            {guide.summary}
          </AppText>
        </Card>
      </Touchable>
      {week.tasks.map((task) => (
        <TaskRow key={task.id} task={task} week={week} />
      ))}
      <Column gap="sm">
        <Button
          variant="tonal"
          label={t('week.all')}
          onPress={() => router.push(`/programs/runs/${run.id}`)}
        />
        <EndProgramButton run={run} />
      </Column>
    </Card>
  );
}
