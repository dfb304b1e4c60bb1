import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProfileList } from '@/components/community/ProfileList';
import { TipFeed } from '@/components/community/TipFeed';
import { IconButton } from '@/components/ui/IconButton';
import { Screen, SCREEN_PADDING } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { spacing } from '@/constants/layout';
import { useTranslation } from '@/hooks/use-translation';

const SECTIONS = ['tips', 'people'] as const;

export default function CommunityScreen(): ReactNode {
  const { t } = useTranslation('community');
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('tips');
  return (
    <Screen
      navigation="none"
      scrollable={false}
      eyebrow={t('eyebrow')}
      title={t('title')}
      headerAction={
        <IconButton
          icon="person-outline"
          label={t('ownProfile.title')}
          onPress={() => router.navigate('/community/profile')}
        />
      }
    >
      <View style={styles.sections}>
        <SegmentedControl
          label={t('title')}
          options={SECTIONS.map((value) => ({ value, label: t(`sections.${value}`) }))}
          value={section}
          onChange={setSection}
        />
      </View>
      {section === 'tips' ? <TipFeed /> : <ProfileList />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: { ...SCREEN_PADDING, paddingBottom: spacing.sm },
});
