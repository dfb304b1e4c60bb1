import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/Column';
import { spacing } from '@/constants/layout';
import type { ScoredPhoto } from '@/db/repositories/photos';
import type { PhotoCover } from '@/hooks/photos/use-photo-cover';
import { describeSkinScore, formatPhotoTime } from '@/i18n/describe-photo';
import { formatDate } from '@/i18n/format';

import { PhotoButton } from '../PhotoButton';
import { PhotoFrame } from '../PhotoFrame';
import { PhotoImage } from '../PhotoImage';

interface ComparisonPaneProps {
  photo: ScoredPhoto;
  aspectRatio: number;
  cover: PhotoCover;
}

export function ComparisonPane({ photo, aspectRatio, cover }: ComparisonPaneProps): ReactNode {
  const scoreText = describeSkinScore(photo.skinScore);
  return (
    <PhotoButton photo={photo} cover={cover} details={[scoreText]} style={styles.pane}>
      <PhotoFrame isCovered={cover.isCovered} style={{ aspectRatio }}>
        <PhotoImage photo={photo} variant="full" />
      </PhotoFrame>
      <Column>
        <AppText weight="semiBold" align="center">
          {formatDate(photo.date, 'dayMonthYear')}
        </AppText>
        <AppText variant="secondary" color="textSecondary" align="center">
          {formatPhotoTime(photo)}
        </AppText>
        <AppText
          variant="secondary"
          weight="medium"
          color={photo.skinScore === null ? 'textSecondary' : 'primary'}
          align="center"
        >
          {scoreText}
        </AppText>
      </Column>
    </PhotoButton>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1, gap: spacing.sm },
});
