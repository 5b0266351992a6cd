import { useState } from 'react'
import { DEV_PORTS } from '../../backend/devPorts'
import type { MailboxMessage } from '../../backend/mailbox'
import type { PanelSection } from '../panelSection'

const MESSAGES_URL = `http://127.0.0.1:${DEV_PORTS.mailbox}/messages`
const MAX_MESSAGE_COUNT = 3

/** It fetches on request only, since polling a mailbox that is not running would fill the console with errors. */
function MailboxControls() {
  const [messages, setMessages] = useState<MailboxMessage[]>([])
  const [note, setNote] = useState('Sign-in codes arrive here.')

  async function checkMail() {
    try {
      const response = await fetch(MESSAGES_URL)
      const received: MailboxMessage[] = await response.json()
      setMessages(received.slice(0, MAX_MESSAGE_COUNT))
      setNote(received.length === 0 ? 'The mailbox is empty.' : '')
    } catch {
      setNote('The mailbox does not answer. “npm run dev” starts it.')
    }
  }

  return (
    <>
      <div className="row">
        <button onClick={() => void checkMail()}>Check mail</button>
      </div>
      {note && <p>{note}</p>}
      {messages.map(({ to, subject, text, code, receivedAt }) => (
        <div key={`${to} ${receivedAt}`}>
          <p>
            {new Date(receivedAt).toLocaleTimeString()}, to {to}: {subject}
          </p>
          <output aria-label={`Message to ${to}`}>{code ?? text}</output>
        </div>
      ))}
    </>
  )
}

export const section: PanelSection = {
  title: 'Mailbox',
  order: 77,
  Content: MailboxControls
}
