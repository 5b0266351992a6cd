import type { CryptoProvider } from '../crypto/cryptoProvider'
import { openEnvelope, sealEnvelope } from '../crypto/envelope'
import { decodeUtf8, encodeUtf8 } from '../crypto/utf8'
import { VaultError } from './vaultError'

const ENVELOPE_FORMAT_VERSION = 1

export type EnvelopePurpose =
  | 'record'
  | 'segment'
  | 'document'
  | 'vault-key'
  | 'key-check'

/** Binds an envelope to its purpose and its row, so that it cannot be moved to another. */
export function encodeAssociatedData(
  purpose: EnvelopePurpose,
  vaultId: string,
  id = ''
): Uint8Array {
  return encodeUtf8(
    `sixfold:${purpose}:${ENVELOPE_FORMAT_VERSION}:${vaultId}:${id}`
  )
}

/** Owns one vault key. After `destroy`, every method throws VaultError `locked`. */
export class VaultCipher {
  readonly vaultId: string
  private readonly crypto: CryptoProvider
  private key: Uint8Array | null

  constructor(crypto: CryptoProvider, vaultId: string, key: Uint8Array) {
    this.crypto = crypto
    this.vaultId = vaultId
    this.key = key
  }

  get isDestroyed(): boolean {
    return this.key === null
  }

  sealJson(purpose: EnvelopePurpose, id: string, value: object): Uint8Array {
    const associatedData = encodeAssociatedData(purpose, this.vaultId, id)
    return sealEnvelope(
      this.crypto,
      this.getKey(),
      encodeUtf8(JSON.stringify(value)),
      associatedData
    )
  }

  /** Null when the envelope is damaged or belongs elsewhere. Authenticated JSON is ours, so its shape is not checked. */
  openJson<Value extends object>(
    purpose: EnvelopePurpose,
    id: string,
    envelope: Uint8Array
  ): Value | null {
    const associatedData = encodeAssociatedData(purpose, this.vaultId, id)
    const plaintext = openEnvelope(
      this.crypto,
      this.getKey(),
      envelope,
      associatedData
    )
    return plaintext && JSON.parse(decodeUtf8(plaintext))
  }

  /** `work` receives a copy, because a lock during its awaits would otherwise make it store a zeroed key. */
  async runWithKey<Result>(
    work: (key: Uint8Array) => Promise<Result>
  ): Promise<Result> {
    const keyCopy = Uint8Array.from(this.getKey())
    try {
      return await work(keyCopy)
    } finally {
      keyCopy.fill(0)
    }
  }

  destroy(): void {
    this.key?.fill(0)
    this.key = null
  }

  assertUsable(): void {
    this.getKey()
  }

  private getKey(): Uint8Array {
    if (!this.key)
      throw new VaultError('locked', `vault ${this.vaultId} is locked`)
    return this.key
  }
}
