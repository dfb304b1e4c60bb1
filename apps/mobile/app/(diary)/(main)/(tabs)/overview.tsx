import {
  getDefaultPreset,
  getPresetRange,
  MIN_CHART_ENTRY_COUNT,
  RANGE_PRESETS,
  type RangePreset,
} from '@psolace/core/overview';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { OverviewCharts } from '@/components/overview/OverviewCharts';
import { OverviewEmptyState } from '@/components/overview/OverviewEmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useOverview } from '@/hooks/overview/use-chart-queries';
import { useToday } from '@/hooks/use-today';
import { useTranslation } from '@/hooks/use-translation';
import { formatAxisRange } from '@/i18n/describe-chart-labels';

export default function OverviewScreen(): ReactNode {
  const { t } = useTranslation('overview');
  const today = useToday();
  const [selectedPreset, setSelectedPreset] = useState<RangePreset | null>(null);
  const query = useOverview(selectedPreset);
  const preset = selectedPreset ?? query.data?.preset ?? getDefaultPreset(today, null);

  return (
    <Screen
      navigation="none"
      eyebrow={formatAxisRange(query.data?.range ?? getPresetRange(preset, today, null))}
      title={t('title')}
      headerAction={
        <IconButton
          icon="calendar-outline"
          label={t('openCalendar')}
          onPress={() => router.push('/calendar')}
        />
      }
    >
      <SegmentedControl
        label={t('rangePicker')}
        options={RANGE_PRESETS.map((value) => ({ value, label: t(`ranges.${value}`) }))}
        value={preset}
        onChange={setSelectedPreset}
      />
      <QueryView query={query} skeletonHeights={[76, 340, 300]}>
        {(data) =>
          data.entries.length < MIN_CHART_ENTRY_COUNT ? (
            <OverviewEmptyState data={data} onShowAll={() => setSelectedPreset('all')} />
          ) : (
            <OverviewCharts data={data} />
          )
        }
      </QueryView>
    </Screen>
  );
}
