import type { Transport } from '@sixfold/vault-core/platform/network'
import { DAY_MS, findOrCreateAccount, issueToken } from './accounts'
import { listSubscriptions } from './entitlements'
import { applyFault, type Fault, type FaultScope } from './faults'
import { getApiPath, routeRequest } from './routes'
import {
  createServerState,
  notifyChangeListeners,
  type StoredVault
} from './serverState'
import { openSubscription } from './subscription'

const SUBSCRIPTION_DURATION_MS = 30 * DAY_MS

/** The whole API in memory, for Jest and the browser. Devices that share one instance sync with each other. */
export function createInMemoryServer(
  getBaseTime: () => number = () => Date.now()
) {
  let clockOffsetMs = 0
  const getTime = () => getBaseTime() + clockOffsetMs
  const state = createServerState(getTime)
  let scheduledFaults: {
    fault: Fault
    path?: string
    remainingCount: number
  }[] = []

  function takeFault(path: string): Fault | undefined {
    const scheduled = scheduledFaults.find(
      (candidate) =>
        candidate.remainingCount > 0 && (candidate.path ?? path) === path
    )
    if (scheduled) scheduled.remainingCount--
    return scheduled?.fault
  }

  const transport: Transport = {
    async fetch(request) {
      const handleRequest = () => routeRequest(state, request)
      const fault = takeFault(getApiPath(request))
      const response = await (fault
        ? applyFault(fault, request.signal, handleRequest)
        : handleRequest())
      response.headers.set('date', new Date(getTime()).toUTCString())
      return response
    },
    openSocket: (_url, listener) => openSubscription(state, listener)
  }

  /** Returns a receipt that `entitlement.verify` accepts. `expiresAt` is an ISO time, 30 days from now by default. */
  function issueReceipt(purchase: { store: string; expiresAt?: string }) {
    const receipt = `receipt-${state.generateSequenceNumber()}`
    state.subscriptionsByReceipt.set(receipt, {
      store: purchase.store,
      expiresAt:
        purchase.expiresAt ??
        new Date(getTime() + SUBSCRIPTION_DURATION_MS).toISOString(),
      account: null
    })
    return receipt
  }

  function getSubscription(receipt: string) {
    const subscription = state.subscriptionsByReceipt.get(receipt)
    if (!subscription) throw new Error(`receipt ${receipt} was never issued`)
    return subscription
  }

  return {
    ...transport,

    addFault(fault: Fault, { path, requestCount = Infinity }: FaultScope = {}) {
      scheduledFaults.push({ fault, path, remainingCount: requestCount })
    },
    clearFaults() {
      scheduledFaults = []
    },
    /** Sets the server's clock ahead of `getBaseTime`, or behind it. */
    setClockOffset(offsetMs: number) {
      clockOffsetMs = offsetMs
    },

    getLatestCode(email: string): string {
      const code = state.codesByEmail.get(email)?.code
      if (!code) throw new Error(`no code was sent to email ${email}`)
      return code
    },
    /** Creates the account if needed, and returns its JWT without an emailed code. */
    issueToken: (email: string) => issueToken(state, email),
    revokeTokens: () => state.sessionsByToken.clear(),
    getAccount: (email: string) => state.accountsByEmail.get(email),

    issueReceipt,
    /** A later `expiresAt` is a renewal, and a past one an expiry or a refund. */
    setReceiptExpiry(receipt: string, expiresAt: string) {
      getSubscription(receipt).expiresAt = expiresAt
    },
    /** Binds a new subscription to the account, as a purchase on another phone does. */
    grantPremium(email: string) {
      const subscription = getSubscription(issueReceipt({ store: 'appStore' }))
      subscription.account = findOrCreateAccount(state, email)
    },
    endPremium(email: string) {
      const account = findOrCreateAccount(state, email)
      for (const subscription of listSubscriptions(state, account))
        subscription.expiresAt = new Date(0).toISOString()
    },

    /** Overwrites the stored vault, as a rollback or a damaged disk does. */
    setVault(email: string, vault: StoredVault | null) {
      findOrCreateAccount(state, email).vault = vault
      notifyChangeListeners(state)
    }
  }
}

export type InMemoryServer = ReturnType<typeof createInMemoryServer>
