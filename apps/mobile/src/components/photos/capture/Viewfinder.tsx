import { fitSize, type Photo } from '@psolace/core/photos';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { radii, spacing } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useLayoutSize } from '@/hooks/use-layout-size';
import { type Theme, useStyles } from '@/hooks/use-theme';

import { PhotoImage } from '../PhotoImage';

/** The sensor's aspect ratio. In any other frame, the preview and the picture would differ. */
const FRAME_PROPORTIONS = { width: 3, height: 4 };
const COUNTDOWN_SIZE = 88;

interface ViewfinderProps {
  overlayPhoto: Photo | undefined;
  isMirrored: boolean;
  remainingSeconds: number;
  /** The camera preview. */
  children: ReactNode;
}

export function Viewfinder({
  overlayPhoto,
  isMirrored,
  remainingSeconds,
  children,
}: ViewfinderProps): ReactNode {
  const styles = useStyles(createStyles);
  const [viewportSize, handleLayout] = useLayoutSize();
  const countdownText = remainingSeconds > 0 ? String(remainingSeconds) : undefined;
  useAnnouncement(countdownText);
  return (
    <View style={styles.viewport} onLayout={handleLayout}>
      <View style={[styles.frame, fitSize(FRAME_PROPORTIONS, viewportSize)]}>
        {children}
        {overlayPhoto && (
          <View testID="camera-overlay" style={[styles.overlay, isMirrored && styles.mirrored]}>
            <PhotoImage photo={overlayPhoto} variant="full" />
          </View>
        )}
        {!!countdownText && (
          <View style={styles.countdown}>
            <AppText variant="metric">{countdownText}</AppText>
          </View>
        )}
      </View>
    </View>
  );
}

function createStyles({ colors }: Theme) {
  const centered = { alignItems: 'center', justifyContent: 'center' } as const;
  return StyleSheet.create({
    viewport: { ...centered, flex: 1, marginTop: spacing.xs },
    frame: {
      ...centered,
      position: 'absolute',
      overflow: 'hidden',
      borderRadius: radii.card,
      backgroundColor: colors.surface,
    },
    overlay: { position: 'absolute', inset: 0, opacity: 0.4 },
    mirrored: { transform: [{ scaleX: -1 }] },
    countdown: {
      ...centered,
      width: COUNTDOWN_SIZE,
      height: COUNTDOWN_SIZE,
      borderRadius: radii.pill,
      backgroundColor: colors.scrim,
    },
  });
}
