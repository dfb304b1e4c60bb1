import type { TaskProgress } from '@psolace/core/programs';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Column } from '@/components/ui/Column';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Touchable } from '@/components/ui/Touchable';
import { useToday } from '@/hooks/use-today';
import { useTranslation } from '@/hooks/use-translation';
import type { ProgramWeek } from '@/services/programs/program-week';

import { describeTaskProgress, getTaskHref } from './task-details';

interface TaskRowProps {
  task: TaskProgress;
  week: ProgramWeek;
  /** True outside the current week, where new records would not count towards the task. */
  readOnly?: boolean;
}

export function TaskRow({ task, week, readOnly = false }: TaskRowProps): ReactNode {
  const { t } = useTranslation('programs');
  const today = useToday();
  const title = t(`tasks.${task.id}.title`);
  const subtitle = describeTaskProgress(task, week, today);
  const label = t(task.isComplete ? 'taskProgress.complete' : 'taskProgress.incomplete', { title });

  const openTask = (): void => {
    const href = getTaskHref(task, week, today);
    // The photo journal is a tab: pushing it would stack a second tab navigator.
    if (task.source === 'photos') router.dismissTo(href);
    else router.push(href);
  };

  const row = (
    <ListRow
      title={title}
      subtitle={subtitle}
      leading={
        <Icon
          name={task.isComplete ? 'checkmark-circle' : 'ellipse-outline'}
          size={26}
          color={task.isComplete ? 'primary' : 'inputBorder'}
        />
      }
      trailing={!readOnly && <Icon name="chevron-forward" size={20} color="textSecondary" />}
    />
  );

  return readOnly ? (
    <Column accessible role="group" aria-label={label} accessibilityHint={subtitle}>
      {row}
    </Column>
  ) : (
    <Touchable label={label} accessibilityHint={subtitle} onPress={openTask}>
      {row}
    </Touchable>
  );
}
