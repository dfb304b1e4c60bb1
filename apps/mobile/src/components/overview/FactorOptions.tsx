import type { DateRange } from '@psolace/core/dates';
import {
  type FactorSeriesName,
  LIFESTYLE_SERIES_NAMES,
  PROGRAM_SERIES_NAMES,
  WELLBEING_SERIES_NAMES,
} from '@psolace/core/statistics';
import type { ReactNode } from 'react';

import { getSeriesLabel } from '@/components/charts/chart-content';
import { Section } from '@/components/ui/Section';
import { useTagsInRange } from '@/hooks/overview/use-chart-queries';
import { useTranslation } from '@/hooks/use-translation';
import { describeTriggerTag } from '@/i18n/describe-entry';

import { OptionChips } from './OptionChips';

const ANSWER_GROUPS = {
  wellbeing: WELLBEING_SERIES_NAMES,
  lifestyle: LIFESTYLE_SERIES_NAMES,
  program: PROGRAM_SERIES_NAMES,
};

interface AnswerOptionsProps {
  groups: readonly (keyof typeof ANSWER_GROUPS)[];
  value: FactorSeriesName | null;
  onChange: (name: FactorSeriesName) => void;
}

export function AnswerOptions({ groups, value, onChange }: AnswerOptionsProps): ReactNode {
  const { t } = useTranslation('overview');
  return groups.map((group) => (
    <Section key={group} title={t(`factorGroups.${group}`)}>
      <OptionChips
        label={t(`factorGroups.${group}`)}
        options={ANSWER_GROUPS[group]}
        getLabel={getSeriesLabel}
        value={value}
        onChange={onChange}
      />
    </Section>
  ));
}

interface TagOptionsProps {
  range: DateRange;
  value: string | null;
  onChange: (tag: string) => void;
}

export function TagOptions({ range, value, onChange }: TagOptionsProps): ReactNode {
  const { t } = useTranslation('overview');
  const { data: tags = [] } = useTagsInRange(range);
  if (tags.length === 0) return null;
  return (
    <Section title={t('factorGroups.tags')}>
      <OptionChips
        label={t('factorGroups.tags')}
        options={tags}
        getLabel={describeTriggerTag}
        value={value}
        onChange={onChange}
      />
    </Section>
  );
}
