import { splitIntoChunks } from '@psolace/core/collections';
import { type PhotoGroup, SUMMARY_MAX_PHOTO_COUNT } from '@psolace/core/summary';
import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/Column';
import { Row } from '@/components/ui/Row';
import { SCREEN_PADDING } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { spacing } from '@/constants/layout';
import { useOnForeground } from '@/hooks/use-on-foreground';
import { useTranslation } from '@/hooks/use-translation';
import { describePhotoGroup } from '@/i18n/summary/describe-photo-group';

import { PhotoChoice } from './PhotoChoice';

const COLUMN_INDEXES = [0, 1, 2];

interface PhotoChoiceListProps {
  groups: PhotoGroup[];
  chosenIds: string[];
  onToggle: (photoId: string) => void;
}

function listRows(groups: PhotoGroup[]): (PhotoGroup & { isFirstOfGroup: boolean })[] {
  return groups.flatMap(({ bodyPoint, photos }) =>
    splitIntoChunks(photos, COLUMN_INDEXES.length).map((rowPhotos, rowIndex) => ({
      bodyPoint,
      photos: rowPhotos,
      isFirstOfGroup: rowIndex === 0,
    })),
  );
}

export function PhotoChoiceList({ groups, chosenIds, onToggle }: PhotoChoiceListProps): ReactNode {
  const { t } = useTranslation('summary');
  const rows = useMemo(() => listRows(groups), [groups]);
  const [showsPrivatePhotos, setShowsPrivatePhotos] = useState(false);
  useOnForeground(() => setShowsPrivatePhotos(false));

  return (
    <FlashList
      data={rows}
      contentContainerStyle={SCREEN_PADDING}
      ListHeaderComponent={
        <Column gap="sm">
          <AppText color="textSecondary">{t('photos.intro')}</AppText>
          {groups.some(({ bodyPoint }) => bodyPoint.isPrivate) && (
            <SwitchRow
              title={t('photos.showPrivate')}
              value={showsPrivatePhotos}
              onChange={setShowsPrivatePhotos}
            />
          )}
        </Column>
      }
      renderItem={({ item: row }) => (
        <Column gap="md" style={styles.row}>
          {row.isFirstOfGroup && <Section title={describePhotoGroup(row)} />}
          <Row align="flex-start">
            {COLUMN_INDEXES.map((index) => {
              const photo = row.photos[index];
              return (
                <Column key={index} fill>
                  {photo && (
                    <PhotoChoice
                      photo={photo}
                      spotName={describePhotoGroup(row)}
                      isCovered={row.bodyPoint.isPrivate && !showsPrivatePhotos}
                      isChosen={chosenIds.includes(photo.id)}
                      isLimitReached={chosenIds.length === SUMMARY_MAX_PHOTO_COUNT}
                      onPress={() => onToggle(photo.id)}
                    />
                  )}
                </Column>
              );
            })}
          </Row>
        </Column>
      )}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: spacing.md },
});
