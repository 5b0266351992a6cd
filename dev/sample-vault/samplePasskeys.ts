import { sha256 } from '@noble/hashes/sha2.js'
import { base64urlnopad } from '@scure/base'
import { encodeUtf8 } from '@sixfold/vault-core/crypto/utf8'
import { createPasskeyContent } from '@sixfold/vault-core/vault/itemContent'
import type { NewItem, PasskeyContent } from '@sixfold/vault-core/vault/items'

/** Its id, handle and key are derived from its names, so they are no secret. */
export function buildPasskeyItem(
  rpId: string,
  userName: string,
  createdAt = Date.UTC(2026, 10, 3, 12)
): NewItem<PasskeyContent> {
  const deriveBytes = (purpose: string) =>
    base64urlnopad.encode(sha256(encodeUtf8(`${purpose} ${rpId} ${userName}`)))
  return {
    content: createPasskeyContent({
      rpId,
      userName,
      createdAt,
      algorithm: 'ES256',
      userHandle: deriveBytes('userHandle'),
      credentialId: deriveBytes('credentialId'),
      privateKey: deriveBytes('privateKey')
    })
  }
}

export const SAMPLE_PASSKEYS = [
  buildPasskeyItem('github.com', 'ann-codes'),
  buildPasskeyItem('google.com', 'ann@example.com', Date.UTC(2026, 4, 21, 12)),
  buildPasskeyItem('google.com', 'ops@example.com', Date.UTC(2026, 11, 9, 12)),
  buildPasskeyItem('shopify.com', 'ann@example.com', Date.UTC(2027, 0, 4, 12))
]
