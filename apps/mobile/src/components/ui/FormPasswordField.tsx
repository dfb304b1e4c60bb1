import { type ReactNode, useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { useTranslation } from '@/hooks/use-translation';

import { FormTextField, type FormTextFieldProps } from './FormTextField';
import { IconButton } from './IconButton';

interface FormPasswordFieldProps<Input extends FieldValues, Output> extends FormTextFieldProps<
  Input,
  Output
> {
  autoComplete: 'current-password' | 'new-password';
}

export function FormPasswordField<Input extends FieldValues, Output>(
  props: FormPasswordFieldProps<Input, Output>,
): ReactNode {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      {...props}
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={t(isVisible ? 'hidePassword' : 'showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
    />
  );
}
