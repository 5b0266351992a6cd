import { zodResolver } from '@hookform/resolvers/zod'
import { useLingui } from '@lingui/react/macro'
import { syncKeyFormSchema } from '@sixfold/vault-core/sync/syncForms'
import {
  formatSyncKey,
  type PairingCode
} from '@sixfold/vault-core/sync/syncKey'
import { useState } from 'react'
import { useForm } from 'react-hook-form'
import { Banner } from '../../components/Banner'
import { Button } from '../../components/Button'
import { FormTextField } from '../../components/FormField'
import { PageIntro } from '../../components/PageIntro'
import { Screen } from '../../components/Screen'
import { describeFieldError } from './describeSyncError'
import { EmailField } from './EmailField'
import { SyncKeyScanner } from './SyncKeyScanner'
import { useSyncRequest } from './useSyncRequest'

interface SyncKeyFormProps {
  title: string
  message: string
  /** Without one, the form also asks for the address. */
  accountEmail?: string
  onSubmit: (pairingCode: PairingCode) => Promise<void>
  onKeyLost: () => void
  onBack: () => void
}

/** Takes a sync key by typing or from the camera. It needs no open vault. */
export function SyncKeyForm({
  title,
  message,
  accountEmail,
  onSubmit,
  onKeyLost,
  onBack
}: SyncKeyFormProps) {
  const { t } = useLingui()
  const [isScanning, setIsScanning] = useState(false)
  const { control, handleSubmit, setValue, setFocus } = useForm({
    resolver: zodResolver(syncKeyFormSchema),
    defaultValues: { email: accountEmail ?? '', syncKey: '' }
  })
  const request = useSyncRequest(handleSubmit((values) => onSubmit(values)))

  function handleScan({ syncKey, email }: PairingCode) {
    setIsScanning(false)
    setValue('email', accountEmail ?? email)
    setValue('syncKey', formatSyncKey(syncKey))
    request.run()
  }

  if (isScanning) {
    return (
      <SyncKeyScanner onScan={handleScan} onBack={() => setIsScanning(false)} />
    )
  }
  return (
    <Screen
      onBack={onBack}
      footer={
        <>
          <Button
            label={t`Continue`}
            isLoading={request.isPending}
            onPress={request.run}
          />
          <Button
            variant="text"
            label={t`I don’t have my sync key`}
            onPress={onKeyLost}
          />
        </>
      }
    >
      <PageIntro title={title} message={message} />
      <Button
        variant="secondary"
        icon="qrcode-scan"
        label={t`Scan the QR code`}
        onPress={() => setIsScanning(true)}
      />
      {accountEmail === undefined && (
        <EmailField
          control={control}
          name="email"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('syncKey')}
        />
      )}
      <FormTextField
        isMonospace
        multiline
        minHeight={76}
        control={control}
        name="syncKey"
        label={t`Sync key`}
        hint={t`Eight groups of four. Dashes and spaces are optional.`}
        autoCapitalize="characters"
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        formatError={describeFieldError}
        onSubmitEditing={() => request.run()}
      />
      {request.errorMessage && (
        <Banner tone="danger" message={request.errorMessage} />
      )}
    </Screen>
  )
}
