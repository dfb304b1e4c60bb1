import type { DiaryAdherence, ProgramType } from '@psolace/core/programs';

import { i18n } from '@/i18n';

export function getProgramName(type: ProgramType): string {
  return i18n.t(`programs:types.${type}.name`);
}

export function describeLoggedDays({ loggedDayCount, elapsedDayCount }: DiaryAdherence): string {
  return i18n.t('programs:adherence.days', { loggedDayCount, count: elapsedDayCount });
}

/** Names the diary and its days, because a doctor reads "adherence" alone as medicine taken. */
export function describeAdherence(adherence: DiaryAdherence): string {
  return i18n.t('programs:adherence.summary', {
    percent: adherence.percent,
    days: describeLoggedDays(adherence),
  });
}
