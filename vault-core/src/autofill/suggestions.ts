import { defineDocument } from '../vault/documents'
import type { VaultSession } from '../vault/VaultSession'
import { findLinkedCode, listLoginSites } from './matchItems'

export const AUTOFILL_SETTINGS = defineDocument('autofill-settings', {
  /** Off by default, because the system shows suggestions while the vault is locked. */
  hasSuggestions: false
})

interface SiteIdentity {
  itemId: string
  domain: string
  userName: string
}

interface PasskeyIdentity {
  itemId: string
  rpId: string
  userName: string
  credentialId: string
  userHandle: string
}

/** Names only: it holds no password, key or code. */
export interface CredentialIdentities {
  passwords: SiteIdentity[]
  codes: SiteIdentity[]
  passkeys: PasskeyIdentity[]
}

/** Empty unless this vault has switched suggestions on. */
export function listCredentialIdentities(
  session: VaultSession
): CredentialIdentities {
  const identities: CredentialIdentities = {
    passwords: [],
    codes: [],
    passkeys: []
  }
  if (!session.getDocument(AUTOFILL_SETTINGS).hasSuggestions) return identities

  const { items } = session
  for (const login of items.listItems('login')) {
    const userName = login.username || login.title
    const code = findLinkedCode(items, login)
    const hosts = new Set(listLoginSites(login).map(({ host }) => host))
    for (const domain of hosts) {
      if (login.password !== '')
        identities.passwords.push({ itemId: login.id, domain, userName })
      if (code) identities.codes.push({ itemId: code.id, domain, userName })
    }
  }
  identities.passkeys = items
    .listItems('passkey')
    .map(({ id, rpId, userName, credentialId, userHandle }) => ({
      itemId: id,
      rpId,
      userName,
      credentialId,
      userHandle
    }))
  return identities
}
