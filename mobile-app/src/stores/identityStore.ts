import { VAULT_SETTINGS } from '@sixfold/vault-core/vault/settings'
import { createAuthenticationPrompt } from './authenticationPrompt'
import { defineSessionStore } from './defineStore'
import { useSessionScope } from './scopes'

interface PasswordRequest {
  reason: string
  /** Closes the password sheet. */
  settle(isConfirmed: boolean): void
}

export interface IdentityChecks {
  /** Asks for biometrics, or for the master password where biometrics cannot be used. `reason` is shown to the user. */
  confirmIdentity(reason: string): Promise<boolean>
  /** Asks for the master password, whatever else is enrolled. */
  confirmMasterPassword(reason: string): Promise<boolean>
  /** The guard of every reveal and copy. It asks only when "Require biometrics to reveal or copy" is on. */
  authorizeSecretAccess(reason: string): Promise<boolean>
}

interface IdentityState extends IdentityChecks {
  passwordRequest: PasswordRequest | null
}

export const getIdentityStore = defineSessionStore<IdentityState>(
  ({ services, session }) =>
    (set, get) => {
      session.onLock(() => get()?.passwordRequest?.settle(false))

      return {
        passwordRequest: null,

        async confirmIdentity(reason) {
          const hasPassword = session.getHeader().passwordWrap !== null
          const hasBiometrics =
            (await services.biometrics.getBiometryType()) !== null
          if (hasPassword && !hasBiometrics)
            return get().confirmMasterPassword(reason)

          const status = await services.biometrics.confirmIdentity(
            createAuthenticationPrompt(reason),
            {
              allowPasscode: !hasPassword
            }
          )
          if (session.isLocked) return false
          if (status === 'unavailable' && hasPassword)
            return get().confirmMasterPassword(reason)
          return status === 'success'
        },

        confirmMasterPassword(reason) {
          get().passwordRequest?.settle(false)
          return new Promise((resolve) => {
            function settle(isConfirmed: boolean): void {
              set({ passwordRequest: null })
              resolve(isConfirmed && !session.isLocked)
            }
            set({ passwordRequest: { reason, settle } })
          })
        },

        async authorizeSecretAccess(reason) {
          if (session.isLocked) return false
          return (
            !session.getDocument(VAULT_SETTINGS).revealNeedsBiometric ||
            get().confirmIdentity(reason)
          )
        }
      }
    }
)

export function useIdentityChecks(): IdentityChecks {
  return getIdentityStore(useSessionScope()).getState()
}
