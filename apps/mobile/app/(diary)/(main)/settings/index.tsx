import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { CommunitySettingsCard } from '@/components/community/CommunitySettingsCard';
import { ReminderSettings } from '@/components/reminders/ReminderSettings';
import { AccountCard } from '@/components/settings/AccountCard';
import { AppearanceControl } from '@/components/settings/AppearanceControl';
import { DataCard } from '@/components/settings/DataCard';
import { ProfileCard } from '@/components/settings/ProfileCard';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useTranslation } from '@/hooks/use-translation';

export default function SettingsScreen(): ReactNode {
  const { t } = useTranslation(['settings', 'privacy']);
  return (
    <Screen title={t('title')}>
      <ProfileCard />
      <ReminderSettings />
      <Section title={t('sections.care')}>
        <ListCard>
          <ListRow
            icon="medkit-outline"
            title={t('treatments')}
            onPress={() => router.push('/treatments')}
          />
          <ListRow
            icon="leaf-outline"
            title={t('programs')}
            onPress={() => router.push('/programs')}
          />
          <ListRow
            icon="help-buoy-outline"
            title={t('help')}
            onPress={() => router.push('/help')}
          />
        </ListCard>
      </Section>
      <Section title={t('sections.data')}>
        <DataCard />
      </Section>
      <Section title={t('sections.community')}>
        <CommunitySettingsCard />
      </Section>
      <Section title={t('sections.appearance')}>
        <AppearanceControl />
      </Section>
      <Section title={t('sections.information')}>
        <ListCard>
          <ListRow
            icon="shield-checkmark-outline"
            title={t('privacy:title')}
            onPress={() => router.push('/settings/privacy')}
          />
          <ListRow
            icon="information-circle-outline"
            title={t('about.title')}
            onPress={() => router.push('/settings/about')}
          />
        </ListCard>
      </Section>
      <Section title={t('sections.account')}>
        <AccountCard />
      </Section>
    </Screen>
  );
}
