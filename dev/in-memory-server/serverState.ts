import type { ApiErrorCode } from '@sixfold/vault-core/api/apiContract'

export interface StoredVault {
  etag: string
  /** Base64. */
  blob: string
  syncToken: string
}

export interface Account {
  email: string
  vault: StoredVault | null
  deletionScheduledAt: string | null
}

export interface SignInCode {
  code: string
  sentAt: number
  remainingAttemptCount: number
}

export interface Subscription {
  store: string
  expiresAt: string
  account: Account | null
}

export interface ServerState {
  getTime(): number
  accountsByEmail: Map<string, Account>
  sessionsByToken: Map<string, { account: Account; expiresAt: number }>
  codesByEmail: Map<string, SignInCode>
  subscriptionsByReceipt: Map<string, Subscription>
  /** Called after any vault has been written or deleted. */
  changeListeners: Set<() => void>
  generateSequenceNumber(): number
}

export interface Credentials {
  token: string | null
  syncToken: string | null
}

export class Refusal extends Error {
  readonly code: ApiErrorCode
  readonly data?: object

  constructor(code: ApiErrorCode, data?: object) {
    super(`request refused with ${code}`)
    this.code = code
    this.data = data
  }
}

export function createServerState(getTime: () => number): ServerState {
  let sequenceNumber = 0
  return {
    getTime,
    accountsByEmail: new Map(),
    sessionsByToken: new Map(),
    codesByEmail: new Map(),
    subscriptionsByReceipt: new Map(),
    changeListeners: new Set(),
    generateSequenceNumber: () => ++sequenceNumber
  }
}

export function notifyChangeListeners(state: ServerState): void {
  for (const listener of state.changeListeners) listener()
}
