import type { DateRange, LocalDate } from '@psolace/core/dates';
import {
  createUnscheduledItem,
  type DoseAnswer,
  type DoseItem,
  findScheduleShift,
  getDoseDateRange,
  getDoseItemKey,
  type ScheduleRevision,
  type ScheduleShift,
  type Treatment,
} from '@psolace/core/treatments';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { useToday } from '@/hooks/use-today';
import type { DoseFormData } from '@/services/treatments/doses';

import { useDeleteDose, useDoseFormData, useSaveDose } from './use-doses';

export interface DoseForm {
  query: UseQueryResult<DoseFormData>;
  dateRange: DateRange;
  answer: Required<DoseAnswer>;
  updateAnswer: (changes: Partial<DoseAnswer>) => void;
  changeDate: (date: LocalDate) => void;
  /** The item key of the scheduled dose that a new dose counts as. Null for an unscheduled one. */
  slotKey: string | null;
  selectSlot: (slotKey: string | null) => void;
  /** Set while the user is asked whether later dates move. */
  pendingShift: ScheduleShift | null;
  cancelShift: () => void;
  /** Saves the dose, or first sets `pendingShift`. */
  submitDose: () => void;
  saveDose: (scheduleRevision?: ScheduleRevision) => void;
  /** Undefined while there is no record. */
  removeDose?: () => void;
  isSaving: boolean;
  hasSaveError: boolean;
}

/** The state of the dose sheet. Without an `item`, it logs a new dose on a date of the user's. */
export function useDoseForm(
  treatment: Treatment,
  item: DoseItem | undefined,
  onSuccess: () => void,
): DoseForm {
  const today = useToday();
  const dateRange = getDoseDateRange(treatment, item?.dueDate ?? null, today);
  const storedDose = item?.dose ?? undefined;
  const [answer, setAnswer] = useState<Required<DoseAnswer>>({
    status: storedDose?.status ?? 'taken',
    date: item?.date ?? dateRange.endDate,
    injectionSite: storedDose?.injectionSite ?? null,
  });
  const [selectedSlotKey, setSelectedSlotKey] = useState<string | null>();
  const [pendingShift, setPendingShift] = useState<ScheduleShift | null>(null);
  const query = useDoseFormData(treatment, answer.date, storedDose?.id);
  const saveMutation = useSaveDose({ hasInlineError: true, onSuccess });
  const deleteMutation = useDeleteDose({ hasInlineError: true, onSuccess });

  const slot =
    selectedSlotKey === undefined
      ? query.data?.defaultSlot
      : query.data?.candidateSlots.find(
          (candidate) => getDoseItemKey(candidate) === selectedSlotKey,
        );
  const targetItem = item ?? { ...createUnscheduledItem(answer.date), ...slot };

  const saveDose = (scheduleRevision?: ScheduleRevision): void => {
    setPendingShift(null);
    saveMutation.mutate({ treatment, item: targetItem, answer, scheduleRevision });
  };

  const submitDose = (): void => {
    const dose = { dueDate: targetItem.dueDate, date: answer.date };
    const shift = findScheduleShift(treatment, dose, query.data?.dosesDueFromToday ?? [], today);
    if (shift && answer.status === 'taken' && answer.date !== storedDose?.date) {
      setPendingShift(shift);
    } else {
      saveDose();
    }
  };

  return {
    query,
    dateRange,
    answer,
    updateAnswer: (changes) => setAnswer({ ...answer, ...changes }),
    changeDate: (date) => {
      setAnswer({ ...answer, date });
      setSelectedSlotKey(undefined);
    },
    slotKey: slot ? getDoseItemKey(slot) : null,
    selectSlot: setSelectedSlotKey,
    pendingShift,
    cancelShift: () => setPendingShift(null),
    submitDose,
    saveDose,
    removeDose: storedDose && (() => deleteMutation.mutate(storedDose)),
    isSaving: saveMutation.isPending,
    hasSaveError: saveMutation.isError || deleteMutation.isError,
  };
}
