import { useLingui } from '@lingui/react/macro'
import { signIn } from '@sixfold/vault-core/sync/syncAccount'
import { SIGN_IN_CODE_LENGTH } from '@sixfold/vault-core/sync/syncForms'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { Button } from '../../components/Button'
import { PageIntro } from '../../components/PageIntro'
import { Screen } from '../../components/Screen'
import { Text } from '../../components/Text'
import { TextField } from '../../components/TextField'
import { showToast } from '../../components/Toast'
import { useAndroidBack } from '../../components/useAndroidBack'
import { useSession } from '../../stores/scopes'
import { useSyncServer } from '../../stores/syncServer'
import { sizes } from '../../theme'
import { useCurrentTime } from './useCurrentTime'
import { useSyncRequest } from './useSyncRequest'

/** The server sends an address one code a minute. */
const RESEND_INTERVAL_SECONDS = 60

export interface SentCode {
  email: string
  sentAt: number
}

interface SignInCodeStepProps {
  sentCode: SentCode
  onResend: () => Promise<void>
  onSignedIn: () => Promise<void>
  onBack: () => void
}

export function SignInCodeStep({
  sentCode: { email, sentAt },
  onResend,
  onSignedIn,
  onBack
}: SignInCodeStepProps) {
  const { t } = useLingui()
  const session = useSession()
  const server = useSyncServer()
  const [code, setCode] = useState('')
  useAndroidBack(onBack)

  const verification = useSyncRequest(async (enteredCode: string) => {
    await signIn(session, server, { email, code: enteredCode })
    await onSignedIn()
  })
  const resend = useSyncRequest(async () => {
    verification.clearError()
    await onResend()
    setCode('')
    showToast(t`New code sent`)
  })

  function handleChange(text: string) {
    const digits = text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH)
    // Each submission costs an attempt.
    if (digits === code) return
    setCode(digits)
    verification.clearError()
    resend.clearError()
    if (digits.length === SIGN_IN_CODE_LENGTH) verification.run(digits)
  }

  return (
    <Screen
      onBack={onBack}
      footer={
        <>
          <Button
            label={t`Sign in`}
            isDisabled={code.length < SIGN_IN_CODE_LENGTH}
            isLoading={verification.isPending}
            onPress={() => verification.run(code)}
          />
          <ResendButton
            sentAt={sentAt}
            isLoading={resend.isPending}
            onPress={resend.run}
          />
        </>
      }
    >
      <PageIntro
        title={t`Check your email`}
        message={t`Enter the code we sent to ${email}. It works for 10 minutes.`}
      />
      <TextField
        isMonospace
        autoFocus
        label={t`Six-digit code`}
        inputMode="numeric"
        autoComplete="one-time-code"
        value={code}
        error={verification.errorMessage ?? resend.errorMessage}
        hint={t`Nothing yet? Look in your spam folder.`}
        onChangeText={handleChange}
      />
    </Screen>
  )
}

interface ResendButtonProps {
  sentAt: number
  isLoading: boolean
  onPress: () => void
}

function ResendButton({ sentAt, isLoading, onPress }: ResendButtonProps) {
  const { t } = useLingui()
  const elapsedSeconds = Math.max(0, (useCurrentTime(1000) - sentAt) / 1000)
  const seconds = Math.ceil(RESEND_INTERVAL_SECONDS - elapsedSeconds)
  if (seconds > 0) {
    return (
      <View style={styles.countdown}>
        <Text color="textMuted" isCentered>
          {t`You can ask for a new code in ${seconds} s`}
        </Text>
      </View>
    )
  }
  return (
    <Button
      variant="text"
      label={t`Send a new code`}
      isLoading={isLoading}
      onPress={onPress}
    />
  )
}

const styles = StyleSheet.create({
  countdown: { minHeight: sizes.control, justifyContent: 'center' }
})
