import { t } from '@lingui/core/macro'
import {
  createVault,
  type CreateVaultOptions,
  type CreateVaultResult
} from '@sixfold/vault-core/unlock/createVault'
import type { PasswordRejection } from '@sixfold/vault-core/unlock/throttle'
import {
  readUnlockMethods,
  unlockWithBiometrics,
  unlockWithPassword,
  type BiometricUnlockFailure,
  type LocationRefusal,
  type UnlockMethods,
  type UnlockOptions,
  type UnlockSuccess
} from '@sixfold/vault-core/unlock/unlockVault'
import { isVaultError } from '@sixfold/vault-core/vault/vaultError'
import type { VaultSession } from '@sixfold/vault-core/vault/VaultSession'
import { createAuthenticationPrompt } from './authenticationPrompt'
import { defineAppStore, useAppStore } from './defineStore'
import { getDeviceStore, getVaultDevice } from './deviceStore'
import { getPremiumStore } from './premiumStore'
import { useAppScope, type SessionScope } from './scopes'

export type UnlockMethod = 'password' | 'biometrics'

/** What the user has to settle once the vault is open. */
export type UnlockFollowUp = 'resetPassword' | 'repairBiometrics'

export type LockPhase =
  | { name: 'starting' }
  | { name: 'failed'; reason: 'newerFormat' | 'unreadable' }
  | { name: 'onboarding' }
  /** After the user's own lock, the biometric prompt waits for a tap. */
  | { name: 'locked'; methods: UnlockMethods; isLockedByUser: boolean }
  | { name: 'unlocked'; scope: SessionScope; method: UnlockMethod }

/** The location lock's part in the latest attempt. Null until a key has been accepted, so that it reveals no setting. */
export type LocationStatus = 'locating' | LocationRefusal['reason'] | null

interface LockState {
  phase: LockPhase
  locationStatus: LocationStatus
  followUp: UnlockFollowUp | null
  setFollowUp(followUp: UnlockFollowUp | null): void
  /** A refusal left on the lock screen would reveal a vault other than the decoy that opens next. */
  clearLocationRefusal(): void
  /** Opens the database and shows onboarding or the lock screen. */
  start(): Promise<void>
  createVault(options: CreateVaultOptions): Promise<CreateVaultResult>
  unlockWithPassword(
    password: string
  ): Promise<UnlockSuccess | PasswordRejection | LocationRefusal>
  unlockWithBiometrics(): Promise<
    UnlockSuccess | BiometricUnlockFailure | LocationRefusal
  >
  lock(cause: 'user' | 'system'): void
}

export const getLockStore = defineAppStore<LockState>((app) => (set, get) => {
  async function showLockScreen(isLockedByUser: boolean): Promise<void> {
    try {
      const { device, openDevice } = getDeviceStore(app).getState()
      const methods = await readUnlockMethods(device ?? (await openDevice()))
      await getPremiumStore(app).getState().loadEntitlement()
      if (get().phase.name === 'unlocked') return
      set({
        phase: methods
          ? { name: 'locked', methods, isLockedByUser }
          : { name: 'onboarding' }
      })
    } catch (error) {
      // A failed read must never lead to onboarding, which would offer to create a vault over the unreadable one.
      set({
        phase: {
          name: 'failed',
          reason: isVaultError(error, 'newer_format')
            ? 'newerFormat'
            : 'unreadable'
        }
      })
    }
  }

  function enterSession(session: VaultSession, method: UnlockMethod): void {
    const { phase, followUp } = get()
    set({
      // Without a keystore slot, the follow-up is about another vault's.
      followUp: session.getHeader().keystoreSlot ? followUp : null,
      locationStatus: null,
      phase: {
        name: 'unlocked',
        scope: { app, services: app.services, session },
        method
      }
    })
    if (phase.name === 'unlocked') phase.scope.session.lock()
  }

  async function runUnlock<
    Failure extends PasswordRejection | BiometricUnlockFailure
  >(
    method: UnlockMethod,
    unlock: (
      options: UnlockOptions
    ) => Promise<UnlockSuccess | LocationRefusal | Failure>
  ): Promise<UnlockSuccess | LocationRefusal | Failure> {
    try {
      const result = await unlock({
        onLocating: () => set({ locationStatus: 'locating' })
      })
      if (result.status === 'success') enterSession(result.session, method)
      if (result.status === 'locationRefused')
        set({ locationStatus: result.reason })
      return result
    } catch (error) {
      set({ locationStatus: null })
      throw error
    }
  }

  return {
    phase: { name: 'starting' },
    locationStatus: null,
    followUp: null,

    setFollowUp: (followUp) => set({ followUp }),

    clearLocationRefusal() {
      if (get().locationStatus !== 'locating') set({ locationStatus: null })
    },

    start: () => showLockScreen(false),

    async createVault(options) {
      const result = await createVault(getVaultDevice(app), options)
      if (result.status === 'success') {
        set({ followUp: null })
        enterSession(
          result.session,
          options.password === undefined ? 'biometrics' : 'password'
        )
      }
      return result
    },

    unlockWithPassword: (password) =>
      runUnlock<PasswordRejection>('password', (options) =>
        unlockWithPassword(getVaultDevice(app), password, options)
      ),

    async unlockWithBiometrics() {
      const prompt = createAuthenticationPrompt(t`Unlock Sixfold`)
      const result = await runUnlock<BiometricUnlockFailure>(
        'biometrics',
        (options) => unlockWithBiometrics(getVaultDevice(app), prompt, options)
      )
      if (result.status === 'keyLost') set({ followUp: 'repairBiometrics' })
      return result
    },

    lock(cause) {
      const { phase } = get()
      if (phase.name !== 'unlocked') return
      set({ phase: { name: 'starting' }, followUp: null })
      phase.scope.session.lock()
      void showLockScreen(cause === 'user')
    }
  }
})

export function useLockActions(): Omit<
  LockState,
  'phase' | 'followUp' | 'locationStatus'
> {
  return getLockStore(useAppScope()).getState()
}

export function useLockPhase(): LockPhase {
  return useAppStore(getLockStore, (state) => state.phase)
}

export function useLocationStatus(): LocationStatus {
  return useAppStore(getLockStore, (state) => state.locationStatus)
}
