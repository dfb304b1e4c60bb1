import type { DailyEntry } from '@psolace/core/entries';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { EntryScoreCard } from '@/components/entry/EntryScoreCard';
import { Button } from '@/components/ui/Button';
import { useToday } from '@/hooks/use-today';
import { useTranslation } from '@/hooks/use-translation';

import { LogPromptCard } from './LogPromptCard';

export function EntryStatusCard({ recentEntries }: { recentEntries: DailyEntry[] }): ReactNode {
  const { t } = useTranslation('today');
  const today = useToday();
  const todayEntry = recentEntries.find((entry) => entry.date === today);

  if (!todayEntry) return <LogPromptCard recentEntries={recentEntries} />;
  return (
    <EntryScoreCard title={t('logged')} entry={todayEntry}>
      <Button
        compact
        variant="tonal"
        label={t('editEntry')}
        onPress={() => router.push(`/entry/${today}`)}
      />
    </EntryScoreCard>
  );
}
