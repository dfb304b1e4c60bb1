import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii } from '@/constants/layout';
import { type Theme, useStyles } from '@/hooks/use-theme';
import { useTranslation } from '@/hooks/use-translation';

import { Column } from './Column';

/** One block for each card of the content that is loading. */
export function Skeleton({ heights }: { heights: readonly number[] }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <Column accessible role="progressbar" aria-label={t('loading')} gap="md">
      {heights.map((height, index) => (
        <View key={index} style={[styles.block, { height }]} />
      ))}
    </Column>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    block: { borderRadius: radii.card, backgroundColor: colors.track, opacity: 0.6 },
  });
}
