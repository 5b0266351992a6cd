import { useLingui } from '@lingui/react/macro'
import { useWatch } from 'react-hook-form'
import { FormSecretField, FormTextField } from '../../components/FormField'
import { ItemIcon } from '../../components/ItemIcon'
import type { SecretFieldProps } from '../../components/SecretField'
import { formatOtpFormError } from './formatOtpFormError'
import type { OtpForm } from './useOtpForm'

interface OtpFieldsProps {
  form: OtpForm
  secretProps: Partial<SecretFieldProps>
}

/** The service, the account and the setup key. */
export function OtpFields({ form, secretProps }: OtpFieldsProps) {
  const { t } = useLingui()
  const { control, setFocus } = form
  const issuer = useWatch({ control, name: 'issuer' })
  const binding = { control, formatError: formatOtpFormError }

  return (
    <>
      <FormTextField
        {...binding}
        name="issuer"
        label={t`Service`}
        placeholder={t`The website or app`}
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('label')}
        trailing={issuer.trim() !== '' && <ItemIcon name={issuer} size={30} />}
      />
      <FormTextField
        {...binding}
        name="label"
        label={t`Account`}
        placeholder={t`Your username or email`}
        keyboardType="email-address"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('secret')}
        // Either name satisfies the rule, whose error stands under the service.
        onBlur={() => form.formState.isSubmitted && form.trigger('issuer')}
      />
      <FormSecretField
        {...binding}
        name="secret"
        label={t`Setup key`}
        returnKeyType="done"
        {...secretProps}
      />
    </>
  )
}
