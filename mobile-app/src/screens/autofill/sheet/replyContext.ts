import type { SheetReply } from '@sixfold/vault-core/autofill/sheetReply'
import { createContext, useContext } from 'react'

type SendReply = (reply: SheetReply) => void

export const ReplyContext = createContext<SendReply | null>(null)

/** The function answers the system, which closes the sheet. */
export function useSendReply(): SendReply {
  const sendReply = useContext(ReplyContext)
  if (!sendReply) throw new Error('useSendReply requires a ReplyContext')
  return sendReply
}
