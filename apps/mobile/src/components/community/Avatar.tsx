import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { MIN_TOUCH_SIZE, radii } from '@/constants/layout';
import { type Theme, useStyles } from '@/hooks/use-theme';

const LARGE_SIZE = 80;

/** Decorative: the name is always shown beside it. */
export function Avatar({ name, large }: { name: string; large?: boolean }): ReactNode {
  const styles = useStyles(createStyles);
  const [initial] = Array.from(name.toLocaleUpperCase());
  return (
    <View aria-hidden style={[styles.avatar, { width: large ? LARGE_SIZE : MIN_TOUCH_SIZE }]}>
      <AppText
        variant={large ? 'metric' : 'body'}
        weight="semiBold"
        color="primary"
        maxFontSizeMultiplier={1}
      >
        {initial}
      </AppText>
    </View>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    avatar: {
      aspectRatio: 1,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
      backgroundColor: colors.primaryContainer,
    },
  });
}
