import { useLingui } from '@lingui/react/macro'
import { createDecoy } from '@sixfold/vault-core/decoy/createDecoy'
import { disableWidgets } from '@sixfold/vault-core/widgets/widgetSettings'
import { useState } from 'react'
import { useWatch } from 'react-hook-form'
import { Banner } from '../../components/Banner'
import { Button } from '../../components/Button'
import { EmptyState } from '../../components/EmptyState'
import { PageIntro } from '../../components/PageIntro'
import { Screen } from '../../components/Screen'
import { useAsyncAction } from '../../components/useAsyncAction'
import { useVaultNavigation } from '../../navigation/vaultNavigation'
import { useIdentityChecks } from '../../stores/identityStore'
import { useLockActions } from '../../stores/lockStore'
import { useSessionScope } from '../../stores/scopes'
import { disableSuggestions } from '../../stores/suggestions'
import {
  NewPasswordFields,
  useNewPasswordForm
} from '../unlock/NewPasswordFields'

export function DecoyPasswordScreen() {
  const [isCreated, setIsCreated] = useState(false)
  return isCreated ? (
    <DecoyReady />
  ) : (
    <DecoyPasswordForm onCreated={() => setIsCreated(true)} />
  )
}

function DecoyPasswordForm({ onCreated }: { onCreated: () => void }) {
  const { t } = useLingui()
  const navigation = useVaultNavigation()
  const scope = useSessionScope()
  const { services, session } = scope
  const { confirmMasterPassword } = useIdentityChecks()
  const form = useNewPasswordForm()
  const typedPassword = useWatch({ control: form.control, name: 'password' })
  const [refusedPassword, setRefusedPassword] = useState<string | null>(null)

  async function saveDecoy(password: string) {
    if (!(await confirmMasterPassword(t`Enter your master password`))) return
    const result = await createDecoy(session, {
      password,
      withdrawPublishedData: () =>
        Promise.all([
          disableWidgets(session, services.widgets),
          disableSuggestions(scope)
        ])
    })
    if (result === 'success') onCreated()
    else setRefusedPassword(password)
  }
  const [submit, isPending] = useAsyncAction(
    form.handleSubmit(({ password }) => saveDecoy(password))
  )

  return (
    <Screen
      onBack={navigation.goBack}
      footer={
        <Button
          label={t`Create decoy vault`}
          isLoading={isPending}
          onPress={submit}
        />
      }
    >
      <PageIntro
        title={t`Choose a decoy password`}
        message={t`Pick one you’ll recall under pressure, and that gives no hint of your master password.`}
      />
      {typedPassword === refusedPassword && (
        <Banner
          tone="danger"
          message={t`That’s your master password, which always opens this vault. Choose a different one.`}
        />
      )}
      <NewPasswordFields
        form={form}
        label={t`Decoy password`}
        onSubmit={submit}
      />
    </Screen>
  )
}

function DecoyReady() {
  const { t } = useLingui()
  const navigation = useVaultNavigation()
  const { lock } = useLockActions()
  return (
    <Screen
      footer={
        <>
          <Button
            label={t`Lock and open the decoy`}
            onPress={() => lock('user')}
          />
          <Button variant="text" label={t`Later`} onPress={navigation.goBack} />
        </>
      }
    >
      <EmptyState
        icon="check"
        title={t`Your decoy vault is ready`}
        message={t`It’s empty, which convinces no one. Unlock with the decoy password and add a few accounts you could afford to lose.`}
      />
    </Screen>
  )
}
