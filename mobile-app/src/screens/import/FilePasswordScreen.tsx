import { useState, type ReactNode } from 'react'
import { Button } from '../../components/Button'
import { Screen } from '../../components/Screen'
import { SecretField } from '../../components/SecretField'

interface FilePasswordScreenProps {
  title: string
  fileCard: ReactNode
  label: string
  hint: string
  /** Why the submitted password was rejected. Typing hides it. */
  error: string | undefined
  submitLabel: string
  isBusy: boolean
  onSubmit: (password: string) => void
  onBack: () => void
}

export function FilePasswordScreen({
  title,
  fileCard,
  label,
  hint,
  error,
  submitLabel,
  isBusy,
  onSubmit,
  onBack
}: FilePasswordScreenProps) {
  const [password, setPassword] = useState('')
  const [submittedPassword, setSubmittedPassword] = useState<string | null>(
    null
  )

  function submitPassword() {
    if (isBusy || password === '') return
    setSubmittedPassword(password)
    onSubmit(password)
  }

  return (
    <Screen
      title={title}
      onBack={onBack}
      footer={
        <Button
          label={submitLabel}
          isLoading={isBusy}
          isDisabled={password === ''}
          onPress={submitPassword}
        />
      }
    >
      {fileCard}
      <SecretField
        autoFocus
        label={label}
        hint={hint}
        error={password === submittedPassword && !isBusy ? error : undefined}
        value={password}
        onChangeText={setPassword}
        returnKeyType="go"
        submitBehavior="submit"
        onSubmitEditing={submitPassword}
      />
    </Screen>
  )
}
