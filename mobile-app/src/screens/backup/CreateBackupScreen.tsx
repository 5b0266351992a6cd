import { useLingui } from '@lingui/react/macro'
import { ImportError } from '@sixfold/vault-core/importers/importError'
import { useState } from 'react'
import { Banner } from '../../components/Banner'
import { Button } from '../../components/Button'
import { EmptyState } from '../../components/EmptyState'
import { Screen } from '../../components/Screen'
import { useAsyncAction } from '../../components/useAsyncAction'
import { useVaultNavigation } from '../../navigation/vaultNavigation'
import { useIdentityChecks } from '../../stores/identityStore'
import { useSessionScope } from '../../stores/scopes'
import {
  NewPasswordFields,
  useNewPasswordForm
} from '../unlock/NewPasswordFields'
import { saveBackup } from './saveBackup'

export function CreateBackupScreen() {
  const { t } = useLingui()
  const navigation = useVaultNavigation()
  const scope = useSessionScope()
  const { confirmIdentity } = useIdentityChecks()
  const form = useNewPasswordForm()
  const [fileName, setFileName] = useState<string | null>(null)
  const [failure, setFailure] = useState<ImportError | null>(null)

  const [submitForm, isSaving] = useAsyncAction(() =>
    form.handleSubmit(async ({ password }) => {
      // Whoever chooses the passphrase can read the whole vault.
      if (!(await confirmIdentity(t`Confirm it’s you to create a backup`)))
        return
      setFailure(null)
      try {
        setFileName(await saveBackup(scope, password))
      } catch (error) {
        if (!(error instanceof ImportError)) throw error
        setFailure(error)
      }
    })()
  )

  if (fileName !== null) {
    return (
      <Screen footer={<Button label={t`Done`} onPress={navigation.goBack} />}>
        <EmptyState
          icon="shield-check-outline"
          title={t`Backup saved and tested`}
          message={t`Your passphrase opens ${fileName}. Keep a copy somewhere other than this phone.`}
        />
      </Screen>
    )
  }

  const isTooLarge =
    failure?.code === 'file_too_large' || failure?.code === 'too_many_items'
  return (
    <Screen
      title={t`Create a backup`}
      onBack={navigation.goBack}
      footer={
        <Button
          label={t`Save backup`}
          isLoading={isSaving}
          onPress={() => submitForm()}
        />
      }
    >
      {failure && (
        <Banner
          tone="danger"
          title={t`No backup was saved`}
          message={
            isTooLarge
              ? t`A backup holds up to 50,000 items and 64 MB, and your vault is larger.`
              : t`The file didn’t pass its test. Close other apps, check your free storage and try again.`
          }
        />
      )}
      <NewPasswordFields
        form={form}
        label={t`Backup passphrase`}
        onSubmit={submitForm}
      />
      <Banner
        tone="warning"
        title={t`Write it down`}
        message={t`Nobody can recover this passphrase. Don’t keep it only in Sixfold: you’ll need it when you can’t get in.`}
      />
    </Screen>
  )
}
