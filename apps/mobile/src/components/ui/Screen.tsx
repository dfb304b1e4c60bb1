import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { type ReactNode, type Ref, useContext, useState } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/layout';
import { type Theme, useStyles } from '@/hooks/use-theme';

import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { Snackbar } from './Snackbar';

/** The content padding of a screen, for a list that scrolls by itself. */
export const SCREEN_PADDING: ViewStyle = {
  paddingHorizontal: spacing.lg,
  paddingTop: spacing.xs,
  paddingBottom: spacing.xxl,
};

interface ScreenProps extends Partial<ScreenHeaderProps> {
  /** Pinned under the content, and kept above the keyboard. */
  footer?: ReactNode;
  /** False for content that scrolls by itself or fills the screen. It then has no padding. */
  scrollable?: boolean;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  children: ReactNode;
}

/** The frame of every screen: safe areas, header, keyboard handling, footer and snackbar. */
export function Screen({
  title,
  footer,
  scrollable = true,
  scrollRef,
  children,
  ...headerProps
}: ScreenProps): ReactNode {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <View
      style={[styles.screen, { paddingTop: insets.top, paddingBottom: footer ? 0 : bottomInset }]}
    >
      {title !== undefined && <ScreenHeader title={title} {...headerProps} />}
      <View style={styles.body}>
        {scrollable ? (
          <KeyboardAwareScrollView
            ref={scrollRef}
            bottomOffset={footerHeight + spacing.xxxl}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </KeyboardAwareScrollView>
        ) : (
          children
        )}
        <Snackbar />
      </View>
      {!!footer && (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View
            style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height - bottomInset)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    body: { flex: 1 },
    content: { ...SCREEN_PADDING, flexGrow: 1, gap: spacing.md },
    footer: {
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.md,
      borderTopWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
  });
}
