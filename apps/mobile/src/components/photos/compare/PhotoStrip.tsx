import type { Photo } from '@psolace/core/photos';
import { type ReactElement, type ReactNode, useState } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Section } from '@/components/ui/Section';
import { Touchable } from '@/components/ui/Touchable';
import { radii, spacing } from '@/constants/layout';
import type { PhotoCover } from '@/hooks/photos/use-photo-cover';
import { type Theme, useStyles } from '@/hooks/use-theme';
import { formatPhotoDateTime } from '@/i18n/describe-photo';
import { formatDate } from '@/i18n/format';

import { PhotoThumbnail } from '../PhotoThumbnail';

const THUMBNAIL_SIZE = 68;
const ITEM_MIN_WIDTH = 84;
/** The width of the longest day and month, with margins, at a font scale of 1. */
const DATE_WIDTH = 54;

interface PhotoStripProps {
  title: string;
  /** Oldest first. */
  photos: Photo[];
  selectedPhoto: Photo;
  cover: PhotoCover;
  onSelect: (photo: Photo) => void;
}

/** A horizontal list of thumbnails, which starts scrolled to `selectedPhoto`. */
export function PhotoStrip({
  title,
  photos,
  selectedPhoto,
  cover,
  onSelect,
}: PhotoStripProps): ReactNode {
  const styles = useStyles(createStyles);
  const { width, fontScale } = useWindowDimensions();
  const itemWidth = Math.max(ITEM_MIN_WIDTH, Math.ceil(DATE_WIDTH * fontScale));
  const visibleCount = Math.floor((width - 2 * (spacing.lg - spacing.xs)) / itemWidth);
  const selectedIndex = photos.findIndex((photo) => photo.id === selectedPhoto.id);
  const [initialIndex] = useState(
    Math.max(0, Math.min(selectedIndex - 1, photos.length - visibleCount)),
  );

  function renderPhoto({ item: photo }: { item: Photo }): ReactElement {
    const isSelected = photo.id === selectedPhoto.id;
    return (
      <Touchable
        role="radio"
        label={`${title}, ${formatPhotoDateTime(photo)}`}
        aria-checked={isSelected}
        onPress={() => {
          cover.revealPhotos();
          onSelect(photo);
        }}
        style={[styles.item, { width: itemWidth }]}
      >
        <View style={[styles.outline, isSelected && styles.selectedOutline]}>
          <PhotoThumbnail photo={photo} isCovered={cover.isCovered} style={styles.thumbnail} />
        </View>
        <AppText
          variant="caption"
          weight="medium"
          color={isSelected ? 'primary' : 'textSecondary'}
          align="center"
        >
          {`${formatDate(photo.date, 'dayMonth')}\n${photo.date.slice(0, 4)}`}
        </AppText>
      </Touchable>
    );
  }

  return (
    <Section title={title}>
      <View role="radiogroup" aria-label={title} style={styles.strip}>
        {/* FlashList would render the items on the way to `initialIndex`. */}
        <FlatList
          horizontal
          showsHorizontalScrollIndicator={false}
          data={photos}
          keyExtractor={(photo) => photo.id}
          renderItem={renderPhoto}
          getItemLayout={(_photos, index) => ({
            index,
            length: itemWidth,
            offset: index * itemWidth,
          })}
          initialScrollIndex={initialIndex}
          initialNumToRender={visibleCount + 1}
          windowSize={3}
        />
      </View>
    </Section>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    strip: { marginHorizontal: -spacing.xs },
    item: { alignItems: 'center', gap: spacing.xs },
    outline: { padding: 2, borderRadius: radii.card, borderWidth: 2, borderColor: 'transparent' },
    selectedOutline: { borderColor: colors.primary },
    thumbnail: { width: THUMBNAIL_SIZE },
  });
}
