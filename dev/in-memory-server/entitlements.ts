import { authenticateAccount } from './accounts'
import {
  Refusal,
  type Account,
  type Credentials,
  type ServerState,
  type Subscription
} from './serverState'

function computeEntitlement(state: ServerState, subscriptions: Subscription[]) {
  const expiresAt = subscriptions
    .map((subscription) => subscription.expiresAt)
    .filter((expiry) => Date.parse(expiry) > state.getTime())
    .sort()
    .at(-1)
  return { isPremium: expiresAt !== undefined, expiresAt: expiresAt ?? null }
}

export function listSubscriptions(state: ServerState, account: Account) {
  return [...state.subscriptionsByReceipt.values()].filter(
    (subscription) => subscription.account === account
  )
}

export function getEntitlement(state: ServerState, account: Account) {
  return computeEntitlement(state, listSubscriptions(state, account))
}

export function verifyReceipt(
  state: ServerState,
  credentials: Credentials,
  { store, receipt }: { store: string; receipt: string }
) {
  const account =
    credentials.token === null ? null : authenticateAccount(state, credentials)
  const subscription = state.subscriptionsByReceipt.get(receipt)
  if (subscription?.store !== store) throw new Refusal('INVALID_RECEIPT')
  if (account) subscription.account = account
  return computeEntitlement(state, [subscription])
}
