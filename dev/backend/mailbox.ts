import PostalMime from 'postal-mime'
import { buffer } from 'node:stream/consumers'
import { SMTPServer } from 'smtp-server'

import {
  listenOnLoopback,
  LOOPBACK_HOST,
  startJsonService,
  type RunningService
} from './listen'

export interface MailboxMessage {
  to: string
  subject: string
  text: string
  /** The sign-in code, or null for a message without one. */
  code: string | null
  receivedAt: string
}

/** `GET {url}/messages` lists the messages, newest first. */
export interface Mailbox extends RunningService {
  smtpUrl: string
  /** Returns the code of the newest message to `email`. */
  getLatestCode(email: string): string
}

export async function startMailbox(
  smtpPort: number,
  httpPort: number
): Promise<Mailbox> {
  const messages: MailboxMessage[] = []

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, _session, callback) {
      buffer(stream)
        .then(parseMessage)
        .then((message) => {
          messages.unshift(message)
          callback()
        }, callback)
    }
  })
  // A client that disconnects abruptly must not end the process.
  smtpServer.on('error', (error) => console.error(`Mailbox: ${error.message}`))
  const boundSmtpPort = await listenOnLoopback(smtpServer.server, smtpPort)

  const httpService = await startJsonService(httpPort, async (request) =>
    request.url === '/messages'
      ? { status: 200, body: messages }
      : { status: 404, body: { message: 'path must be /messages' } }
  )

  return {
    url: httpService.url,
    smtpUrl: `smtp://${LOOPBACK_HOST}:${boundSmtpPort}`,
    getLatestCode(email) {
      const code = messages.find((message) => message.to === email)?.code
      if (!code) throw new Error(`mailbox has no code for email ${email}`)
      return code
    },
    async stop() {
      await httpService.stop()
      await new Promise<void>((resolve) => smtpServer.close(resolve))
    }
  }
}

async function parseMessage(source: Buffer): Promise<MailboxMessage> {
  const { to, subject = '', text = '' } = await PostalMime.parse(source)
  return {
    to: to?.[0]?.address ?? '',
    subject,
    text,
    code: /^\d{6}$/m.exec(text)?.[0] ?? null,
    receivedAt: new Date().toISOString()
  }
}
