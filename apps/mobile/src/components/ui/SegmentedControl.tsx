import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CARD_SHADOW, radii, spacing } from '@/constants/layout';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { type Theme, useStyles } from '@/hooks/use-theme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => unknown;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles(createStyles);
  const hasTwoColumns = useIsLargeText() && options.length > 3;
  const minWidth = hasTwoColumns ? '50%' : (`${90 / options.length}%` as const);
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isChecked = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            label={option.label}
            aria-checked={isChecked}
            onPress={() => onChange(option.value)}
            style={[styles.segment, { minWidth }, isChecked && styles.checkedSegment]}
          >
            <AppText
              variant="secondary"
              weight={isChecked ? 'semiBold' : 'medium'}
              color={isChecked ? 'text' : 'textSecondary'}
              align="center"
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

function createStyles({ colors, scheme }: Theme) {
  // The chosen segment is the lighter one in both schemes.
  const [trackColor, checkedColor] =
    scheme === 'dark' ? [colors.surface, colors.track] : [colors.track, colors.surface];
  return StyleSheet.create({
    track: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      padding: 1,
      borderWidth: 1,
      borderColor: colors.track,
      borderRadius: radii.control,
      backgroundColor: trackColor,
    },
    segment: {
      flexGrow: 1,
      justifyContent: 'center',
      paddingHorizontal: spacing.xs,
      borderRadius: radii.control - 2,
    },
    checkedSegment: { backgroundColor: checkedColor, boxShadow: CARD_SHADOW },
  });
}
