import type { Photo } from '@psolace/core/photos';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Section } from '@/components/ui/Section';
import { Touchable } from '@/components/ui/Touchable';
import { radii, spacing } from '@/constants/layout';
import type { PhotoCover } from '@/hooks/photos/use-photo-cover';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { type Theme, useStyles } from '@/hooks/use-theme';
import { useToday } from '@/hooks/use-today';
import { formatPhotoDateTime } from '@/i18n/describe-photo';
import { formatDay } from '@/i18n/format';

import { PhotoThumbnail } from '../PhotoThumbnail';

const THUMBNAIL_SIZE = 68;

interface PhotoStripProps {
  title: string;
  photos: Photo[];
  selectedPhoto: Photo;
  cover: PhotoCover;
  onSelect: (photo: Photo) => void;
}

/** A horizontal list of thumbnails, of which one is selected. */
export function PhotoStrip({
  title,
  photos,
  selectedPhoto,
  cover,
  onSelect,
}: PhotoStripProps): ReactNode {
  const styles = useStyles(createStyles);
  const today = useToday();
  const isLargeText = useIsLargeText();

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
        style={[styles.item, isLargeText && styles.largeTextItem]}
      >
        <View style={[styles.outline, isSelected && styles.selectedOutline]}>
          <PhotoThumbnail photo={photo} isCovered={cover.isCovered} style={styles.thumbnail} />
        </View>
        <AppText variant="caption" weight="medium" color={isSelected ? 'primary' : 'textSecondary'}>
          {formatDay(photo.date, today)}
        </AppText>
      </Touchable>
    );
  }

  return (
    <Section title={title}>
      <View role="radiogroup" aria-label={title} style={styles.strip}>
        <FlashList
          horizontal
          showsHorizontalScrollIndicator={false}
          data={photos}
          keyExtractor={(photo) => photo.id}
          renderItem={renderPhoto}
          contentContainerStyle={styles.content}
        />
      </View>
    </Section>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    strip: { marginHorizontal: -spacing.lg },
    content: { paddingHorizontal: spacing.md },
    item: { alignItems: 'center', gap: spacing.xs, paddingHorizontal: spacing.xs },
    largeTextItem: { marginRight: spacing.md },
    outline: { padding: 2, borderRadius: radii.card, borderWidth: 2, borderColor: 'transparent' },
    selectedOutline: { borderColor: colors.primary },
    thumbnail: { width: THUMBNAIL_SIZE },
  });
}
