import { getSeverityLevel } from '@psolace/core/entries';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { SEVERITY_TEXT_COLORS } from '@/constants/colors';
import { radii } from '@/constants/layout';
import { type Theme, useStyles, useTheme } from '@/hooks/use-theme';

interface DayCircleProps {
  /** Null for an unlogged day. */
  score: number | null;
  text?: string;
  isFlare?: boolean;
  isToday?: boolean;
}

/** One day in its severity colour. It is dashed when unlogged, and a flare day has a diamond. */
export function DayCircle({ score, text, isFlare, isToday }: DayCircleProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const level = score === null ? null : getSeverityLevel(score);
  return (
    <View style={[styles.ring, isToday && styles.todayRing]}>
      <View
        style={[
          styles.circle,
          level === null
            ? !isToday && styles.unlogged
            : { backgroundColor: colors.severity[level] },
        ]}
      >
        <AppText
          variant="caption"
          weight="semiBold"
          color={level === null ? 'textSecondary' : SEVERITY_TEXT_COLORS[level]}
          maxFontSizeMultiplier={1.3}
        >
          {text}
        </AppText>
      </View>
      {isFlare && <View style={styles.flareMarker} />}
    </View>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    ring: {
      width: '100%',
      maxWidth: 46,
      aspectRatio: 1,
      padding: 2,
      borderRadius: radii.pill,
      borderWidth: 2,
      borderColor: 'transparent',
    },
    todayRing: { borderColor: colors.primary },
    circle: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
    unlogged: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.inputBorder },
    flareMarker: {
      position: 'absolute',
      top: 0,
      right: 0,
      width: 11,
      height: 11,
      borderWidth: 1.5,
      borderColor: colors.surface,
      backgroundColor: colors.flare,
      transform: [{ rotate: '45deg' }],
    },
  });
}
