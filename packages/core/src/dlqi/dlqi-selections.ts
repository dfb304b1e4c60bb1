import type { LocalDate } from '../dates';
import { DLQI_ITEMS, type DlqiAnswer, type DlqiItemId } from './dlqi-items';
import { ANSWER_BY_OPTION, type DlqiOption } from './dlqi-options';

/** `no` is item 7 answered "No" while its follow-up question is still blank. */
export type DlqiSelection = DlqiOption | 'no';

/** A questionnaire being filled in. A blank item has no key. */
export type DlqiSelections = Partial<Record<DlqiItemId, DlqiSelection>>;

export interface DlqiDraft {
  startDate: LocalDate;
  selections: DlqiSelections;
}

export function isCompleteSelection(selection: DlqiSelection | undefined): selection is DlqiOption {
  return selection !== undefined && selection !== 'no';
}

function listCompleteSelections(selections: DlqiSelections): DlqiOption[] {
  return DLQI_ITEMS.map((item) => selections[item.id]).filter(isCompleteSelection);
}

export function countAnsweredItems(selections: DlqiSelections): number {
  return listCompleteSelections(selections).length;
}

/** Returns the index of the first unanswered item, or of the last item when all are answered. */
export function getResumeIndex(selections: DlqiSelections): number {
  const index = DLQI_ITEMS.findIndex((item) => !isCompleteSelection(selections[item.id]));
  return index === -1 ? DLQI_ITEMS.length - 1 : index;
}

/** Returns the ten answers to store, or null while any item is unanswered. */
export function toDlqiAnswers(selections: DlqiSelections): DlqiAnswer[] | null {
  const options = listCompleteSelections(selections);
  if (options.length < DLQI_ITEMS.length) return null;
  return options.map((option) => ANSWER_BY_OPTION[option]);
}
