import { createDecipheriv, pbkdf2Sync } from 'node:crypto'
import { readFileSync } from 'node:fs'
import path from 'node:path'
import { createTestDevice } from '../../../test/support/testDevice'
import { getSession } from '../../../test/support/testVault'
import { unlockWithPassword } from '../unlock/unlockVault'
import expectedRecords from './fixtures/vault-v1.records.json'
import { VAULT_SETTINGS } from './settings'
import { openVaultDevice } from './vaultDevice'

// The fixture is frozen. A change that breaks these tests needs a migration, never a new fixture.
const FIXTURE_PASSWORD = 'café orbit lantern fig'

async function loadFixtureServices() {
  const device = await createTestDevice()
  device.database.reopen(
    readFileSync(path.join(__dirname, 'fixtures/vault-v1.sqlite'))
  )
  return device.services
}

async function unlockFixture() {
  return getSession(
    await unlockWithPassword(
      await openVaultDevice(await loadFixtureServices()),
      FIXTURE_PASSWORD
    )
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

describe('a vault of format 1', () => {
  it('opens with all its records', async () => {
    expect(new Set((await unlockFixture()).listRecords())).toEqual(
      new Set(expectedRecords)
    )
  })

  it('opens with its settings', async () => {
    expect(
      (await unlockFixture()).getDocument(VAULT_SETTINGS).autoLockSec
    ).toBe(300)
  })

  it('decrypts as the format page describes', async () => {
    const { database } = await loadFixtureServices()
    const [vault] = await database.execute('SELECT * FROM vaults')
    const {
      id: vaultId,
      kdf_salt,
      kdf_rounds,
      wrapped_key
    } = vault as {
      id: string
      kdf_salt: Uint8Array
      kdf_rounds: number
      wrapped_key: Uint8Array
    }
    const wrappingKey = pbkdf2Sync(
      FIXTURE_PASSWORD.normalize('NFKD'),
      kdf_salt,
      kdf_rounds,
      32,
      'sha256'
    )
    const vaultKey = decryptEnvelope(
      wrappingKey,
      wrapped_key,
      `sixfold:vault-key:1:${vaultId}:`
    )

    const rows = (await database.execute('SELECT * FROM records')) as {
      id: string
      envelope: Uint8Array
    }[]
    const records = rows.map(({ id, envelope }) =>
      JSON.parse(
        decryptEnvelope(
          vaultKey,
          envelope,
          `sixfold:record:1:${vaultId}:${id}`
        ).toString()
      )
    )

    expect(new Set(records)).toEqual(new Set(expectedRecords))
  })
})
