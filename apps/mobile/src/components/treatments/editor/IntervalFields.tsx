import { SCHEDULE_RANGES } from '@psolace/core/treatments';
import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { ChipField } from '@/components/ui/ChipField';
import { NumberField } from '@/components/ui/NumberField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { toggleItem } from '@/components/ui/toggle-item';
import { useTranslation } from '@/hooks/use-translation';
import { formatNumber } from '@/i18n/format';

import type { ScheduleFieldsProps } from './schedule-fields-props';

const LAST_LOADING_WEEK = 16;
const WEEK_CHIP_WIDTH = 56;
const INTERVAL_UNITS = ['weeks', 'days'] as const;
const INTERVAL_RANGES = {
  weeks: SCHEDULE_RANGES.weekCount,
  days: SCHEDULE_RANGES.intervalDayCount,
};

export function IntervalFields({ draft, invalidPaths, onChange }: ScheduleFieldsProps): ReactNode {
  const { t } = useTranslation('schedules');
  const range = INTERVAL_RANGES[draft.intervalUnit];
  return (
    <Card gap="lg">
      <SegmentedControl
        label={t('intervalUnit')}
        options={INTERVAL_UNITS.map((value) => ({ value, label: t(`intervalUnits.${value}`) }))}
        value={draft.intervalUnit}
        onChange={(intervalUnit) => onChange({ intervalUnit })}
      />
      <NumberField
        label={t(`intervalCount.${draft.intervalUnit}`)}
        error={invalidPaths.includes('intervalDayCount') ? t('rangeError', range) : undefined}
        range={range}
        value={draft.intervalCount}
        onChange={(intervalCount) => onChange({ intervalCount })}
      />
      <SwitchRow
        title={t('loadingDoses')}
        subtitle={t('loadingDosesHint')}
        value={draft.hasLoadingDoses}
        onChange={(hasLoadingDoses) => onChange({ hasLoadingDoses })}
      />
      {draft.hasLoadingDoses && (
        <ChipField
          role="checkbox"
          label={t('loadingWeeks')}
          hint={t('loadingWeeksHint')}
          options={Array.from({ length: LAST_LOADING_WEEK + 1 }, (_, week) => ({
            value: week,
            label: formatNumber(week),
            accessibilityLabel: t('loadingWeek', { week }),
            disabled: week === 0,
          }))}
          minChipWidth={WEEK_CHIP_WIDTH}
          checkedValues={[0, ...draft.loadingWeeks]}
          onPress={(week) => onChange({ loadingWeeks: toggleItem(draft.loadingWeeks, week) })}
        />
      )}
    </Card>
  );
}
