import type { ComponentProps } from 'react'
import { Screen } from '../../../components/Screen'
import { useAndroidBack } from '../../../components/useAndroidBack'
import { useSendReply } from './replyContext'

/** A screen of the sheet. Without `onBack` or `onClose`, it has a close button that cancels the request. */
export function SheetScreen({
  onBack,
  onClose,
  ...props
}: ComponentProps<typeof Screen>) {
  const sendReply = useSendReply()
  const close =
    onClose ?? (() => sendReply({ kind: 'cancel', reason: 'userCancelled' }))
  useAndroidBack(onBack ?? close)
  return (
    <Screen {...props} onBack={onBack} onClose={onBack ? undefined : close} />
  )
}
