import { zodResolver } from '@hookform/resolvers/zod'
import { useLingui } from '@lingui/react/macro'
import { emailFormSchema } from '@sixfold/vault-core/sync/syncForms'
import { SYNC_STATE } from '@sixfold/vault-core/sync/syncState'
import { useForm } from 'react-hook-form'
import { Banner } from '../../components/Banner'
import { Button } from '../../components/Button'
import { PageIntro } from '../../components/PageIntro'
import { Screen } from '../../components/Screen'
import { useDocument } from '../../stores/vaultHooks'
import { EmailField } from './EmailField'
import { useSyncRequest } from './useSyncRequest'

interface SignInEmailStepProps {
  initialEmail?: string
  onSubmit: (email: string) => Promise<void>
  onBack: () => void
}

export function SignInEmailStep({
  initialEmail,
  onSubmit,
  onBack
}: SignInEmailStepProps) {
  const { t } = useLingui()
  const { email, syncKey } = useDocument(SYNC_STATE)
  // Another address would discard the sync key, which signing out warns of.
  const isAddressFixed = syncKey !== null
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: initialEmail ?? email ?? '' }
  })
  const request = useSyncRequest(
    handleSubmit((values) => onSubmit(values.email))
  )

  return (
    <Screen
      onBack={onBack}
      footer={
        <Button
          label={t`Email me a code`}
          isLoading={request.isPending}
          onPress={request.run}
        />
      }
    >
      <PageIntro
        title={t`Sign in with your email`}
        message={t`We’ll send you a six-digit code. There’s no password to remember, and a new address gets a new account.`}
      />
      <EmailField
        control={control}
        name="email"
        autoFocus={!isAddressFixed}
        readOnly={isAddressFixed}
        hint={
          isAddressFixed
            ? t`To use another address, sign out first.`
            : undefined
        }
        returnKeyType="send"
        onSubmitEditing={() => request.run()}
      />
      {request.errorMessage && (
        <Banner tone="danger" message={request.errorMessage} />
      )}
    </Screen>
  )
}
