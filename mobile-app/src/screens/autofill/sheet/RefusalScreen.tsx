import { useLingui } from '@lingui/react/macro'
import type { Refusal } from '@sixfold/vault-core/autofill/sheetTask'
import { useEffect, useEffectEvent } from 'react'
import { Button } from '../../../components/Button'
import { NoticeScreen } from './NoticeScreen'
import { useSendReply } from './replyContext'

interface RefusalScreenProps {
  refusal: Refusal
  onRetry: () => void
}

export function RefusalScreen({ refusal, onRetry }: RefusalScreenProps) {
  const { t } = useLingui()
  switch (refusal.cause) {
    case 'malformed':
      return <ImmediateCancellation />
    case 'noFields':
      return (
        <NoticeScreen
          icon="form-textbox"
          tone="neutral"
          title={t`No sign-in form here`}
          message={t`Sixfold can’t tell which fields to use. Open the app to copy or save the login yourself.`}
          reply={{ kind: 'cancel', reason: 'notFound' }}
        />
      )
    case 'unsupportedAlgorithm': {
      const siteName = refusal.rpId
      return (
        <NoticeScreen
          icon="key-remove"
          tone="neutral"
          title={t`Sixfold can’t create this passkey`}
          message={t`${siteName} asks for a kind of key that Sixfold doesn’t make. Sign in there another way.`}
          reply={{ kind: 'cancel', reason: 'unsupportedAlgorithm' }}
        />
      )
    }
    case 'untrustedCaller': {
      const { rpId: siteName, packageName: appName } = refusal
      return (
        <NoticeScreen
          icon="shield-alert-outline"
          tone="danger"
          title={t`This app can’t use that passkey`}
          message={t`Nothing shows that ${appName} may sign in to ${siteName}. Open the website in your browser instead.`}
          reply={{ kind: 'cancel', reason: 'untrustedCaller' }}
        />
      )
    }
    case 'unreachable': {
      const siteName = refusal.rpId
      return (
        <NoticeScreen
          icon="cloud-off-outline"
          tone="warning"
          title={t`Can’t check this app`}
          message={t`Sixfold asks ${siteName} whether this app is its own, and got no answer. Check your connection.`}
          reply={{ kind: 'cancel', reason: 'untrustedCaller' }}
          action={<Button label={t`Try again`} onPress={onRetry} />}
        />
      )
    }
  }
}

function ImmediateCancellation() {
  const sendReply = useSendReply()
  const cancel = useEffectEvent(() =>
    sendReply({ kind: 'cancel', reason: 'malformed' })
  )
  useEffect(() => cancel(), [])
  return null
}
