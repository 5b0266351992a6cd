import { base32crockford, base64, hex } from '@scure/base'
import { createDecipheriv, hkdfSync } from 'node:crypto'
import fixture from '../../../test/fixtures/sync-blob-v1.json'
import { nodeCrypto } from '../../../test/support/nodeCrypto'
import { decryptSyncBlob, encryptSyncBlob, type SyncPayload } from './syncBlob'
import { deriveSyncSecrets } from './syncKey'

const { encryptionKey, syncToken } = deriveSyncSecrets(
  nodeCrypto,
  fixture.syncKey
)
const payload = fixture.payload as SyncPayload
const blob = base64.decode(fixture.blob)
const decrypt = (bytes: Uint8Array) =>
  decryptSyncBlob(nodeCrypto, encryptionKey, bytes)
const matchCode = (code: string) => expect.objectContaining({ code })

it('opens the frozen blob of format 1', () => {
  expect(decrypt(blob)).toEqual(payload)
})

it('derives the frozen encryption key and sync token', () => {
  expect([hex.encode(encryptionKey), syncToken]).toEqual([
    fixture.encryptionKey,
    fixture.syncToken
  ])
})

it('writes a blob that node:crypto opens by the documented steps', () => {
  const bytes = encryptSyncBlob(nodeCrypto, encryptionKey, payload)
  const secret = base32crockford.decode(fixture.syncKey).subarray(0, 16)
  const key = hkdfSync(
    'sha256',
    secret,
    '',
    'sixfold:sync:encryption-key:1',
    32
  )

  const decipher = createDecipheriv(
    'aes-256-gcm',
    Buffer.from(key),
    bytes.subarray(5, 17)
  )
  decipher.setAAD(bytes.subarray(0, 5)).setAuthTag(bytes.subarray(-16))
  const plaintext = Buffer.concat([
    decipher.update(bytes.subarray(17, -16)),
    decipher.final()
  ])

  expect(JSON.parse(plaintext.toString())).toEqual(payload)
})

it.each([0, 3, 5, 20, blob.length - 1])(
  'reports a blob truncated to %i bytes as damaged',
  (length) => {
    expect(() => decrypt(blob.subarray(0, length))).toThrow(
      matchCode('damaged_blob')
    )
  }
)

it('reports a higher format version as newer', () => {
  expect(() => decrypt(blob.with(4, 2))).toThrow(matchCode('newer_format'))
})

it('refuses to write a blob over 16 MiB', () => {
  const largePayload = { ...payload, padding: 'x'.repeat(16 * 1024 * 1024) }

  expect(() =>
    encryptSyncBlob(nodeCrypto, encryptionKey, largePayload)
  ).toThrow(matchCode('too_large'))
})
