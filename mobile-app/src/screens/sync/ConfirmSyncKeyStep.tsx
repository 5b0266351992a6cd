import { useLingui } from '@lingui/react/macro'
import {
  normalizeSyncKeyText,
  splitSyncKey,
  type SyncKey
} from '@sixfold/vault-core/sync/syncKey'
import { useState } from 'react'
import { Button } from '../../components/Button'
import { PageIntro } from '../../components/PageIntro'
import { Screen } from '../../components/Screen'
import { TextField } from '../../components/TextField'
import { useAndroidBack } from '../../components/useAndroidBack'
import { useAsyncAction } from '../../components/useAsyncAction'

interface ConfirmSyncKeyStepProps {
  syncKey: SyncKey
  confirmLabel: string
  onConfirmed: () => Promise<void>
  onBack: () => void
}

export function ConfirmSyncKeyStep({
  syncKey,
  confirmLabel,
  onConfirmed,
  onBack
}: ConfirmSyncKeyStepProps) {
  const { t } = useLingui()
  const [text, setText] = useState('')
  const [isWrong, setIsWrong] = useState(false)
  useAndroidBack(onBack)

  const [confirm, isPending] = useAsyncAction(async () => {
    const acceptedTexts = [splitSyncKey(syncKey).at(-1), syncKey]
    if (acceptedTexts.includes(normalizeSyncKeyText(text))) await onConfirmed()
    else setIsWrong(true)
  })

  return (
    <Screen
      onBack={onBack}
      footer={
        <>
          <Button
            label={confirmLabel}
            isLoading={isPending}
            onPress={confirm}
          />
          <Button
            variant="text"
            label={t`Show the key again`}
            onPress={onBack}
          />
        </>
      }
    >
      <PageIntro
        title={t`Check your copy`}
        message={t`Enter the last group of the key you saved. Without the key, a lost phone can’t be restored.`}
      />
      <TextField
        isMonospace
        autoFocus
        label={t`Last four characters`}
        autoCapitalize="characters"
        returnKeyType="done"
        value={text}
        error={
          isWrong
            ? t`That doesn’t match. Look at the key again and correct your copy.`
            : undefined
        }
        onChangeText={(newText) => {
          setText(newText)
          setIsWrong(false)
        }}
        onSubmitEditing={() => confirm()}
      />
    </Screen>
  )
}
