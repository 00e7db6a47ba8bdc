import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode, ComponentProps } from 'react';
import type { FieldValues } from 'react-hook-form';

import { FormTextField } from './FormTextField';

export function EmailField<Values extends FieldValues>(
  props: ComponentProps<typeof FormTextField<Values>>,
): ReactNode {
  return (
    <FormTextField
      icon={Mail}
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      errorNamespace="auth"
      {...props}
    />
  );
}
