import type { DateRange } from '@psolace/core/dates';
import { SUMMARY_MAX_PHOTO_COUNT, togglePhotoChoice } from '@psolace/core/summary';
import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { usePhotosInRange } from '@/hooks/summary/use-photos-in-range';
import { useSummaryOptions, useUpdateSummaryOptions } from '@/hooks/summary/use-summary-options';
import { useTranslation } from '@/hooks/use-translation';
import { navigateBack } from '@/services/navigation';

import { PhotoChoiceList } from './PhotoChoiceList';

export function PhotoChoiceScreen({ range }: { range: DateRange }): ReactNode {
  const { t } = useTranslation(['summary', 'common']);
  const photosQuery = usePhotosInRange(range);
  const optionsQuery = useSummaryOptions();
  const updateOptions = useUpdateSummaryOptions();
  const groups = photosQuery.data ?? [];
  const offeredIds = groups.flatMap((group) => group.photos.map(({ id }) => id));
  const chosenIds = optionsQuery.data?.photoIds.filter((id) => offeredIds.includes(id)) ?? [];
  const hasList = optionsQuery.isSuccess && groups.length > 0;

  function togglePhoto(photoId: string): void {
    updateOptions(({ photoIds }) => ({
      photoIds: togglePhotoChoice(photoIds, photoId, offeredIds),
    }));
  }

  return (
    <Screen
      eyebrow={t('photos.chosenCount', { count: chosenIds.length })}
      title={t('photos.title')}
      scrollable={!hasList}
      footer={
        <>
          {chosenIds.length === SUMMARY_MAX_PHOTO_COUNT && (
            <AppText variant="secondary" color="textSecondary">
              {t('photos.limit', { max: SUMMARY_MAX_PHOTO_COUNT })}
            </AppText>
          )}
          <Button label={t('common:done')} onPress={navigateBack} />
        </>
      }
    >
      <QueryView<unknown>
        query={photosQuery.isSuccess ? optionsQuery : photosQuery}
        skeletonHeights={[44, 170, 170]}
      >
        {() =>
          hasList ? (
            <PhotoChoiceList groups={groups} chosenIds={chosenIds} onToggle={togglePhoto} />
          ) : (
            <EmptyState
              icon="images-outline"
              title={t('photos.emptyTitle')}
              message={t('photos.emptyMessage')}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
