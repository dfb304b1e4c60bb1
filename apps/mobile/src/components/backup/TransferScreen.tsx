import { useKeepAwake } from 'expo-keep-awake';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { EmptyState } from '@/components/ui/EmptyState';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Screen } from '@/components/ui/Screen';
import { useTheme } from '@/hooks/use-theme';
import { useTranslation } from '@/hooks/use-translation';
import { formatNumber } from '@/i18n/format';
import type { TransferProgress } from '@/services/backup/photo-transfer';

interface TransferScreenProps {
  operation: 'export' | 'restore';
  progress: TransferProgress | null;
  onCancel: () => void;
}

export function TransferScreen({ operation, progress, onCancel }: TransferScreenProps): ReactNode {
  const { t } = useTranslation(['backup', 'common']);
  const { colors } = useTheme();
  const label = t(`${operation}.progress`);
  // The system suspends the app when the screen turns off.
  useKeepAwake(operation, { suppressDeactivateWarnings: true });
  return (
    <Screen
      title={t(`${operation}.title`)}
      footer={<Button variant="secondary" label={t('common:cancel')} onPress={onCancel} />}
    >
      <Column style={styles.center}>
        <Column>
          <EmptyState icon="archive-outline" title={label} message={t('keepOpen')} />
        </Column>
        <Card>
          {progress ? (
            <ProgressBar label={label} progress={progress.completedCount / progress.totalCount} />
          ) : (
            <ActivityIndicator aria-label={label} color={colors.primary} />
          )}
          <AppText variant="secondary" color="textSecondary" align="center">
            {progress
              ? t('photoProgress', {
                  completed: formatNumber(progress.completedCount),
                  total: formatNumber(progress.totalCount),
                })
              : t('recordProgress')}
          </AppText>
        </Card>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  center: { flexGrow: 1, justifyContent: 'center' },
});
