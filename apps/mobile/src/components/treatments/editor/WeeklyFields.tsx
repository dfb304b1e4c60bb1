import { SCHEDULE_RANGES } from '@psolace/core/treatments';
import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { ChipField } from '@/components/ui/ChipField';
import { NumberField } from '@/components/ui/NumberField';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { toggleItem } from '@/components/ui/toggle-item';
import { useTranslation } from '@/hooks/use-translation';
import { listWeekdayNames } from '@/i18n/describe-schedule';

import type { ScheduleFieldsProps } from './schedule-fields-props';

const WEEKDAY_CHIP_WIDTH = 72;

export function WeeklyFields({ draft, invalidPaths, onChange }: ScheduleFieldsProps): ReactNode {
  const { t } = useTranslation('schedules');
  const range = SCHEDULE_RANGES.weekCount;
  return (
    <Card gap="lg">
      <WeekdayField
        label={t('weekdaysLabel')}
        isInvalid={invalidPaths.includes('weekdays')}
        weekdays={draft.weekdays}
        onChange={(weekdays) => onChange({ weekdays })}
      />
      <SwitchRow
        title={t('laterPhase')}
        subtitle={t('laterPhaseHint')}
        value={draft.hasLaterPhase}
        onChange={(hasLaterPhase) => onChange({ hasLaterPhase })}
      />
      {draft.hasLaterPhase && (
        <>
          <NumberField
            label={t('afterWeekCount')}
            error={
              invalidPaths.includes('laterPhase.afterWeekCount')
                ? t('rangeError', range)
                : undefined
            }
            range={range}
            value={draft.afterWeekCount}
            onChange={(afterWeekCount) => onChange({ afterWeekCount })}
          />
          <WeekdayField
            label={t('laterWeekdays')}
            isInvalid={invalidPaths.includes('laterPhase.weekdays')}
            weekdays={draft.laterWeekdays}
            onChange={(laterWeekdays) => onChange({ laterWeekdays })}
          />
        </>
      )}
    </Card>
  );
}

interface WeekdayFieldProps {
  label: string;
  isInvalid: boolean;
  weekdays: number[];
  onChange: (weekdays: number[]) => void;
}

function WeekdayField({ label, isInvalid, weekdays, onChange }: WeekdayFieldProps): ReactNode {
  const { t } = useTranslation('schedules');
  return (
    <ChipField
      role="checkbox"
      label={label}
      error={isInvalid ? t('weekdaysError') : undefined}
      options={listWeekdayNames().map(({ weekday, name, shortName }) => ({
        value: weekday,
        label: shortName,
        accessibilityLabel: name,
      }))}
      minChipWidth={WEEKDAY_CHIP_WIDTH}
      checkedValues={weekdays}
      onPress={(weekday) => onChange(toggleItem(weekdays, weekday))}
    />
  );
}
