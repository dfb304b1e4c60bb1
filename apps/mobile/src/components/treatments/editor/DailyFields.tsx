import { SCHEDULE_RANGES } from '@psolace/core/treatments';
import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { NumberField } from '@/components/ui/NumberField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useTranslation } from '@/hooks/use-translation';

import type { ScheduleFieldsProps } from './schedule-fields-props';

export function DailyFields({ draft, invalidPaths, onChange }: ScheduleFieldsProps): ReactNode {
  const { t } = useTranslation('schedules');
  const range = SCHEDULE_RANGES.courseDayCount;
  return (
    <Card gap="lg">
      <SegmentedControl
        label={t('dosesPerDay')}
        options={[1, 2].map((count) => ({
          value: count,
          label: t('description.daily', { count }),
        }))}
        value={draft.dosesPerDay}
        onChange={(dosesPerDay) => onChange({ dosesPerDay })}
      />
      <SwitchRow
        title={t('fixedCourse')}
        subtitle={t('fixedCourseHint')}
        value={draft.hasFixedCourse}
        onChange={(hasFixedCourse) => onChange({ hasFixedCourse })}
      />
      {draft.hasFixedCourse && (
        <NumberField
          label={t('courseDayCount')}
          error={invalidPaths.includes('courseDayCount') ? t('rangeError', range) : undefined}
          range={range}
          value={draft.courseDayCount}
          onChange={(courseDayCount) => onChange({ courseDayCount })}
        />
      )}
    </Card>
  );
}
