import { useLingui } from '@lingui/react/macro'
import type { OtpAccount } from '@sixfold/vault-core/otp/otpAccount'
import { toOtpFormValues } from '@sixfold/vault-core/otp/otpForm'
import { Banner } from '../../components/Banner'
import { Button } from '../../components/Button'
import { ButtonRow } from '../../components/ButtonRow'
import { Screen } from '../../components/Screen'
import { useDiscardGuard } from '../../components/useDiscardGuard'
import {
  useRouteParams,
  useVaultNavigation
} from '../../navigation/vaultNavigation'
import { useSessionScope } from '../../stores/scopes'
import { AdvancedOtpFields } from '../codes/AdvancedOtpFields'
import { OtpFields } from '../codes/OtpFields'
import { useOtpForm } from '../codes/useOtpForm'
import { getPrefillStore } from './addFlow'
import { CameraProblemBanner } from './CameraProblemBanner'
import { useAccountSources } from './useAccountSources'
import { useSaveAccount } from './useSaveAccount'

const OTP_LINK_PATTERN = /^\s*otpauth[a-z-]*:\/\/./i

export function AddCodeScreen() {
  const { t } = useLingui()
  const navigation = useVaultNavigation()
  const { cameraProblem, isPrefilled, ...flowParams } =
    useRouteParams<'AddCode'>() ?? {}
  const prefillStore = getPrefillStore(useSessionScope())
  const { form, baseAccount, setBaseAccount, hasChanges } = useOtpForm(
    isPrefilled ? prefillStore.getState().account : undefined,
    { isUnsaved: true }
  )
  const { discardSheet, allowLeaving } = useDiscardGuard(hasChanges)
  const { requestSave, isSaving, promptSheet } = useSaveAccount(
    flowParams,
    allowLeaving
  )
  const sources = useAccountSources(fillForm)
  const submit = () =>
    form.handleSubmit(({ account }) => requestSave(account))()

  function fillForm(account: OtpAccount) {
    const { issuer, label } = form.getValues()
    setBaseAccount(account)
    form.reset({
      ...toOtpFormValues(account),
      issuer: account.issuer || issuer,
      label: account.label || label
    })
  }

  /** A link that is pasted into the key's field fills the whole form. */
  function changeSecret(text: string) {
    if (OTP_LINK_PATTERN.test(text)) sources.readText(text, 'link')
    else
      form.setValue('secret', text, {
        shouldDirty: true,
        shouldValidate: form.formState.isSubmitted
      })
  }

  return (
    <Screen
      title={t`Add an account`}
      onBack={navigation.goBack}
      footer={<Button label={t`Save`} isLoading={isSaving} onPress={submit} />}
    >
      {cameraProblem && !baseAccount && (
        <>
          <CameraProblemBanner problem={cameraProblem} />
          <ButtonRow>
            <Button
              variant="secondary"
              icon="image-outline"
              label={t`From a photo`}
              isLoading={sources.isScanningPhoto}
              onPress={sources.scanPhoto}
            />
            <Button
              variant="secondary"
              icon="link-variant"
              label={t`Paste a link`}
              onPress={sources.pasteLink}
            />
          </ButtonRow>
        </>
      )}
      {sources.errorMessage && (
        <Banner tone="danger" message={sources.errorMessage} />
      )}
      {baseAccount && !sources.errorMessage && (
        <Banner
          message={
            baseAccount.issuer || baseAccount.label
              ? t`Check that this is the account that you meant to add, then save it.`
              : t`This setup code has no name. Give it one, so that you can find it later.`
          }
        />
      )}
      <OtpFields
        form={form}
        secretProps={{
          isInitiallyRevealed: !isPrefilled,
          placeholder: t`The key or otpauth:// link`,
          onChangeText: changeSecret,
          onSubmitEditing: submit
        }}
      />
      <AdvancedOtpFields form={form} />
      {promptSheet}
      {discardSheet}
    </Screen>
  )
}
