import type { LocalDate } from '@psolace/core/dates';
import {
  type HighImpactSite,
  isPresetTriggerTag,
  type JointId,
  parseJointId,
} from '@psolace/core/entries';

import { formatDate, formatScore } from './format';
import { i18n } from './index';

/** "Right knee" */
export function describeJoint(jointId: JointId): string {
  const { side, name } = parseJointId(jointId);
  return i18n.t('entry:jointName', {
    side: i18n.t(`entry:sides.${side}`),
    joint: i18n.t(`entry:joints.${name}`).toLowerCase(),
  });
}

/** "Scalp, Nails", or "None". */
export function describeHighImpactSites(sites: readonly HighImpactSite[]): string {
  if (sites.length === 0) return i18n.t('entry:noSites');
  return sites.map((site) => i18n.t(`entry:highImpactSites.${site}`)).join(', ');
}

export function describeTriggerTag(tag: string): string {
  if (isPresetTriggerTag(tag)) return i18n.t(`entry:tags.presets.${tag}`);
  return tag.charAt(0).toUpperCase() + tag.slice(1);
}

/** What a screen reader announces for a day. `score` is null for an unlogged day. */
export function describeDay(date: LocalDate, score: number | null, isFlare: boolean): string {
  const dateText = formatDate(date, 'longDay');
  if (score === null) return i18n.t('entry:day.unlogged', { date: dateText });
  return i18n.t(isFlare ? 'entry:day.flare' : 'entry:day.logged', {
    date: dateText,
    score: formatScore(score),
  });
}
