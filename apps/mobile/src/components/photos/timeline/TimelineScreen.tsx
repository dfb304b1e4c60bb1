import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import { type ReactNode, useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Screen, SCREEN_PADDING } from '@/components/ui/Screen';
import { spacing } from '@/constants/layout';
import type { ScoredPhoto } from '@/db/repositories/photos';
import type { Timeline } from '@/hooks/photos/use-body-points';
import { usePhotoCover } from '@/hooks/photos/use-photo-cover';
import { useTranslation } from '@/hooks/use-translation';
import { describeBodyPoint } from '@/i18n/describe-photo';

import { BodyPointActions } from '../BodyPointActions';
import { CoverNotice } from '../CoverNotice';
import { DeletePointSheet } from './DeletePointSheet';
import { EditPointSheet } from './EditPointSheet';
import { TimelineRow } from './TimelineRow';

export function TimelineScreen({ bodyPoint, photos }: Timeline): ReactNode {
  const { t } = useTranslation('photos');
  const [openSheet, setOpenSheet] = useState<'edit' | 'delete'>();
  const cover = usePhotoCover(bodyPoint);
  const closeSheet = (): void => setOpenSheet(undefined);
  // Memoized, so that a sheet or a change of focus renders no row.
  const renderPhoto = useCallback<ListRenderItem<ScoredPhoto>>(
    ({ item }) => <TimelineRow photo={item} cover={cover} />,
    [cover],
  );

  return (
    <Screen
      scrollable={photos.length === 0}
      eyebrow={t('photoCount', { count: photos.length })}
      title={describeBodyPoint(bodyPoint)}
      headerAction={
        <Row>
          <IconButton
            icon="create-outline"
            label={t('spot.edit')}
            onPress={() => setOpenSheet('edit')}
          />
          <IconButton
            icon="trash-outline"
            label={t('spot.delete')}
            onPress={() => setOpenSheet('delete')}
          />
        </Row>
      }
      footer={<BodyPointActions bodyPoint={bodyPoint} photoCount={photos.length} />}
    >
      {photos.length === 0 ? (
        <EmptyState
          icon="images-outline"
          title={t('spot.emptyTitle')}
          message={t('spot.emptyMessage')}
        />
      ) : (
        <FlashList
          data={photos}
          keyExtractor={(photo) => photo.id}
          renderItem={renderPhoto}
          // A new photo is inserted at the top, where it must be visible.
          maintainVisibleContentPosition={{ disabled: true }}
          ListHeaderComponent={bodyPoint.isPrivate ? CoverNotice : null}
          ListHeaderComponentStyle={styles.header}
          contentContainerStyle={SCREEN_PADDING}
        />
      )}
      <EditPointSheet
        key={bodyPoint.updatedAt}
        visible={openSheet === 'edit'}
        bodyPoint={bodyPoint}
        onClose={closeSheet}
      />
      {openSheet === 'delete' && (
        <DeletePointSheet
          bodyPointId={bodyPoint.id}
          photoCount={photos.length}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.md },
});
