import type { NumericRange } from '@psolace/core/entries';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '@/hooks/use-translation';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface StepperProps {
  label: string;
  value: number | null;
  range: NumericRange;
  onStep: (direction: -1 | 1) => void;
  /** Shows the value between the two buttons. */
  children: ReactNode;
}

export function Stepper({ label, value, range, onStep, children }: StepperProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.stepper}>
      <Touchable
        label={t('decrease', { label })}
        disabled={value === range.min}
        onPress={() => onStep(-1)}
        style={styles.button}
      >
        <Icon name="remove-circle-outline" size={30} />
      </Touchable>
      {children}
      <Touchable
        label={t('increase', { label })}
        disabled={value === range.max}
        onPress={() => onStep(1)}
        style={styles.button}
      >
        <Icon name="add-circle-outline" size={30} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  button: { alignItems: 'center', justifyContent: 'center' },
});
