import type { CredentialIdentities } from '@sixfold/vault-core/autofill/suggestions'
import type { SheetReply } from '@sixfold/vault-core/autofill/sheetReply'

/** Android has a setting for each. iOS has one for both. */
export type ProviderRole = 'passwords' | 'passkeys'
export type ProviderStatus = 'enabled' | 'disabled' | 'unsupported'

/** The system's copy of site and user names, from which it suggests an item while the vault is locked. */
export interface IdentityStore {
  replaceIdentities(identities: CredentialIdentities): Promise<void>
}

/** The system's AutoFill and passkey framework. */
export interface CredentialProvider {
  getStatus(role: ProviderRole): Promise<ProviderStatus>
  openSettings(role: ProviderRole): Promise<void>
  /** Answers the request and closes its sheet. Only the first reply counts. */
  sendReply(requestId: string, reply: SheetReply): void
  /** Null on Android, which has no such store. */
  identityStore: IdentityStore | null
}
