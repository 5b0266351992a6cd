import { useLingui } from '@lingui/react/macro'
import type { SheetReply } from '@sixfold/vault-core/autofill/sheetReply'
import type { ReactNode } from 'react'
import { Button } from '../../../components/Button'
import { EmptyState } from '../../../components/EmptyState'
import type { IconName } from '../../../components/Icon'
import type { Tone } from '../../../theme'
import { useSendReply } from './replyContext'
import { SheetScreen } from './SheetScreen'

interface NoticeScreenProps {
  icon: IconName
  tone?: Tone
  title: string
  message: string
  /** Sent when the user closes the notice. */
  reply?: SheetReply
  /** A primary Button, above the one that closes. */
  action?: ReactNode
}

/** Explains why the request ends here. */
export function NoticeScreen({
  reply = { kind: 'cancel', reason: 'userCancelled' },
  action,
  ...content
}: NoticeScreenProps) {
  const { t } = useLingui()
  const sendReply = useSendReply()
  const close = () => sendReply(reply)
  return (
    <SheetScreen
      title="Sixfold"
      onClose={close}
      footer={
        <>
          {action}
          <Button
            variant={action ? 'text' : 'primary'}
            label={t`Go back`}
            onPress={close}
          />
        </>
      }
    >
      <EmptyState {...content} />
    </SheetScreen>
  )
}
