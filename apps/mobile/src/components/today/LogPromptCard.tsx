import { addDays } from '@psolace/core/dates';
import {
  calculateSymptomScore,
  compareWithUsualScore,
  type DailyEntry,
} from '@psolace/core/entries';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { spacing } from '@/constants/layout';
import { useCopySymptoms } from '@/hooks/entries/use-copy-symptoms';
import { useProfile } from '@/hooks/use-profile';
import { useToday } from '@/hooks/use-today';
import { useTranslation } from '@/hooks/use-translation';
import { formatScore } from '@/i18n/format';

export function LogPromptCard({ recentEntries }: { recentEntries: DailyEntry[] }): ReactNode {
  const { t } = useTranslation('today');
  const { diagnosis } = useProfile();
  const today = useToday();
  const copyMutation = useCopySymptoms();
  const yesterday = addDays(today, -1);
  const yesterdayEntry = recentEntries.find((entry) => entry.date === yesterday);
  const earlierEntries = recentEntries.filter((entry) => entry.date < yesterday);

  return (
    <Card tone="primary" style={styles.card}>
      <Column gap="xs">
        <AppText role="heading" variant="heading">
          {t(`question.${diagnosis}`)}
        </AppText>
        <AppText variant="secondary" color="textSecondary">
          {yesterdayEntry
            ? t(`yesterday.${compareWithUsualScore(yesterdayEntry, earlierEntries)}`, {
                score: formatScore(calculateSymptomScore(yesterdayEntry)),
              })
            : t('yesterday.missing')}
        </AppText>
      </Column>
      <Button icon="add" label={t('logToday')} onPress={() => router.push(`/entry/${today}`)} />
      {yesterdayEntry && (
        <Button
          variant="secondary"
          label={t('copyYesterday')}
          loading={copyMutation.isPending}
          onPress={() => copyMutation.mutate(yesterdayEntry)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.xl },
});
