import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { useErrorMessages } from '../libs/hooks/useErrorMessages';
import TextField, { type TextFieldProps } from './TextField';

interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'ref'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A `TextField` bound to a react-hook-form field, with its error translated. */
export default function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  error,
  onChangeText,
  onBlur,
  ...fieldProps
}: FormTextFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const { getValidationMessage } = useErrorMessages();
  return (
    <TextField
      {...fieldProps}
      ref={field.ref}
      value={field.value}
      error={error ?? getValidationMessage(fieldState.error?.message)}
      onChangeText={text => {
        field.onChange(text);
        onChangeText?.(text);
      }}
      onBlur={event => {
        field.onBlur();
        onBlur?.(event);
      }}
    />
  );
}
