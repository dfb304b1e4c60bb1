import { isPresetTriggerTag, type PresetTriggerTag } from '@psolace/core/entries';
import type { TriggerPattern } from '@psolace/core/triggers';

import { formatNumber } from './format';
import { i18n } from './index';

const MEDICINE_TAG: PresetTriggerTag = 'new medicine';

/** Indexed by `lagDays`. */
const DELAY_NAMES = [
  'sameDay',
  'oneDay',
  'twoDays',
  'threeDays',
  'fourDays',
  'fiveDays',
  'sixDays',
  'oneWeek',
] as const;

function describeAmount(effectSize: number): string {
  const points = Math.round(Math.abs(effectSize) * 2) / 2;
  if (points === 0) return i18n.t('triggers:amounts.slight');
  if (points === 0.5) return i18n.t('triggers:amounts.half');
  return i18n.t('triggers:amounts.points', { count: points, points: formatNumber(points) });
}

function describeDelay(lagDays: number): string {
  const delayName = DELAY_NAMES[lagDays];
  if (delayName === undefined) return i18n.t('triggers:longDelay', { lagDays });
  return i18n.t(`triggers:delays.${delayName}`);
}

/** Names the kind of day that higher symptoms follow, so that no factor is ever called helpful. */
function describeFactorDay({ source, factor, effectSize }: TriggerPattern): string {
  if (source === 'tag') return i18n.t('triggers:days.tag', { tag: factor });
  if (factor === 'stress' || factor === 'alcoholUnits' || factor === 'smoked') {
    return i18n.t(`triggers:days.${factor}`);
  }
  return i18n.t(`triggers:days.${factor}.${effectSize < 0 ? 'less' : 'more'}`);
}

export function describeTriggerPattern(
  pattern: TriggerPattern,
  reader: 'patient' | 'doctor' = 'patient',
): string {
  return i18n.t(`triggers:sentences.${reader}`, {
    amount: describeAmount(pattern.effectSize),
    delay: describeDelay(pattern.lagDays),
    day: describeFactorDay(pattern),
  });
}

/** Any tag that the user typed can be the name of a medicine. */
export function getMedicineWarning({ source, factor }: TriggerPattern): string | null {
  if (source !== 'tag') return null;
  if (factor === MEDICINE_TAG) return i18n.t('triggers:medicineWarning');
  return isPresetTriggerTag(factor) ? null : i18n.t('triggers:ownTagWarning');
}
