import { zodResolver } from '@hookform/resolvers/zod'
import { useLingui } from '@lingui/react/macro'
import {
  createNewPasswordSchema,
  type NewPasswordValues
} from '@sixfold/vault-core/passwords/newPasswordForm'
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form'
import { StyleSheet, View } from 'react-native'
import { FormSecretField } from '../../components/FormField'
import { PasswordStrength } from '../../components/PasswordStrength'
import {
  loadAndEstimateEntropy,
  usePasswordEntropy
} from '../../components/usePasswordEntropy'
import { spacing } from '../../theme'

export function useNewPasswordForm(): UseFormReturn<NewPasswordValues> {
  return useForm<NewPasswordValues>({
    defaultValues: { password: '', confirmation: '' },
    resolver: zodResolver(createNewPasswordSchema(loadAndEstimateEntropy))
  })
}

interface NewPasswordFieldsProps {
  form: UseFormReturn<NewPasswordValues>
  label: string
  onSubmit: () => void
}

/** A new master, decoy or backup password: typed twice, with its strength. */
export function NewPasswordFields({
  form,
  label,
  onSubmit
}: NewPasswordFieldsProps) {
  const { t } = useLingui()
  const entropyBits = usePasswordEntropy(
    useWatch({ control: form.control, name: 'password' })
  )
  return (
    <>
      <FormSecretField
        control={form.control}
        name="password"
        label={label}
        formatError={() =>
          t`This is too easy to guess. Try four or more unrelated words.`
        }
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('confirmation')}
      />
      <View style={styles.meter}>
        <PasswordStrength entropyBits={entropyBits} />
      </View>
      <FormSecretField
        control={form.control}
        name="confirmation"
        label={t`Type it again`}
        formatError={() => t`The two entries don’t match.`}
        returnKeyType="done"
        onSubmitEditing={() => onSubmit()}
      />
    </>
  )
}

const styles = StyleSheet.create({ meter: { paddingHorizontal: spacing.xs } })
