import { getSeverityLevel, type NumericRange } from '@psolace/core/entries';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/layout';
import { useAdapters } from '@/hooks/use-adapters';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { useTheme } from '@/hooks/use-theme';
import { useTranslation } from '@/hooks/use-translation';

import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { FieldLabel } from './FieldLabel';
import { IconButton } from './IconButton';
import { SliderTrack } from './SliderTrack';
import { snapToRange } from './snap-to-range';
import { Stepper } from './Stepper';

interface SliderProps {
  label: string;
  hint?: string;
  error?: string;
  /** Null until the user sets it. */
  value: number | null;
  /** A reference value, marked under the track. */
  markerValue?: number | null;
  range: NumericRange;
  tone?: 'primary' | 'severity';
  onChange: (value: number) => void;
  /** Adds a button that unsets an optional value. */
  onClear?: () => void;
}

export function Slider({
  label,
  hint,
  error,
  value,
  markerValue,
  range,
  tone = 'primary',
  onChange,
  onClear,
}: SliderProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { haptics } = useAdapters();
  const isLargeText = useIsLargeText();

  const setValue = (unroundedValue: number): void => {
    const nextValue = snapToRange(unroundedValue, range);
    if (nextValue === value) return;
    haptics.playSelection();
    onChange(nextValue);
  };
  const stepValue = (direction: -1 | 1): void => setValue((value ?? 0) + direction * range.step);

  return (
    <View style={!!error && styles.invalid}>
      <FieldLabel label={label} hint={isLargeText ? hint : undefined}>
        <View style={[styles.controls, isLargeText && styles.stackedControls]}>
          {onClear && value !== null && (
            <IconButton
              variant="plain"
              icon="backspace-outline"
              label={t('clear', { label })}
              onPress={onClear}
            />
          )}
          <Stepper label={label} value={value} range={range} onStep={stepValue}>
            <AppText aria-hidden variant="heading" align="center" style={styles.value}>
              {value ?? '–'}
            </AppText>
          </Stepper>
        </View>
      </FieldLabel>
      {!!hint && !isLargeText && (
        <View style={styles.hint}>
          <AppText variant="caption" color="textSecondary">
            {hint}
          </AppText>
        </View>
      )}
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuemin={range.min}
        aria-valuemax={range.max}
        aria-valuenow={value ?? range.min}
        aria-valuetext={value === null ? t('notSet') : t('valueOfMax', { value, max: range.max })}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        // Without a handler, VoiceOver's double tap presses the middle of the track.
        onAccessibilityTap={() => undefined}
        onAccessibilityAction={(event) =>
          stepValue(event.nativeEvent.actionName === 'increment' ? 1 : -1)
        }
      >
        <SliderTrack
          value={value}
          markerValue={markerValue}
          range={range}
          fillColor={
            tone === 'severity' ? colors.severity[getSeverityLevel(value ?? 0)] : colors.primary
          }
          onSlide={setValue}
        />
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the error nearer to its own track than to the next slider's label.
  invalid: { paddingBottom: spacing.md },
  controls: { flexDirection: 'row', marginRight: -spacing.sm },
  // The clear button appears at the far end, so that − and + stay under the finger.
  stackedControls: { flexDirection: 'row-reverse', justifyContent: 'flex-end' },
  // Drawn into the touch area of − and +, to sit close under the label.
  hint: { marginTop: -spacing.sm, pointerEvents: 'none' },
  value: { minWidth: spacing.xxxl },
});
