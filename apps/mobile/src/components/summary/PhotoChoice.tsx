import type { Photo } from '@psolace/core/photos';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PhotoThumbnail } from '@/components/photos/PhotoThumbnail';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { radii, spacing } from '@/constants/layout';
import { type Theme, useStyles } from '@/hooks/use-theme';
import { formatPhotoDateTime } from '@/i18n/describe-photo';
import { formatDate } from '@/i18n/format';

interface PhotoChoiceProps {
  photo: Photo;
  spotName: string;
  isCovered: boolean;
  isChosen: boolean;
  isLimitReached: boolean;
  onPress: () => void;
}

export function PhotoChoice({
  photo,
  spotName,
  isCovered,
  isChosen,
  isLimitReached,
  onPress,
}: PhotoChoiceProps): ReactNode {
  const styles = useStyles(createStyles);
  return (
    <Touchable
      role="checkbox"
      label={`${spotName}, ${formatPhotoDateTime(photo)}`}
      aria-checked={isChosen}
      disabled={isLimitReached && !isChosen}
      onPress={onPress}
      style={styles.choice}
    >
      <PhotoThumbnail photo={photo} isCovered={isCovered} style={isChosen && styles.chosenPhoto} />
      <View style={[styles.checkbox, isChosen && styles.checkedBox]}>
        {isChosen && <Icon name="checkmark" size={18} color="onPrimary" />}
      </View>
      <AppText variant="caption" weight="semiBold">
        {formatDate(photo.date, 'dayMonthYear')}
      </AppText>
    </Touchable>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    choice: { gap: spacing.xs },
    chosenPhoto: { borderWidth: 3, borderColor: colors.primary },
    checkbox: {
      position: 'absolute',
      top: spacing.sm,
      right: spacing.sm,
      width: 26,
      height: 26,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
      borderWidth: 2,
      borderColor: colors.inputBorder,
      backgroundColor: colors.surface,
    },
    checkedBox: { borderColor: colors.surface, backgroundColor: colors.primary },
  });
}
