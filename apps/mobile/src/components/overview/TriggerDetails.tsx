import { getDaysPerBucket } from '@psolace/core/charts';
import { addDays } from '@psolace/core/dates';
import { getPresetRange } from '@psolace/core/overview';
import { listFlareDates, type SymptomEntry } from '@psolace/core/statistics';
import type { TriggerPattern } from '@psolace/core/triggers';
import { type ReactNode, useState } from 'react';

import { AppText } from '@/components/ui/AppText';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useToday } from '@/hooks/use-today';
import { useTranslation } from '@/hooks/use-translation';

import { ComparisonCard } from './ComparisonCard';
import { TriggerFinding } from './TriggerFinding';

const PRESETS = ['all', 'eightWeeks'] as const;

interface TriggerDetailsProps {
  pattern: TriggerPattern;
  /** The entries in which `pattern` was found. */
  entries: SymptomEntry[];
}

export function TriggerDetails({ pattern, entries }: TriggerDetailsProps): ReactNode {
  const { t } = useTranslation('triggers');
  const today = useToday();
  const [preset, setPreset] = useState<(typeof PRESETS)[number]>('all');
  const firstPairedDate = addDays(entries[0]?.date ?? today, pattern.lagDays);
  const range = getPresetRange(preset, today, firstPairedDate);
  // Weekly means cannot show a delay of a few days, so a long search also offers a daily view.
  const isAggregated = getDaysPerBucket({ startDate: firstPairedDate, endDate: today }) > 1;

  return (
    <>
      <TriggerFinding pattern={pattern} />
      {isAggregated && (
        <SegmentedControl
          label={t('rangePicker')}
          options={PRESETS.map((value) => ({ value, label: t(`ranges.${value}`) }))}
          value={preset}
          onChange={setPreset}
        />
      )}
      <ComparisonCard
        entries={entries}
        timeline={{ range, flareDates: listFlareDates(entries) }}
        defaultSelection={{ ...pattern, symptom: 'symptomScore' }}
      />
      <AppText variant="secondary" color="textSecondary">
        {t('method')}
      </AppText>
    </>
  );
}
