import type { DateRange } from '@psolace/core/dates';
import { type DoctorSummary, SUMMARY_SECTIONS, type SummaryOptions } from '@psolace/core/summary';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { useTranslation } from '@/hooks/use-translation';
import { formatDateRange } from '@/i18n/format';
import type { SummaryData } from '@/services/summary/summary-records';

import { PeriodSheet } from './PeriodSheet';
import { SectionsSheet } from './SectionsSheet';

interface SummaryOptionsCardProps {
  data: SummaryData;
  options: SummaryOptions;
  summary: DoctorSummary | null;
  onChangeRange: (range: DateRange) => void;
}

export function SummaryOptionsCard({
  data: { records, hasRecords, allProgramRuns },
  options,
  summary,
  onChangeRange,
}: SummaryOptionsCardProps): ReactNode {
  const { t } = useTranslation('summary');
  const [openSheet, setOpenSheet] = useState<'period' | 'sections' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const chosenPhotos = summary?.photoGroups.flatMap((group) => group.photos) ?? [];
  const omittedSections = SUMMARY_SECTIONS.filter((section) => !options.sections.includes(section))
    .map((section) => t(`sections.names.${section}`))
    .join(', ');

  return (
    <>
      <ListCard>
        <ListRow
          icon="calendar-outline"
          title={t('period.row')}
          subtitle={formatDateRange(records.range)}
          onPress={() => setOpenSheet('period')}
        />
        {hasRecords && (
          <ListRow
            icon="chatbubble-ellipses-outline"
            title={t('details.title')}
            subtitle={t('details.topicCount', { count: options.topics.filter(Boolean).length })}
            onPress={() => router.navigate('/summary/details')}
          />
        )}
        {hasRecords && (
          <ListRow
            icon="images-outline"
            title={t('photos.row')}
            subtitle={t('photos.chosenCount', { count: chosenPhotos.length })}
            onPress={() =>
              router.navigate({ pathname: '/summary/photos', params: { ...records.range } })
            }
          />
        )}
        {hasRecords && (
          <ListRow
            icon="options-outline"
            title={t('sections.title')}
            subtitle={
              omittedSections
                ? t('sections.leftOut', { sections: omittedSections })
                : t('sections.allIncluded')
            }
            onPress={() => setOpenSheet('sections')}
          />
        )}
      </ListCard>
      {openSheet === 'period' && (
        <PeriodSheet
          range={records.range}
          programRuns={allProgramRuns}
          onChange={onChangeRange}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'sections' && (
        <SectionsSheet sections={options.sections} onClose={closeSheet} />
      )}
    </>
  );
}
