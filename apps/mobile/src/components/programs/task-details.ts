import type { LocalDate } from '@psolace/core/dates';
import type { TaskId, TaskProgress } from '@psolace/core/programs';
import type { Href } from 'expo-router';

import type { EntrySectionName } from '@/hooks/entries/use-target-section';
import { i18n } from '@/i18n';
import { formatDay } from '@/i18n/format';
import type { ProgramWeek } from '@/services/programs/program-week';

/** The section of Daily Entry that holds each task's questions. */
const TASK_SECTIONS: Partial<Record<TaskId, EntrySectionName>> = {
  countHandprints: 'skinQuestions',
  markSites: 'skinQuestions',
  checkJoints: 'jointQuestions',
  logHeelsAndBack: 'jointQuestions',
  logStiffness: 'jointQuestions',
  logFatigue: 'jointQuestions',
  logSleep: 'wellbeing',
  logStress: 'wellbeing',
  logExercise: 'lifestyle',
  logLifestyle: 'lifestyle',
};

export function getTaskHref(task: TaskProgress, week: ProgramWeek, today: LocalDate): Href {
  switch (task.source) {
    case 'guide':
      return `/programs/runs/${week.run.id}/${week.weekNumber}`;
    case 'entries':
      return {
        pathname: '/entry/[date]',
        params: { date: today, section: TASK_SECTIONS[task.id] },
      };
    case 'photos':
      return { pathname: '/photos', params: { bodyPointId: week.latestPhoto?.bodyPoint.id } };
    case 'notes':
      return '/notes/new';
    case 'dlqi':
      return task.isComplete ? '/dlqi' : '/dlqi/questionnaire';
    case 'doses':
      return '/treatments';
  }
}

export function describeTaskProgress(
  { id, source, completedCount, requiredCount }: TaskProgress,
  { latestPhoto }: ProgramWeek,
  today: LocalDate,
): string {
  const hint = i18n.t(`programs:tasks.${id}.hint`);
  if (source === 'entries' && requiredCount > 1) {
    return i18n.t('programs:taskProgress.days', { completedCount, requiredCount, hint });
  }
  if (source === 'doses' && requiredCount > 0) {
    return i18n.t('programs:taskProgress.doses', { completedCount, requiredCount });
  }
  if (source === 'photos' && latestPhoto) {
    const { label } = latestPhoto.bodyPoint;
    const date = formatDay(latestPhoto.photo.date, today);
    return label
      ? i18n.t('programs:taskProgress.lastPhotoOfSpot', { label, date })
      : i18n.t('programs:taskProgress.lastPhoto', { date });
  }
  return hint;
}
