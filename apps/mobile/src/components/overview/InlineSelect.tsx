import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/layout';

interface InlineSelectProps<Value> {
  /** Names the control for screen readers, and is the title of its sheet. */
  label: string;
  valueText: string;
  compact?: boolean;
  onChange: (value: Value) => void;
  /** Renders the options inside the sheet. `selectValue` also closes it. */
  children: (selectValue: (value: Value) => void) => ReactNode;
}

/** A part of a card's title that opens a sheet of options. */
export function InlineSelect<Value>({
  label,
  valueText,
  compact,
  onChange,
  children,
}: InlineSelectProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  function selectValue(value: Value): void {
    setIsOpen(false);
    onChange(value);
  }

  return (
    <>
      <Touchable
        label={`${label}, ${valueText}`}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <AppText variant={compact ? 'secondary' : 'body'} weight={compact ? 'medium' : 'semiBold'}>
          {valueText}
        </AppText>
        <Icon name="caret-down" size={compact ? 12 : 14} />
      </Touchable>
      <Sheet visible={isOpen} title={label} onClose={() => setIsOpen(false)}>
        {children(selectValue)}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, maxWidth: '100%' },
});
