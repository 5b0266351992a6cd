import type { OtpAccount } from '@sixfold/vault-core/otp/otpAccount'
import { defineSessionStore } from '../../stores/defineStore'

export type CameraProblem = 'denied' | 'unavailable'

export interface AddFlowParams {
  /** The key of the route that opened the flow. That route receives `AddedCodeParams` once the entry is saved. */
  callerRouteKey?: string
}

export interface AddedCodeParams {
  addedOtpEntryId?: string
}

/** Hands a scanned or linked account to the form, since a route parameter must not hold a secret. */
export const getPrefillStore = defineSessionStore<{
  account: OtpAccount | undefined
}>(() => () => ({ account: undefined }))
