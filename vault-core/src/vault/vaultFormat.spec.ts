import { createDecipheriv, pbkdf2Sync } from 'node:crypto'
import { readFileSync } from 'node:fs'
import path from 'node:path'
import type { SimulatedDevice } from '../../../dev/stand-ins/simulatedDevice'
import { createTestDevice } from '../../../test/support/testDevice'
import { getSession } from '../../../test/support/testVault'
import { unlockWithPassword } from '../unlock/unlockVault'
import v1Records from './fixtures/vault-v1.records.json'
import v2Segment from './fixtures/vault-v2.segment.json'
import { VAULT_SETTINGS } from './settings'
import { openVaultDevice } from './vaultDevice'

// The fixtures are frozen. A change that breaks these tests needs a migration, never a changed fixture.
const FIXTURE_PASSWORD = 'café orbit lantern fig'

async function loadFixture(schemaVersion: number) {
  const device = await createTestDevice()
  device.database.reopen(
    readFileSync(
      path.join(__dirname, `fixtures/vault-v${schemaVersion}.sqlite`)
    )
  )
  return device
}

async function unlockVault({ services }: SimulatedDevice) {
  return getSession(
    await unlockWithPassword(await openVaultDevice(services), FIXTURE_PASSWORD)
  )
}

/** Follows docs/vault-format.md, and shares no code with the app. */
function decryptEnvelope(
  key: Uint8Array,
  envelope: Uint8Array,
  associatedData: string
): Buffer {
  const decipher = createDecipheriv(
    'aes-256-gcm',
    key,
    envelope.subarray(0, 12)
  )
  decipher
    .setAAD(Buffer.from(associatedData))
    .setAuthTag(envelope.subarray(-16))
  return Buffer.concat([
    decipher.update(envelope.subarray(12, -16)),
    decipher.final()
  ])
}

/** Follows docs/vault-format.md. Returns the plaintext of each row of `table`. */
async function decryptTable(
  { services: { database } }: SimulatedDevice,
  table: string,
  purpose: string
): Promise<unknown[]> {
  const [vault] = (await database.execute('SELECT * FROM vaults')) as [
    {
      id: string
      kdf_salt: Uint8Array
      kdf_rounds: number
      wrapped_key: Uint8Array
    }
  ]
  const wrappingKey = pbkdf2Sync(
    FIXTURE_PASSWORD.normalize('NFKD'),
    vault.kdf_salt,
    vault.kdf_rounds,
    32,
    'sha256'
  )
  const vaultKey = decryptEnvelope(
    wrappingKey,
    vault.wrapped_key,
    `sixfold:vault-key:1:${vault.id}:`
  )

  const rows = (await database.execute(`SELECT * FROM ${table}`)) as {
    id: string
    envelope: Uint8Array
  }[]
  return rows.map(({ id, envelope }) =>
    JSON.parse(
      decryptEnvelope(
        vaultKey,
        envelope,
        `sixfold:${purpose}:1:${vault.id}:${id}`
      ).toString()
    )
  )
}

describe.each([
  [1, v1Records],
  [2, [...v1Records, ...v2Segment]]
])('a vault of schema %i', (schemaVersion, expectedRecords) => {
  it('opens with all its records', async () => {
    const session = await unlockVault(await loadFixture(schemaVersion))

    expect(new Set(session.listRecords())).toEqual(new Set(expectedRecords))
  })

  it('opens with its settings', async () => {
    const session = await unlockVault(await loadFixture(schemaVersion))

    expect(session.getDocument(VAULT_SETTINGS).autoLockSec).toBe(300)
  })

  it('decrypts as the format page describes', async () => {
    const device = await loadFixture(schemaVersion)

    expect(new Set(await decryptTable(device, 'records', 'record'))).toEqual(
      new Set(expectedRecords)
    )
  })
})

it('decrypts a segment as the format page describes', async () => {
  const segments = await decryptTable(
    await loadFixture(2),
    'segments',
    'segment'
  )

  expect(segments).toEqual([v2Segment])
})

it('opens a vault of schema 1 whole after its migration failed halfway', async () => {
  const device = await loadFixture(1)
  device.database.fillDisk(2)
  await expect(openVaultDevice(device.services)).rejects.toThrow('disk is full')
  device.database.freeDisk()

  const session = await unlockVault(device)

  expect(new Set(session.listRecords())).toEqual(new Set(v1Records))
})
