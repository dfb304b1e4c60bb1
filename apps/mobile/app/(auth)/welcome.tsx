import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { WelcomeIllustration } from '@/components/auth/WelcomeIllustration';
import { WelcomeIntro } from '@/components/auth/WelcomeIntro';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Column';
import { Snackbar } from '@/components/ui/Snackbar';
import { spacing } from '@/constants/layout';
import { useSetEndedSessionStatus } from '@/hooks/auth/use-sign-in';
import { useTranslation } from '@/hooks/use-translation';
import { useSessionStore } from '@/store/session';

export default function WelcomeScreen(): ReactNode {
  const { t } = useTranslation(['auth', 'common']);
  const hasSessionEnded = useSessionStore((session) => session.status === 'expired');
  const statusMutation = useSetEndedSessionStatus();

  // Not a `Screen`, because the illustration extends under the status bar.
  return (
    <SafeAreaView edges={['bottom']} style={styles.screen}>
      <Column fill>
        <ScrollView bounces={false} contentContainerStyle={styles.scrollContent}>
          <WelcomeIllustration />
          <Column gap="xxxl" style={styles.content}>
            <WelcomeIntro hasSessionEnded={hasSessionEnded} />
            <Column gap="md">
              {hasSessionEnded ? (
                <Button
                  label={t('welcome.continueToDiary')}
                  onPress={() => statusMutation.mutate('diaryOnly')}
                />
              ) : (
                <Button label={t('signUp.title')} onPress={() => router.navigate('/sign-up')} />
              )}
              <Button
                variant="secondary"
                label={t('signIn.title')}
                onPress={() => router.navigate('/sign-in')}
              />
              <AppText
                variant="caption"
                color="textSecondary"
                align="center"
                style={styles.disclaimer}
              >
                {t('common:disclaimer')}
              </AppText>
            </Column>
          </Column>
        </ScrollView>
        <Snackbar />
      </Column>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  content: { padding: spacing.lg, paddingBottom: spacing.xxl },
  disclaimer: { paddingHorizontal: spacing.xxl, paddingTop: spacing.xs },
});
