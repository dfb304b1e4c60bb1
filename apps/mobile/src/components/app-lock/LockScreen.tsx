import type { ReactNode } from 'react';
import { BackHandler, Modal, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';

import { AppText } from '@/components/ui/AppText';
import { BrandMark } from '@/components/ui/BrandMark';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Column';
import { spacing } from '@/constants/layout';
import { useHiddenSplashScreen } from '@/hooks/shell/use-hidden-splash-screen';
import { type Theme, useStyles } from '@/hooks/use-theme';
import { useTranslation } from '@/hooks/use-translation';

interface LockScreenProps {
  /** False shows only the brand mark, for the app switcher. */
  isLocked: boolean;
  onUnlock: () => void;
}

/** Covers the whole window, open sheets included. */
export function LockScreen({ isLocked, onUnlock }: LockScreenProps): ReactNode {
  const { t } = useTranslation('appLock');
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  useHiddenSplashScreen();

  const content = (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingBottom: insets.bottom + spacing.xxl },
      ]}
    >
      <ScrollView bounces={false} contentContainerStyle={styles.center}>
        <BrandMark size={88} />
        {isLocked && (
          <Column gap="sm">
            <AppText role="heading" variant="title" align="center">
              {t('locked')}
            </AppText>
            <AppText color="textSecondary" align="center">
              {t('lockedHint')}
            </AppText>
          </Column>
        )}
      </ScrollView>
      {isLocked && <Button icon="lock-open-outline" label={t('unlock')} onPress={onUnlock} />}
    </View>
  );

  // iOS does not present a second modal over an open one.
  if (Platform.OS === 'ios') return <FullWindowOverlay>{content}</FullWindowOverlay>;
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t('locked')}
      onRequestClose={() => BackHandler.exitApp()}
    >
      {content}
    </Modal>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    screen: { flex: 1, paddingHorizontal: spacing.lg, backgroundColor: colors.background },
    center: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xxl,
      padding: spacing.lg,
    },
  });
}
