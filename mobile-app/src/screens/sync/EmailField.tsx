import { useLingui } from '@lingui/react/macro'
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form'
import { FormTextField } from '../../components/FormField'
import type { TextFieldProps } from '../../components/TextField'
import { describeFieldError } from './describeSyncError'

interface EmailFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'label'
> {
  control: Control<Values, unknown, Output>
  name: FieldPathByValue<Values, string>
}

export function EmailField<Values extends FieldValues, Output>(
  props: EmailFieldProps<Values, Output>
) {
  const { t } = useLingui()
  return (
    <FormTextField
      label={t`Email address`}
      inputMode="email"
      autoComplete="email"
      formatError={describeFieldError}
      {...props}
    />
  )
}
