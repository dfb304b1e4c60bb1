import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/layout';
import { useTranslation } from '@/hooks/use-translation';

const SHORTCUTS = [
  { name: 'photo', icon: 'camera-outline', href: '/photos' },
  { name: 'dlqi', icon: 'clipboard-outline', href: '/dlqi' },
  { name: 'notes', icon: 'create-outline', href: '/notes' },
  { name: 'summary', icon: 'document-text-outline', href: '/summary' },
] as const;

/** The window width, in points of unscaled text, that four tiles in a row need. */
const MIN_FOUR_COLUMN_WIDTH = 350;

export function Shortcuts(): ReactNode {
  const { t } = useTranslation('today');
  const { width, fontScale } = useWindowDimensions();
  const flexBasis = width / fontScale >= MIN_FOUR_COLUMN_WIDTH ? '20%' : '40%';
  return (
    <Row wrap>
      {SHORTCUTS.map(({ name, icon, href }) => (
        <Touchable
          key={name}
          label={t(`shortcuts.${name}`)}
          onPress={() => router.navigate(href)}
          style={{ flexGrow: 1, flexBasis }}
        >
          <Card gap="xs" style={styles.tile}>
            <Icon name={icon} size={24} />
            <AppText variant="secondary" weight="medium">
              {t(`shortcuts.${name}`)}
            </AppText>
          </Card>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', paddingHorizontal: 0, paddingVertical: spacing.md },
});
