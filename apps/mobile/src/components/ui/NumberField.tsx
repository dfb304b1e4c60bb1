import type { NumericRange } from '@psolace/core/entries';
import { parseDecimal } from '@psolace/core/text';
import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MIN_TOUCH_SIZE, spacing } from '@/constants/layout';
import { fontFamilies } from '@/constants/typography';

import { Column } from './Column';
import { FieldError } from './FieldError';
import { FieldLabel } from './FieldLabel';
import { snapToRange } from './snap-to-range';
import { Stepper } from './Stepper';
import { TextBox } from './TextBox';

const INPUT_WIDTH = 60;

interface NumberFieldProps {
  label: string;
  hint?: string;
  error?: string;
  /** Null while the field is empty, and NaN while its text is not a number. */
  value: number | null;
  range: NumericRange;
  /** What − and + add. Defaults to `range.step`. */
  buttonStep?: number;
  /** What the first press of − or + sets in an empty field. */
  initialValue?: number;
  onChange: (value: number | null) => void;
}

/** A number that is typed, with a decimal point or comma, or set with − and +. */
export function NumberField({
  label,
  hint,
  error,
  value,
  range,
  buttonStep = range.step,
  initialValue,
  onChange,
}: NumberFieldProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const [typedText, setTypedText] = useState('');
  // Typed text such as "7," stays as typed for as long as it stands for `value`.
  const text = Object.is(parseDecimal(typedText), value) ? typedText : String(value ?? '');

  const stepValue = (direction: -1 | 1): void => {
    const step = direction * buttonStep;
    const nextValue = value === null || Number.isNaN(value) ? (initialValue ?? step) : value + step;
    onChange(snapToRange(nextValue, range));
  };

  return (
    <Column gap="xs">
      <FieldLabel label={label} hint={hint}>
        <View style={styles.controls}>
          <Stepper label={label} value={value} range={range} onStep={stepValue}>
            <TextBox
              label={label}
              accessibilityHint={hint}
              inputMode={Number.isInteger(range.step) ? 'numeric' : 'decimal'}
              returnKeyType="done"
              placeholder="–"
              selectTextOnFocus
              invalid={Boolean(error)}
              value={text}
              onChangeText={(nextText) => {
                setTypedText(nextText);
                onChange(parseDecimal(nextText));
              }}
              style={[styles.input, { width: INPUT_WIDTH * fontScale }]}
            />
          </Stepper>
        </View>
      </FieldLabel>
      <FieldError message={error} />
    </Column>
  );
}

const styles = StyleSheet.create({
  controls: { marginRight: -spacing.sm },
  input: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.xs,
    textAlign: 'center',
    fontFamily: fontFamilies.semiBold,
  },
});
