import { type DateRange, isDateInRange, type LocalDate } from '../dates';
import type { DailyEntry } from '../entries';
import { type Dose, listDoseSlots, type Treatment } from '../treatments';
import { getCheckpointRange } from './dlqi-suggestion';
import type { WeekNumber } from './program';
import type { ProgramRun } from './program-run';
import { getWeekRange } from './run-calendar';
import { listTaskIds, TASK_DEFINITIONS, type TaskDefinition, type TaskId } from './weekly-tasks';

type DatedRecords = readonly { date: LocalDate }[];

/** Records outside the evaluated week are ignored. */
export interface TaskRecords {
  entries: readonly DailyEntry[];
  photos: DatedRecords;
  notes: DatedRecords;
  dlqiResponses: DatedRecords;
  treatments: readonly Treatment[];
  doses: readonly Dose[];
}

interface TaskCounts {
  completedCount: number;
  /** 0 when the task is to record doses and none is due in the week. */
  requiredCount: number;
}

export interface TaskProgress extends TaskCounts {
  id: TaskId;
  source: TaskDefinition['source'];
  isComplete: boolean;
}

function countOccurrence(records: DatedRecords, range: DateRange): TaskCounts {
  const hasRecord = records.some((record) => isDateInRange(record.date, range));
  return { completedCount: Number(hasRecord), requiredCount: 1 };
}

function countTaskRecords(
  task: TaskDefinition,
  run: ProgramRun,
  weekNumber: WeekNumber,
  records: TaskRecords,
): TaskCounts {
  const weekRange = getWeekRange(run, weekNumber);
  switch (task.source) {
    case 'guide':
      return { completedCount: Number(run.readGuideWeeks.includes(weekNumber)), requiredCount: 1 };
    case 'photos':
    case 'notes':
      return countOccurrence(records[task.source], weekRange);
    case 'dlqi':
      return countOccurrence(records.dlqiResponses, getCheckpointRange(run, weekRange.endDate));
    case 'entries': {
      const answeredEntries = records.entries.filter(
        (entry) =>
          isDateInRange(entry.date, weekRange) &&
          task.fields.some((field) => entry[field] !== null),
      );
      return {
        completedCount: Math.min(answeredEntries.length, task.dayCount),
        requiredCount: task.dayCount,
      };
    }
    case 'doses': {
      // Only scheduled doses count, skipped ones included, so that the task never rewards a dose.
      const slots = records.treatments.flatMap((treatment) =>
        listDoseSlots(treatment, records.doses, weekRange),
      );
      return {
        completedCount: slots.filter((slot) => slot.dose !== null).length,
        requiredCount: slots.length,
      };
    }
  }
}

export function calculateTaskProgress(
  run: ProgramRun,
  weekNumber: WeekNumber,
  records: TaskRecords,
): TaskProgress[] {
  return listTaskIds(run.type, weekNumber).map((id) => {
    const task = TASK_DEFINITIONS[id];
    const counts = countTaskRecords(task, run, weekNumber, records);
    return {
      id,
      source: task.source,
      ...counts,
      isComplete: counts.completedCount === counts.requiredCount,
    };
  });
}
