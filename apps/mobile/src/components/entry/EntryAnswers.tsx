import { type DailyEntry, LIFESTYLE_FIELDS, MEASURE_RANGES } from '@psolace/core/entries';
import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/ListCard';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { useTranslation } from '@/hooks/use-translation';
import { describeHighImpactSites, describeJoint, describeTriggerTag } from '@/i18n/describe-entry';
import { formatNumber } from '@/i18n/format';

const FIELD_NAMES = [
  'jointSwelling',
  'swollenJoints',
  'nailChanges',
  'bodySurfaceAreaPercent',
  'highImpactSites',
  'morningStiffnessMinutes',
  'fatigue',
  'dactylitis',
  'heelPain',
  'lowBackPain',
  'sideEffects',
  'mood',
  ...LIFESTYLE_FIELDS,
  'dietNote',
  'triggerTags',
  'note',
] as const;

/** Every answered field of `entry` other than the five symptoms. */
export function EntryAnswers({ entry }: { entry: DailyEntry }): ReactNode {
  const { t } = useTranslation(['entry', 'common']);
  const formatRating = (name: keyof typeof MEASURE_RANGES): string | null => {
    const value = entry[name];
    return value === null ? null : t('common:valueOfMax', { value, max: MEASURE_RANGES[name].max });
  };
  const answers = {
    ...entry,
    fatigue: formatRating('fatigue'),
    mood: formatRating('mood'),
    stress: formatRating('stress'),
    sleepQuality: formatRating('sleepQuality'),
    swollenJoints: entry.swollenJoints.map(describeJoint).join(', '),
    triggerTags: entry.triggerTags.map(describeTriggerTag).join(', '),
    highImpactSites: entry.highImpactSites && describeHighImpactSites(entry.highImpactSites),
  };

  const formatAnswer = (answer: string | number | boolean | null): string | null => {
    if (typeof answer === 'boolean') return t(answer ? 'common:yes' : 'common:no');
    return typeof answer === 'number' ? formatNumber(answer) : answer;
  };

  return (
    <Section title={t('sections.answers')}>
      <ListCard>
        {FIELD_NAMES.filter((name) => formatAnswer(answers[name])).map((name) => (
          <Row key={name} accessible justify="space-between" wrap>
            <AppText color="textSecondary">{t(`fields.${name}`)}</AppText>
            <AppText weight="medium">{formatAnswer(answers[name])}</AppText>
          </Row>
        ))}
      </ListCard>
    </Section>
  );
}
