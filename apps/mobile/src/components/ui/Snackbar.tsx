import { useIsFocused } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { CONTROL_HEIGHT, radii, spacing } from '@/constants/layout';
import { durations } from '@/constants/motion';
import { useAnnouncement } from '@/hooks/use-announcement';
import { type Theme, useStyles } from '@/hooks/use-theme';
import { useTranslation } from '@/hooks/use-translation';
import { hideSnackbar, useSnackbarStore } from '@/store/snackbar';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 10_000;

/** Shows the message of `showSnackbar` on the focused screen, above the keyboard. */
export function Snackbar({ keyboardOffset = 0 }: { keyboardOffset?: number }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const isFocused = useIsFocused();
  const snackbar = useSnackbarStore((state) => (isFocused ? state.snackbar : null));
  useAnnouncement(
    snackbar?.action
      ? t('actionAnnouncement', { message: snackbar.message, action: snackbar.action.label })
      : snackbar?.message,
  );

  useEffect(() => {
    if (!snackbar) return;
    const timer = setTimeout(
      hideSnackbar,
      snackbar.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [snackbar]);

  if (!snackbar) return null;
  const { message, action } = snackbar;
  return (
    <KeyboardStickyView
      offset={{ opened: keyboardOffset }}
      style={[styles.container, !action && styles.passive]}
    >
      <Animated.View
        role="status"
        entering={FadeInDown.duration(durations.long)}
        style={styles.snackbar}
      >
        <AppText variant="secondary" color="background" style={styles.message}>
          {message}
        </AppText>
        {action && (
          <Touchable
            label={action.label}
            style={styles.action}
            onPress={() => {
              hideSnackbar();
              action.onPress();
            }}
          >
            <AppText variant="secondary" weight="bold" color="background">
              {action.label}
            </AppText>
          </Touchable>
        )}
      </Animated.View>
    </KeyboardStickyView>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    container: { position: 'absolute', left: spacing.lg, right: spacing.lg, bottom: spacing.md },
    snackbar: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      minHeight: CONTROL_HEIGHT,
      paddingHorizontal: spacing.lg,
      borderRadius: radii.control,
      backgroundColor: colors.text,
    },
    passive: { pointerEvents: 'none' },
    message: { flex: 1, paddingVertical: spacing.md },
    action: { alignItems: 'center', justifyContent: 'center' },
  });
}
