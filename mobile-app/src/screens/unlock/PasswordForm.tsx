import { useLingui } from '@lingui/react/macro'
import type { PasswordRejection } from '@sixfold/vault-core/unlock/throttle'
import { useState } from 'react'
import { Button } from '../../components/Button'
import { SecretField } from '../../components/SecretField'
import { useAsyncAction } from '../../components/useAsyncAction'
import { useServices } from '../../stores/scopes'
import { formatCountdown, useThrottleCountdown } from './useThrottleCountdown'

interface PasswordFormProps {
  submitLabel: string
  autoFocus: boolean
  /** Resolves to the rejection, or to null when the password was right. */
  onSubmit: (password: string) => Promise<PasswordRejection | null>
}

/** Asks for the master password, and shows the throttle. */
export function PasswordForm({
  submitLabel,
  autoFocus,
  onSubmit
}: PasswordFormProps) {
  const { t } = useLingui()
  const { haptics } = useServices()
  const [password, setPassword] = useState('')
  const [error, setError] = useState<string>()
  const [remainingSeconds, startDelay] = useThrottleCountdown()
  const isThrottled = remainingSeconds > 0
  const countdown = formatCountdown(remainingSeconds)

  const [submit, isPending] = useAsyncAction(async () => {
    if (password === '') return setError(t`Enter your master password.`)
    const rejection = await onSubmit(password)
    if (!rejection) return setPassword('')
    haptics.play('error')
    startDelay(rejection.delayMs)
    setError(
      rejection.delayMs > 0
        ? undefined
        : t`That password isn’t right. Try again.`
    )
  })

  function changePassword(text: string) {
    setPassword(text)
    setError(undefined)
  }

  return (
    <>
      <SecretField
        label={t`Master password`}
        value={password}
        error={
          isThrottled
            ? t`Too many wrong passwords. Wait before you try again.`
            : error
        }
        autoFocus={autoFocus}
        returnKeyType="go"
        submitBehavior="submit"
        onChangeText={changePassword}
        onSubmitEditing={() => submit()}
      />
      <Button
        label={isThrottled ? t`Try again in ${countdown}` : submitLabel}
        isLoading={isPending}
        isDisabled={isThrottled}
        onPress={submit}
      />
    </>
  )
}
