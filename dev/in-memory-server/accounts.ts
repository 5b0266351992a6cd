import { base64urlnopad } from '@scure/base'
import { encodeUtf8 } from '@sixfold/vault-core/crypto/utf8'
import {
  Refusal,
  type Account,
  type Credentials,
  type ServerState
} from './serverState'

export const DAY_MS = 86_400_000
const TOKEN_LIFETIME_MS = 90 * DAY_MS
const CODE_LIFETIME_MS = 600_000
const CODE_INTERVAL_MS = 60_000
const MAX_ATTEMPT_COUNT = 5

export function parseEmail(input: string): string {
  const email = input.trim().toLowerCase()
  if (!/^[^@\s]+@[^@\s]+\.[^@\s]+$/.test(email))
    throw new Refusal('INVALID_EMAIL')
  return email
}

export function findOrCreateAccount(
  state: ServerState,
  email: string
): Account {
  const account = state.accountsByEmail.get(email) ?? {
    email,
    vault: null,
    deletionScheduledAt: null
  }
  state.accountsByEmail.set(email, account)
  return account
}

/** The JWT has a sequence number where a signature would be: the server looks tokens up. */
export function issueToken(state: ServerState, email: string): string {
  const expiresAt = state.getTime() + TOKEN_LIFETIME_MS
  const token = [
    { alg: 'none' },
    { exp: Math.floor(expiresAt / 1000) },
    state.generateSequenceNumber()
  ]
    .map((part) => base64urlnopad.encode(encodeUtf8(JSON.stringify(part))))
    .join('.')
  const account = findOrCreateAccount(state, email)
  state.sessionsByToken.set(token, { account, expiresAt })
  return token
}

export function hasValidToken(
  state: ServerState,
  { token }: Credentials
): boolean {
  const session = state.sessionsByToken.get(token ?? '')
  return session !== undefined && session.expiresAt > state.getTime()
}

export function authenticateAccount(
  state: ServerState,
  credentials: Credentials
): Account {
  const account = state.sessionsByToken.get(credentials.token ?? '')?.account
  if (
    !account ||
    !hasValidToken(state, credentials) ||
    state.accountsByEmail.get(account.email) !== account
  )
    throw new Refusal('UNAUTHORIZED')
  return account
}

export function requestCode(state: ServerState, emailInput: string): void {
  const email = parseEmail(emailInput)
  const now = state.getTime()
  const previousSentAt = state.codesByEmail.get(email)?.sentAt ?? -Infinity
  const waitMs = previousSentAt + CODE_INTERVAL_MS - now
  if (waitMs > 0) {
    throw new Refusal('TOO_MANY_REQUESTS', {
      retryAfterSeconds: Math.ceil(waitMs / 1000)
    })
  }
  state.codesByEmail.set(email, {
    code: String(480_000 + state.generateSequenceNumber()),
    sentAt: now,
    remainingAttemptCount: MAX_ATTEMPT_COUNT
  })
}

export function verifyCode(
  state: ServerState,
  body: { email: string; code: string }
): { token: string } {
  const email = parseEmail(body.email)
  const sentCode = state.codesByEmail.get(email)
  if (
    !sentCode?.remainingAttemptCount ||
    state.getTime() >= sentCode.sentAt + CODE_LIFETIME_MS
  )
    throw new Refusal('CODE_EXPIRED')

  if (body.code !== sentCode.code) {
    const remainingAttemptCount = --sentCode.remainingAttemptCount
    throw new Refusal('INVALID_CODE', { remainingAttemptCount })
  }
  sentCode.remainingAttemptCount = 0
  return { token: issueToken(state, email) }
}
