import { useLingui } from '@lingui/react/macro'
import { useWatch } from 'react-hook-form'
import { StyleSheet, View } from 'react-native'
import { FormSecretField } from '../../components/FormField'
import { IconButton } from '../../components/IconButton'
import { PasswordStrength } from '../../components/PasswordStrength'
import { usePasswordEntropy } from '../../components/usePasswordEntropy'
import { useVaultNavigation } from '../../navigation/vaultNavigation'
import { useIdentityChecks } from '../../stores/identityStore'
import { spacing } from '../../theme'
import { useRequirePremium } from '../premium/useRequirePremium'
import type { LoginFormControl } from './useLoginForm'

interface PasswordFieldProps {
  control: LoginFormControl
  /** The field starts with a password from the vault, so revealing it passes the guard. */
  isStored: boolean
}

export function PasswordField({ control, isStored }: PasswordFieldProps) {
  const { t } = useLingui()
  const navigation = useVaultNavigation()
  const requirePremium = useRequirePremium()
  const { authorizeSecretAccess } = useIdentityChecks()
  const password = useWatch({ control, name: 'password' })
  const entropyBits = usePasswordEntropy(password)

  function openGenerator() {
    if (requirePremium())
      navigation.navigate('Generator', { isOpenedFromForm: true })
  }

  return (
    <View style={styles.field}>
      <FormSecretField
        control={control}
        name="password"
        label={t`Password`}
        returnKeyType="done"
        confirmReveal={async () =>
          !isStored || authorizeSecretAccess(t`Confirm it’s you to reveal`)
        }
        trailing={
          <IconButton
            icon="dice-5-outline"
            color="primary"
            label={t`Generate a password`}
            onPress={openGenerator}
          />
        }
      />
      {password !== '' && (
        <View style={styles.meter}>
          <PasswordStrength entropyBits={entropyBits} />
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  field: { gap: spacing.md },
  meter: { paddingHorizontal: spacing.xs }
})
