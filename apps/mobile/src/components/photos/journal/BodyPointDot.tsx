import type { BodyPosition } from '@psolace/core/photos';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { radii } from '@/constants/layout';
import { type Theme, useStyles } from '@/hooks/use-theme';

const DOT_SIZE = 22;
const COMPACT_DOT_SIZE = 11;
const HALO_SIZE = 36;

interface BodyPointDotProps {
  position: BodyPosition;
  /** Omitted for a point that is not stored yet. */
  photoCount?: number;
  isSelected: boolean;
  /** Draws a small dot without its count, unless it is selected. */
  isCompact?: boolean;
}

export function BodyPointDot({
  position,
  photoCount,
  isSelected,
  isCompact,
}: BodyPointDotProps): ReactNode {
  const styles = useStyles(createStyles);
  const color = isSelected ? 'onPrimary' : 'primary';
  return (
    <View
      style={[
        styles.anchor,
        { left: `${position.x * 100}%`, top: `${position.y * 100}%` },
        isSelected && styles.selectedAnchor,
      ]}
    >
      {isSelected && <View style={styles.halo} />}
      {isCompact && !isSelected ? (
        <View style={styles.compactDot} />
      ) : (
        <View style={[styles.dot, isSelected && styles.selectedDot]}>
          {photoCount === undefined ? (
            <Icon name="add" size={16} color={color} />
          ) : (
            <AppText
              testID="body-point-dot"
              variant="caption"
              weight="semiBold"
              color={color}
              allowFontScaling={false}
            >
              {photoCount}
            </AppText>
          )}
        </View>
      )}
    </View>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    anchor: {
      position: 'absolute',
      width: HALO_SIZE,
      height: HALO_SIZE,
      margin: -HALO_SIZE / 2,
      alignItems: 'center',
      justifyContent: 'center',
      pointerEvents: 'none',
    },
    selectedAnchor: { zIndex: 1 },
    halo: {
      position: 'absolute',
      inset: 0,
      borderRadius: radii.pill,
      backgroundColor: colors.primary,
      opacity: 0.25,
    },
    dot: {
      minWidth: DOT_SIZE,
      height: DOT_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: 1,
      borderRadius: radii.pill,
      borderWidth: 2,
      borderColor: colors.primary,
      backgroundColor: colors.surface,
    },
    compactDot: {
      width: COMPACT_DOT_SIZE,
      height: COMPACT_DOT_SIZE,
      borderRadius: radii.pill,
      borderWidth: 1,
      borderColor: colors.surface,
      backgroundColor: colors.primary,
    },
    selectedDot: { backgroundColor: colors.primary },
  });
}
