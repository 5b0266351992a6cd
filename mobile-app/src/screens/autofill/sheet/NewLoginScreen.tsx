import { zodResolver } from '@hookform/resolvers/zod'
import { useLingui } from '@lingui/react/macro'
import type { Credentials } from '@sixfold/vault-core/autofill/formValues'
import type { Requester } from '@sixfold/vault-core/autofill/requester'
import {
  getNewLoginValues,
  sheetLoginSchema
} from '@sixfold/vault-core/autofill/saveLogin'
import {
  addLogin,
  getLoginFields,
  type LoginFormValues
} from '@sixfold/vault-core/logins/loginForm'
import { useState } from 'react'
import { useForm } from 'react-hook-form'
import { Button } from '../../../components/Button'
import { ConfirmSheet } from '../../../components/ConfirmSheet'
import { FormSecretField, FormTextField } from '../../../components/FormField'
import { IconButton } from '../../../components/IconButton'
import { reportError } from '../../../components/reportError'
import { useAsyncAction } from '../../../components/useAsyncAction'
import { useSessionScope } from '../../../stores/scopes'
import { publishSuggestions } from '../../../stores/suggestions'
import { GeneratorStep } from './GeneratorStep'
import { useSendReply } from './replyContext'
import { RequesterCard } from './RequesterCard'
import { SheetScreen } from './SheetScreen'

interface NewLoginScreenProps {
  requester: Requester
  /** What the user has already submitted to the site. No password is generated in its place. */
  submitted?: Credentials
  submitLabel: string
  onSaved: (credentials: Credentials) => void
  /** Without it, leaving cancels the request. */
  onBack?: () => void
}

/** It has no strength meter, whose dictionaries would count against the iOS extension's memory limit. */
export function NewLoginScreen({
  requester,
  submitted,
  submitLabel,
  onSaved,
  onBack
}: NewLoginScreenProps) {
  const { t } = useLingui()
  const scope = useSessionScope()
  const sendReply = useSendReply()
  const [overlay, setOverlay] = useState<'generator' | 'discard' | null>(null)
  const form = useForm<LoginFormValues>({
    resolver: zodResolver(sheetLoginSchema),
    defaultValues: getNewLoginValues(requester, submitted)
  })
  const { control } = form
  const { isDirty } = form.formState

  const [save, isSaving] = useAsyncAction(() =>
    form.handleSubmit(async (values) => {
      await addLogin(scope.session, values)
      await publishSuggestions(scope).catch(reportError)
      onSaved(getLoginFields(values))
    })()
  )

  const leave =
    onBack ?? (() => sendReply({ kind: 'cancel', reason: 'userCancelled' }))
  const confirmLeaving = isDirty ? () => setOverlay('discard') : leave

  if (overlay === 'generator') {
    return (
      <GeneratorStep
        onUse={(generated) => {
          form.setValue('password', generated, { shouldDirty: true })
          form.clearErrors('password')
          setOverlay(null)
        }}
        onBack={() => setOverlay(null)}
      />
    )
  }
  return (
    <SheetScreen
      title={submitted ? t`Save this login?` : t`New login`}
      onBack={onBack && confirmLeaving}
      onClose={confirmLeaving}
      footer={
        <Button label={submitLabel} isLoading={isSaving} onPress={save} />
      }
    >
      <RequesterCard requester={requester} />
      <FormTextField
        control={control}
        name="title"
        label={t`Name`}
        placeholder={t`The website or app`}
        formatError={() => t`Enter a name.`}
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('username')}
      />
      <FormTextField
        control={control}
        name="username"
        label={t`Username`}
        placeholder={t`Username or email`}
        keyboardType="email-address"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormSecretField
        control={control}
        name="password"
        label={t`Password`}
        formatError={() => t`Enter a password.`}
        returnKeyType="done"
        trailing={
          !submitted && (
            <IconButton
              icon="dice-5-outline"
              color="primary"
              label={t`Generate a password`}
              onPress={() => setOverlay('generator')}
            />
          )
        }
      />
      <ConfirmSheet
        isOpen={overlay === 'discard'}
        isDanger
        title={t`Discard this login?`}
        message={t`It hasn’t been saved in your vault.`}
        confirmLabel={t`Discard`}
        cancelLabel={t`Keep editing`}
        onConfirm={leave}
        onClose={() => setOverlay(null)}
      />
    </SheetScreen>
  )
}
