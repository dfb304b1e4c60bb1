import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { BackupSuggestionCard } from '@/components/backup/BackupSuggestionCard';
import { CommunityInvitationCard } from '@/components/community/CommunityInvitationCard';
import { TodayProgram } from '@/components/programs/TodayProgram';
import { EntryStatusCard } from '@/components/today/EntryStatusCard';
import { Shortcuts } from '@/components/today/Shortcuts';
import { WeekStrip } from '@/components/today/WeekStrip';
import { TodayTreatments } from '@/components/treatments/TodayTreatments';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useRecentEntries } from '@/hooks/entries/use-recent-entries';
import { useDayPeriod } from '@/hooks/shell/use-day-period';
import { useProfile } from '@/hooks/use-profile';
import { useToday } from '@/hooks/use-today';
import { useTranslation } from '@/hooks/use-translation';
import { formatDate } from '@/i18n/format';

export default function TodayScreen(): ReactNode {
  const { t } = useTranslation('today');
  const { displayName } = useProfile();
  const today = useToday();
  const dayPeriod = useDayPeriod();
  const entriesQuery = useRecentEntries();

  return (
    <Screen
      navigation="none"
      eyebrow={formatDate(today, 'longDay')}
      title={t(`greeting.${dayPeriod}`, { name: displayName })}
      headerAction={
        <IconButton
          icon="settings-outline"
          label={t('settings')}
          onPress={() => router.push('/settings')}
        />
      }
    >
      <QueryView query={entriesQuery} skeletonHeights={[218, 90]}>
        {(recentEntries) => (
          <>
            <EntryStatusCard recentEntries={recentEntries} />
            <WeekStrip recentEntries={recentEntries} />
          </>
        )}
      </QueryView>
      <TodayProgram />
      <TodayTreatments />
      <Shortcuts />
      <BackupSuggestionCard />
      <CommunityInvitationCard />
      <Card>
        <ListRow
          icon="help-buoy-outline"
          title={t('help.title')}
          subtitle={t('help.subtitle')}
          onPress={() => router.push('/help')}
        />
      </Card>
    </Screen>
  );
}
