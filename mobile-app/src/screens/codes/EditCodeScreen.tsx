import { useLingui } from '@lingui/react/macro'
import { getChangedOtpFields } from '@sixfold/vault-core/otp/otpForm'
import type { OtpEntry } from '@sixfold/vault-core/vault/items'
import { editOtpEntry } from '@sixfold/vault-core/vault/otpOperations'
import { useController } from 'react-hook-form'
import { Button } from '../../components/Button'
import { FormTextField } from '../../components/FormField'
import { Screen } from '../../components/Screen'
import { showToast } from '../../components/Toast'
import { useAsyncAction } from '../../components/useAsyncAction'
import { useDiscardGuard } from '../../components/useDiscardGuard'
import {
  useRouteParams,
  useVaultNavigation
} from '../../navigation/vaultNavigation'
import { useIdentityChecks } from '../../stores/identityStore'
import { useSession } from '../../stores/scopes'
import { MissingItemScreen } from '../items/MissingItemScreen'
import { TagsField } from '../items/TagsField'
import { useEditedItem } from '../items/useEditedItem'
import { AdvancedOtpFields } from './AdvancedOtpFields'
import { formatOtpFormError } from './formatOtpFormError'
import { OtpFields } from './OtpFields'
import { useOtpForm } from './useOtpForm'

export function EditCodeScreen() {
  const { id } = useRouteParams<'EditCode'>()
  const { item, reviveItem } = useEditedItem('otp', id)
  if (!item) return <MissingItemScreen />
  return <EditCodeForm entry={item} reviveItem={reviveItem} />
}

interface EditCodeFormProps {
  entry: OtpEntry
  reviveItem: () => Promise<void>
}

function EditCodeForm({ entry, reviveItem }: EditCodeFormProps) {
  const { t } = useLingui()
  const navigation = useVaultNavigation()
  const session = useSession()
  const { authorizeSecretAccess } = useIdentityChecks()
  const { form, baseAccount, hasChanges } = useOtpForm(entry)
  const { field: tags } = useController({ control: form.control, name: 'tags' })
  const { discardSheet, allowLeaving } = useDiscardGuard(hasChanges)

  const [save, isSaving] = useAsyncAction(() =>
    form.handleSubmit(async (result) => {
      const patch = getChangedOtpFields(baseAccount, result)
      await reviveItem()
      const id = await editOtpEntry(session, entry.id, patch)
      allowLeaving()
      navigation.popTo('CodeDetail', { id })
      showToast(t`Changes saved`)
    })()
  )

  return (
    <Screen
      title={t`Edit account`}
      onBack={navigation.goBack}
      footer={<Button label={t`Save`} isLoading={isSaving} onPress={save} />}
    >
      <OtpFields
        form={form}
        secretProps={{
          confirmReveal: () =>
            authorizeSecretAccess(t`Confirm it’s you to reveal`)
        }}
      />
      <TagsField itemType="otp" value={tags.value} onChange={tags.onChange} />
      <FormTextField
        control={form.control}
        name="notes"
        formatError={formatOtpFormError}
        label={t`Notes`}
        autoCapitalize="sentences"
        multiline
        minHeight={80}
      />
      <AdvancedOtpFields form={form} />
      {discardSheet}
    </Screen>
  )
}
