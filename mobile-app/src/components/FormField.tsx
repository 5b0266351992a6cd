import { useController } from 'react-hook-form'
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form'
import { SecretField, type SecretFieldProps } from './SecretField'
import { TextField, type TextFieldProps } from './TextField'

interface Binding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>
  name: FieldPathByValue<Values, string>
  /** Turns the schema's message, which is an error code, into the user's text. */
  formatError?: (code: string) => string
}

function useFieldProps<Values extends FieldValues, Output>({
  control,
  name,
  formatError = (message) => message
}: Binding<Values, Output>) {
  const { field, fieldState } = useController({ control, name })
  const errorCode = fieldState.error?.message
  return {
    ref: field.ref,
    value: field.value,
    onChangeText: field.onChange,
    onBlur: field.onBlur,
    error: errorCode ? formatError(errorCode) : undefined
  }
}

/** A TextField bound to react-hook-form. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  formatError,
  ...props
}: Binding<Values, Output> & TextFieldProps) {
  const fieldProps = useFieldProps({ control, name, formatError })
  return <TextField {...fieldProps} {...props} />
}

/** A SecretField bound to react-hook-form. */
export function FormSecretField<Values extends FieldValues, Output>({
  control,
  name,
  formatError,
  ...props
}: Binding<Values, Output> & SecretFieldProps) {
  const fieldProps = useFieldProps({ control, name, formatError })
  return <SecretField {...fieldProps} {...props} />
}
