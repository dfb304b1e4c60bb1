import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/layout';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { type Theme, useStyles } from '@/hooks/use-theme';

import { AppText } from './AppText';
import { Card } from './Card';
import { Column } from './Column';
import { FieldError } from './FieldError';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

interface ChoiceListProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string; description?: string; icon?: IconName }[];
  value: Value | undefined;
  onChange: (value: Value) => unknown;
  error?: string;
}

/** A radio group of cards. */
export function ChoiceList<Value>({
  label,
  options,
  value,
  onChange,
  error,
}: ChoiceListProps<Value>): ReactNode {
  const styles = useStyles(createStyles);
  const isLargeText = useIsLargeText();
  return (
    <Column role="radiogroup" aria-label={label} gap="md">
      {options.map((option, index) => {
        const isChecked = option.value === value;
        return (
          <Touchable
            key={index}
            role="radio"
            label={option.label}
            accessibilityHint={option.description}
            aria-checked={isChecked}
            onPress={() => onChange(option.value)}
          >
            <Card style={[styles.option, isChecked && styles.checkedOption]}>
              {option.icon && !isLargeText && <IconTile icon={option.icon} />}
              <Column fill>
                <AppText weight={isChecked || option.description ? 'semiBold' : 'regular'}>
                  {option.label}
                </AppText>
                {!!option.description && (
                  <AppText variant="secondary" color="textSecondary">
                    {option.description}
                  </AppText>
                )}
              </Column>
              <Icon
                name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
                size={24}
                color={isChecked ? 'primary' : 'inputBorder'}
              />
            </Card>
          </Touchable>
        );
      })}
      <FieldError message={error} />
    </Column>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    option: { flexDirection: 'row', alignItems: 'center' },
    checkedOption: {
      padding: spacing.lg - 1,
      borderWidth: 2,
      borderColor: colors.primary,
      backgroundColor: colors.primaryContainer,
    },
  });
}
