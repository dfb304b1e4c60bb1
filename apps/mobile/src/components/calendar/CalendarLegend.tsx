import { SYMPTOM_RANGE } from '@psolace/core/entries';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { Row } from '@/components/ui/Row';
import { radii, spacing } from '@/constants/layout';
import { type Theme, useStyles, useTheme } from '@/hooks/use-theme';
import { useTranslation } from '@/hooks/use-translation';

const DAY_KINDS = ['calm', 'flare', 'unlogged'] as const;

export function CalendarLegend(): ReactNode {
  const { t } = useTranslation('calendar');
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const levelCount = colors.severity.length;
  return (
    <Card>
      <Row wrap gap="md" style={{ rowGap: spacing.xs }}>
        {DAY_KINDS.map((kind) => (
          <Row key={kind} gap="xs">
            <View style={styles[kind]} />
            <AppText variant="caption" color="textSecondary">
              {t(`legend.${kind}`)}
            </AppText>
          </Row>
        ))}
      </Row>
      <Column aria-hidden gap="xs">
        <AppText variant="caption" color="textSecondary">
          {t('legend.score')}
        </AppText>
        <View style={styles.scale}>
          {colors.severity.map((backgroundColor) => (
            <View key={backgroundColor} style={{ flex: 1, backgroundColor }} />
          ))}
        </View>
        <Row justify="space-between">
          {Array.from({ length: levelCount + 1 }, (_, index) => (
            <AppText key={index} variant="caption" color="textSecondary">
              {(index * SYMPTOM_RANGE.max) / levelCount}
            </AppText>
          ))}
        </Row>
      </Column>
    </Card>
  );
}

function createStyles({ colors }: Theme) {
  const circle = { width: 14, height: 14, borderRadius: radii.pill };
  return StyleSheet.create({
    calm: { ...circle, backgroundColor: colors.severity[0] },
    flare: {
      width: 10,
      height: 10,
      margin: 2,
      backgroundColor: colors.flare,
      transform: [{ rotate: '45deg' }],
    },
    unlogged: { ...circle, borderWidth: 1, borderStyle: 'dashed', borderColor: colors.inputBorder },
    scale: {
      flexDirection: 'row',
      gap: 2,
      height: 10,
      borderRadius: radii.pill,
      overflow: 'hidden',
    },
  });
}
