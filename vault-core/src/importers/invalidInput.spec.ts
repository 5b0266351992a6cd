import fc from 'fast-check'
import {
  buildAegisExport,
  buildBitwardenExport,
  buildEnteExport,
  ENCRYPTED_EXPORTS
} from '../../../test/fixtures/import/encryptedExports'
import {
  createBytes,
  createZip,
  importContent,
  OTP_URI,
  PASSWORD
} from '../../../test/fixtures/import/fixtureEncoding'
import {
  AUTHENTICATOR_EXPORTS,
  BITWARDEN_DOCUMENT,
  BROWSER_EXPORTS,
  PASSWORD_MANAGER_EXPORTS
} from '../../../test/fixtures/import/plainExports'
import { nodeCrypto } from '../../../test/support/nodeCrypto'
import { ImportError } from './importError'
import { MAX_FILE_BYTES, MAX_ITEM_COUNT } from './limits'

const CSV = 'name,url,username,password\nCafé,,ann,hunter2'
const CENTRAL_HEADER_SIZE_OFFSET = 24

function createZipWithDeclaredSize(originalSize: number): Uint8Array {
  const zip = Buffer.from(createZip({ 'data.json': BITWARDEN_DOCUMENT }, 0))
  zip.writeUInt32LE(
    originalSize,
    zip.indexOf('PK\x01\x02') + CENTRAL_HEADER_SIZE_OFFSET
  )
  return zip
}

it.each([
  ['an empty file', 'empty_file', ' \n'],
  ['an oversized file', 'file_too_large', new Uint8Array(MAX_FILE_BYTES + 1)],
  [
    'a zip entry over the limit',
    'file_too_large',
    createZipWithDeclaredSize(MAX_FILE_BYTES + 1)
  ],
  [
    'a zip entry that exceeds its declared size',
    'damaged_file',
    createZipWithDeclaredSize(10)
  ],
  [
    'too many rows',
    'too_many_items',
    `${OTP_URI}\n`.repeat(MAX_ITEM_COUNT + 1)
  ],
  [
    'truncated JSON',
    'damaged_file',
    JSON.stringify(BITWARDEN_DOCUMENT).slice(0, -9)
  ],
  [
    'a truncated zip',
    'damaged_file',
    createZip({ 'data.json': BITWARDEN_DOCUMENT }).subarray(0, 90)
  ],
  ['Latin-1 text', 'not_utf8', Buffer.from(CSV, 'latin1')],
  ['UTF-16 text', 'not_utf8', Buffer.from(CSV, 'utf16le')],
  ['foreign JSON', 'unknown_format', { hello: 'world' }],
  [
    'an image',
    'unknown_format',
    Buffer.concat([Buffer.from('\x89PNG', 'latin1'), createBytes('image', 64)])
  ],
  ['a later Aegis format', 'newer_version', { version: 2, header: {}, db: {} }],
  ['an encrypted zip', 'encrypted_zip', Buffer.from('PK\x03\x04\x14\0\x01\0')],
  [
    'an OpenPGP export',
    'unsupported_encryption',
    createZip({ 'Proton Pass/data.pgp': 'ciphertext' })
  ],
  [
    'an export that is tied to a Bitwarden account',
    'account_restricted',
    { encrypted: true, items: [] }
  ],
  [
    'an absurd scrypt cost',
    'kdf_cost_too_high',
    buildAegisExport({ n: 2 ** 30 })
  ],
  [
    'an absurd Argon2 cost',
    'kdf_cost_too_high',
    buildEnteExport({ opsLimit: 33 })
  ],
  [
    'an absurd PBKDF2 cost',
    'kdf_cost_too_high',
    buildBitwardenExport({ kdfIterations: 10_000_001 })
  ]
])('rejects %s with %s', async (_name, code, content) => {
  await expect(importContent(content)).rejects.toMatchObject({ code })
})

it('rejects a source that does not match the file', async () => {
  await expect(importContent(CSV, { source: 'aegis' })).rejects.toMatchObject({
    code: 'wrong_source'
  })
})

it('reports a key derivation that runs out of memory', async () => {
  const crypto = {
    ...nodeCrypto,
    deriveArgon2id: () => Promise.reject(new Error('allocation failed'))
  }

  await expect(
    importContent(buildEnteExport(), { crypto, password: PASSWORD })
  ).rejects.toMatchObject({ code: 'kdf_failed' })
})

describe('mutated files', () => {
  // A fixed key keeps hundreds of runs quick, whatever cost a mutation names.
  const deriveFixedKey = async () => createBytes('key', 32)
  const crypto = {
    ...nodeCrypto,
    deriveArgon2id: deriveFixedKey,
    derivePbkdf2: deriveFixedKey,
    deriveScrypt: deriveFixedKey
  }
  const plainExports = [
    ...AUTHENTICATOR_EXPORTS,
    ...PASSWORD_MANAGER_EXPORTS,
    ...BROWSER_EXPORTS
  ]
  const edits = fc.array(
    fc.record({
      position: fc.nat(),
      deleteCount: fc.constantFrom(0, 1, 1, 8, Infinity),
      insertion: fc.oneof(
        fc.uint8Array({ maxLength: 2 }),
        fc
          .constantFrom('"', ',', '\n', '%', '9', 'null', '[]')
          .map((text) => Buffer.from(text))
      )
    }),
    { minLength: 1, maxLength: 3 }
  )

  it.each([
    ...plainExports.map(({ name, bytes }) => ({ name, build: () => bytes })),
    ...ENCRYPTED_EXPORTS.map(({ name, build }) => ({
      name: `encrypted ${name}`,
      build
    }))
  ])('$name gives a result or an ImportError', async ({ build }) => {
    const original = await build()

    await fc.assert(
      fc.asyncProperty(edits, async (fileEdits) => {
        const bytes = [...original]
        for (const { position, deleteCount, insertion } of fileEdits) {
          bytes.splice(position % original.length, deleteCount, ...insertion)
        }
        const error: unknown = await importContent(Uint8Array.from(bytes), {
          crypto,
          password: PASSWORD
        }).then(
          () => null,
          (reason: unknown) => reason
        )

        expect(error === null || error instanceof ImportError).toBe(true)
      }),
      { seed: 6, numRuns: 60 }
    )
  })
})
