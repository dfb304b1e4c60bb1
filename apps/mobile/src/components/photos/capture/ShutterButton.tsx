import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/ui/Touchable';
import { radii } from '@/constants/layout';
import { type Theme, useStyles, useTheme } from '@/hooks/use-theme';
import { useTranslation } from '@/hooks/use-translation';

interface ShutterButtonProps {
  isCountingDown: boolean;
  loading: boolean;
  onPress: () => void;
}

export function ShutterButton({ isCountingDown, loading, onPress }: ShutterButtonProps): ReactNode {
  const { t } = useTranslation('photos');
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  return (
    <Touchable
      label={t(isCountingDown ? 'camera.stopTimer' : 'camera.shutter')}
      aria-busy={loading}
      disabled={loading}
      onPress={onPress}
      style={styles.ring}
    >
      {loading ? (
        <ActivityIndicator aria-hidden color={colors.text} />
      ) : (
        <View style={isCountingDown ? styles.stopMark : styles.disc} />
      )}
    </Touchable>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    ring: {
      width: 76,
      height: 76,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
      borderWidth: 4,
      borderColor: colors.text,
    },
    disc: { width: 60, height: 60, borderRadius: radii.pill, backgroundColor: colors.text },
    stopMark: { width: 28, height: 28, borderRadius: 6, backgroundColor: colors.text },
  });
}
