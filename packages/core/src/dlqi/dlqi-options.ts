import type { DlqiAnswer, DlqiItem } from './dlqi-items';

const SCALE_OPTIONS = ['veryMuch', 'aLot', 'aLittle', 'notAtAll'] as const;

/** Item 7. Each "No" is combined with an answer to the follow-up question. */
const WORK_OPTIONS = ['yes', 'noALot', 'noALittle', 'noNotAtAll'] as const;

export const ANSWER_BY_OPTION = {
  veryMuch: 3,
  aLot: 2,
  aLittle: 1,
  notAtAll: 0,
  yes: 3,
  noALot: 2,
  noALittle: 1,
  noNotAtAll: 0,
  notRelevant: null,
} satisfies Record<string, DlqiAnswer>;

export type DlqiOption = keyof typeof ANSWER_BY_OPTION;

/** Returns the complete answers to `item`, highest score first. */
export function listDlqiOptions(item: DlqiItem): readonly DlqiOption[] {
  const options = item.id === 'work' ? WORK_OPTIONS : SCALE_OPTIONS;
  return item.allowsNotRelevant ? [...options, 'notRelevant'] : options;
}

/** Returns the option that was chosen for a stored `answer` to `item`. */
export function getDlqiOption(item: DlqiItem, answer: DlqiAnswer | undefined): DlqiOption {
  const option = listDlqiOptions(item).find((candidate) => ANSWER_BY_OPTION[candidate] === answer);
  if (!option) throw new RangeError(`answer is not a valid score of DLQI item "${item.id}"`);
  return option;
}
