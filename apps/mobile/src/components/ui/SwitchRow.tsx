import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';

import { radii, spacing } from '@/constants/layout';
import { durations } from '@/constants/motion';
import { type Theme, useStyles } from '@/hooks/use-theme';

import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => unknown;
  disabled?: boolean;
}

/** The whole row is the switch, which is an easier target for sore hands than the thumb alone. */
export function SwitchRow({
  title,
  subtitle,
  icon,
  value,
  onChange,
  disabled,
}: SwitchRowProps): ReactNode {
  const styles = useStyles(createStyles);
  return (
    <Touchable
      role="switch"
      label={title}
      accessibilityHint={subtitle}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
    >
      <ListRow
        title={title}
        subtitle={subtitle}
        icon={icon}
        trailing={
          <View style={[styles.track, value && styles.checkedTrack]}>
            <Animated.View
              layout={LinearTransition.duration(durations.short)}
              style={styles.thumb}
            />
          </View>
        }
      />
    </Touchable>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    track: {
      width: 52,
      padding: spacing.xs,
      borderRadius: radii.pill,
      backgroundColor: colors.inputBorder,
    },
    checkedTrack: { alignItems: 'flex-end', backgroundColor: colors.primary },
    thumb: { width: 24, height: 24, borderRadius: radii.pill, backgroundColor: colors.surface },
  });
}
