import { countCodePoints } from '@psolace/core/text';
import type { ReactNode } from 'react';

import { formatNumber } from '@/i18n/format';

import { AppText } from './AppText';
import { Column } from './Column';
import { FieldError } from './FieldError';
import { FieldLabel } from './FieldLabel';
import { Row } from './Row';
import { TextBox, type TextBoxProps } from './TextBox';

/** The share of `lengthLimit` from which the character count is shown. */
const COUNTER_THRESHOLD = 0.8;

export interface TextFieldProps extends Omit<TextBoxProps, 'invalid'> {
  hint?: string;
  error?: string;
  /** Shows a count near this many code points. Unlike `maxLength`, it never cuts pasted text. */
  lengthLimit?: number;
  /** A control beside the input. */
  trailing?: ReactNode;
}

export function TextField({
  hint,
  error,
  lengthLimit = Infinity,
  trailing,
  ...inputProps
}: TextFieldProps): ReactNode {
  const length = countCodePoints(inputProps.value?.trim() ?? '');
  return (
    <Column gap="sm">
      <FieldLabel label={inputProps.label} hint={hint} />
      <Row>
        <Column fill>
          <TextBox {...inputProps} accessibilityHint={hint} invalid={Boolean(error)} />
        </Column>
        {trailing}
      </Row>
      <FieldError message={error} />
      {length >= lengthLimit * COUNTER_THRESHOLD && (
        <AppText
          variant="caption"
          color={length > lengthLimit ? 'error' : 'textSecondary'}
          align="right"
        >
          {formatNumber(length)} / {formatNumber(lengthLimit)}
        </AppText>
      )}
    </Column>
  );
}
