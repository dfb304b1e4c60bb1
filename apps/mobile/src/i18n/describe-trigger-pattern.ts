import { isPresetTriggerTag, type PresetTriggerTag } from '@psolace/core/entries';
import type { TriggerPattern } from '@psolace/core/triggers';
import type { TFunction } from 'i18next';

const MEDICINE_TAG: PresetTriggerTag = 'new medicine';
const NAMED_LAG_DAYS = [0, 1, 2, 3, 4, 5, 6, 7] as const;

function describeAmount(effectSize: number, t: TFunction): string {
  const points = Math.round(Math.abs(effectSize) * 2) / 2;
  if (points === 0) return t('triggers:amounts.slight');
  if (points === 0.5) return t('triggers:amounts.half');
  return t('triggers:amounts.points', { count: points });
}

function describeDelay(lagDays: number, t: TFunction): string {
  const namedLagDays = NAMED_LAG_DAYS[lagDays];
  if (namedLagDays === undefined) return t('triggers:longDelay', { lagDays });
  return t(`triggers:delays.${namedLagDays}`);
}

/** Names the kind of day that higher symptoms follow, so that no factor is ever called helpful. */
function describeDay({ source, factor, effectSize }: TriggerPattern, t: TFunction): string {
  if (source === 'tag') return t('triggers:days.tag', { tag: factor });
  if (factor === 'stress' || factor === 'alcoholUnits' || factor === 'smoked') {
    return t(`triggers:days.${factor}`);
  }
  return t(`triggers:days.${factor}.${effectSize < 0 ? 'less' : 'more'}`);
}

export function describeTriggerPattern(
  pattern: TriggerPattern,
  t: TFunction,
  reader: 'patient' | 'doctor' = 'patient',
): string {
  return t(`triggers:sentences.${reader}`, {
    amount: describeAmount(pattern.effectSize, t),
    delay: describeDelay(pattern.lagDays, t),
    day: describeDay(pattern, t),
  });
}

/** Any tag that the user typed can be the name of a medicine. */
export function getMedicineWarning(
  { source, factor }: TriggerPattern,
  t: TFunction,
): string | null {
  if (source !== 'tag') return null;
  if (factor === MEDICINE_TAG) return t('triggers:medicineWarning');
  return isPresetTriggerTag(factor) ? null : t('triggers:ownTagWarning');
}
