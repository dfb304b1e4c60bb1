import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { radii } from '@/constants/layout';
import { useProfile } from '@/hooks/use-profile';
import { type Theme, useStyles } from '@/hooks/use-theme';

export function ProfileCard(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { displayName, diagnosis } = useProfile();
  const [initial] = displayName.toUpperCase();
  return (
    <Card tone="primary">
      <ListRow
        leading={
          <View style={styles.avatar}>
            <AppText variant="heading" color="onPrimary" maxFontSizeMultiplier={1}>
              {initial}
            </AppText>
          </View>
        }
        title={displayName}
        subtitle={t(`diagnosesInFull.${diagnosis}`)}
        onPress={() => router.push('/settings/profile')}
      />
    </Card>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    avatar: {
      width: 52,
      height: 52,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
      backgroundColor: colors.primary,
    },
  });
}
