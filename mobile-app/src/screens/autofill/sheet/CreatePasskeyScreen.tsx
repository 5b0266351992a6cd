import { useLingui } from '@lingui/react/macro'
import type { RegistrationTask } from '@sixfold/vault-core/autofill/sheetTask'
import {
  findExcludedPasskey,
  registerPasskey
} from '@sixfold/vault-core/passkeys/authenticator'
import { Button } from '../../../components/Button'
import { Card } from '../../../components/Card'
import { DetailRow } from '../../../components/DetailRow'
import { IconTile } from '../../../components/IconTile'
import { PageIntro } from '../../../components/PageIntro'
import { reportError } from '../../../components/reportError'
import { useAsyncAction } from '../../../components/useAsyncAction'
import { useIsPremium } from '../../../stores/premiumStore'
import { useSessionScope } from '../../../stores/scopes'
import { publishSuggestions } from '../../../stores/suggestions'
import { useItems } from '../../../stores/vaultHooks'
import { NoticeScreen } from './NoticeScreen'
import { PremiumNotice } from './PremiumNotice'
import { useSendReply } from './replyContext'
import { SheetScreen } from './SheetScreen'

export function CreatePasskeyScreen({ task }: { task: RegistrationTask }) {
  const { t } = useLingui()
  const { rpId: siteName, userName } = task
  const scope = useSessionScope()
  const sendReply = useSendReply()
  const isPremium = useIsPremium()
  const excludedPasskey = findExcludedPasskey(useItems('passkey'), task)

  const [createPasskey, isSaving] = useAsyncAction(async () => {
    const credential = await registerPasskey(scope.session, task)
    if (!credential) return
    await publishSuggestions(scope).catch(reportError)
    sendReply({ kind: 'registration', credential })
  })

  if (excludedPasskey) {
    return (
      <NoticeScreen
        icon="account-key-outline"
        title={t`You already have this passkey`}
        message={t`Sixfold holds a passkey for this account on ${siteName}. Use it to sign in.`}
        reply={{ kind: 'cancel', reason: 'excluded' }}
      />
    )
  }
  if (!isPremium) return <PremiumNotice />
  return (
    <SheetScreen
      footer={
        <Button
          label={t`Create passkey`}
          isLoading={isSaving}
          onPress={createPasskey}
        />
      }
    >
      <PageIntro
        picture={<IconTile icon="account-key-outline" size={56} />}
        title={t`Create a passkey?`}
        message={t`You’ll sign in by unlocking Sixfold, with no password to type. It works only on this website and its apps.`}
      />
      <Card>
        <DetailRow label={t`Website`} value={siteName} />
        {userName !== '' && <DetailRow label={t`Username`} value={userName} />}
      </Card>
    </SheetScreen>
  )
}
