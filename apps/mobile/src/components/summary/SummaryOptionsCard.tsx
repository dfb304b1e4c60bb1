import type { DateRange } from '@psolace/core/dates';
import {
  hasSummaryRecords,
  SUMMARY_SECTIONS,
  type SummaryOptions,
  type SummaryRecords,
} from '@psolace/core/summary';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { formatPeriod } from '@/i18n/summary/format-summary';

import { PeriodSheet } from './PeriodSheet';
import { SectionsSheet } from './SectionsSheet';

interface SummaryOptionsCardProps {
  records: SummaryRecords;
  options: SummaryOptions;
  onChangeRange: (range: DateRange) => void;
}

export function SummaryOptionsCard({
  records,
  options,
  onChangeRange,
}: SummaryOptionsCardProps): ReactNode {
  const { t } = useTranslation('summary');
  const [openSheet, setOpenSheet] = useState<'period' | 'sections' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const hasRecords = hasSummaryRecords(records);
  const chosenPhotos = records.photos.filter(({ photo }) => options.photoIds.includes(photo.id));
  const omittedSections = SUMMARY_SECTIONS.filter((section) => !options.sections.includes(section))
    .map((section) => t(`sections.names.${section}`))
    .join(', ');

  return (
    <>
      <ListCard>
        <ListRow
          icon="calendar-outline"
          title={t('period.row')}
          subtitle={formatPeriod(records.range)}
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
          programRuns={records.programRuns}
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
