import { useNavigation } from 'expo-router';
import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { type ReactNode, type Ref, useContext } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/layout';
import { useLayoutSize } from '@/hooks/use-layout-size';
import { type Theme, useStyles } from '@/hooks/use-theme';

import { ScreenFocusContext } from './screen-focus-context';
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
  const navigation = useNavigation();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const bottomInset = tabBarHeight === undefined ? insets.bottom : 0;
  // The keyboard covers the tab bar or the home indicator before it displaces anything.
  const keyboardOffset = tabBarHeight ?? insets.bottom;
  const [footerSize, handleFooterLayout] = useLayoutSize();
  const footerHeight = Math.max(0, footerSize.height - bottomInset);

  return (
    <ScreenFocusContext value={navigation}>
      <View
        style={[styles.screen, { paddingTop: insets.top, paddingBottom: footer ? 0 : bottomInset }]}
      >
        {title !== undefined && <ScreenHeader title={title} {...headerProps} />}
        <View style={styles.body}>
          {scrollable ? (
            <KeyboardAwareScrollView
              ref={scrollRef}
              bottomOffset={footerHeight + spacing.xxxl}
              keyboardDismissMode="interactive"
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </KeyboardAwareScrollView>
          ) : (
            children
          )}
          <Snackbar keyboardOffset={keyboardOffset} />
        </View>
        {!!footer && (
          <KeyboardStickyView offset={{ opened: keyboardOffset }}>
            <View
              style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}
              onLayout={handleFooterLayout}
            >
              {footer}
            </View>
          </KeyboardStickyView>
        )}
      </View>
    </ScreenFocusContext>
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
