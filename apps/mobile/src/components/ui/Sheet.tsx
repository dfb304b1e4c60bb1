import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { Easing, FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, spacing } from '@/constants/layout';
import { durations } from '@/constants/motion';
import { type Theme, useStyles } from '@/hooks/use-theme';
import { useTranslation } from '@/hooks/use-translation';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Row } from './Row';

interface SheetProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  /** Pinned under the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A bottom sheet. iOS presents one at a time, unless the second is a child of the first. */
export function Sheet({ visible, title, onClose, footer, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  // A modal would otherwise stay above a screen that a notification or a link opens.
  const isFocused = useIsFocused();
  if (!visible || !isFocused) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      {/* An Android modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={styles.scrim}
        >
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={onClose}
            style={{ flexGrow: 1, minHeight: insets.top + spacing.xxl }}
          />
          <Animated.View
            entering={FadeInDown.duration(durations.medium).easing(Easing.out(Easing.ease))}
            onAccessibilityEscape={onClose}
            style={[styles.sheet, { paddingBottom: insets.bottom }]}
          >
            <Row justify="space-between" style={styles.header}>
              <AppText role="heading" variant="heading">
                {title}
              </AppText>
              <IconButton variant="plain" icon="close" label={t('close')} onPress={onClose} />
            </Row>
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.section}>
              {children}
            </ScrollView>
            {!!footer && <View style={styles.section}>{footer}</View>}
          </Animated.View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    scrim: { flex: 1, backgroundColor: colors.scrim },
    sheet: {
      flexShrink: 1,
      borderTopLeftRadius: radii.card,
      borderTopRightRadius: radii.card,
      backgroundColor: colors.surface,
    },
    header: {
      paddingLeft: spacing.lg,
      paddingRight: spacing.sm,
      paddingTop: spacing.md,
      paddingBottom: spacing.xs,
    },
    section: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
  });
}
