import type { ComponentProps, ReactNode } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';

import { TextField } from '@/components/ui/TextField';
import { useErrorMessages } from '@/hooks/common/useErrorMessages';
import type { Namespace } from '@/locales/resources';

interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<
  ComponentProps<typeof TextField>,
  'value' | 'onChangeText' | 'onBlur' | 'error' | 'ref'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  /** Searched first for the text of the field's error code. */
  errorNamespace?: Namespace;
}

/** A `TextField` bound to a react-hook-form field. */
export function FormTextField<Values extends FieldValues, Output = Values>({
  control,
  name,
  errorNamespace,
  ...textFieldProps
}: FormTextFieldProps<Values, Output>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const { getFieldMessage } = useErrorMessages(errorNamespace);

  return (
    <TextField
      {...textFieldProps}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={getFieldMessage(fieldState.error)}
    />
  );
}
