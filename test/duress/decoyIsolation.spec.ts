import { disableLocationLock } from '@sixfold/vault-core/location/locationLock'
import { runSync } from '@sixfold/vault-core/sync/runSync'
import {
  readSignInToken,
  writeSignInToken
} from '@sixfold/vault-core/sync/signInToken'
import { deleteAccount, signOut } from '@sixfold/vault-core/sync/syncAccount'
import { generateSyncKey } from '@sixfold/vault-core/sync/syncKey'
import {
  createPairedState,
  SYNC_STATE
} from '@sixfold/vault-core/sync/syncState'
import {
  disableBiometricUnlock,
  enableBiometricUnlock,
  removeMasterPassword,
  setMasterPassword
} from '@sixfold/vault-core/unlock/changeUnlockMethods'
import { eraseVaultsAbove } from '@sixfold/vault-core/unlock/eraseVaults'
import {
  readUnlockMethods,
  unlockWithBiometrics,
  unlockWithPassword
} from '@sixfold/vault-core/unlock/unlockVault'
import {
  addItem,
  purgeTrashedItems,
  trashItem
} from '@sixfold/vault-core/vault/itemOperations'
import type { VaultSession } from '@sixfold/vault-core/vault/VaultSession'
import {
  enableSampleLocationLock,
  SAMPLE_DECOY_PASSWORD
} from '../../dev/sample-vault/seedProtections'
import { pairSession } from '../../dev/sample-vault/seedSync'
import { SAMPLE_PASSWORD } from '../../dev/sample-vault/seedVault'
import type { SimulatedDevice } from '../../dev/stand-ins/simulatedDevice'
import { createSyncServer } from '../../mobile-app/src/stores/syncServer'
import { addTestNote, getStoredVault } from '../support/testSync'
import {
  buildTestOtpItem,
  createTestVault,
  getSession,
  TEST_PROMPT
} from '../support/testVault'
import { addDecoy, openVault } from './decoyVault'

const OTHER_PASSWORD = 'amber tundra pocket sail'
const DECOY_EMAIL = 'decoy@example.com'

async function createVaults() {
  const { device, session: real } = await createTestVault({
    password: SAMPLE_PASSWORD,
    biometricPrompt: TEST_PROMPT
  })
  const realItemId = await addTestNote(real, 'Real')
  await pairSession(device, real)
  await addDecoy(real)
  return {
    device,
    real,
    realItemId,
    decoy: await openVault(device, SAMPLE_DECOY_PASSWORD)
  }
}

type Vaults = Awaited<ReturnType<typeof createVaults>>

/** Everything that the device and the server store for the real vault. */
async function readRealVault({ device, real }: Vaults) {
  const { database } = device.services
  const parameters = [real.getHeader().id]
  return {
    header: await database.execute(
      'SELECT * FROM vaults WHERE id = ?',
      parameters
    ),
    records: await database.execute(
      'SELECT * FROM records WHERE vault_id = ? ORDER BY id',
      parameters
    ),
    documents: await database.execute(
      'SELECT * FROM documents WHERE vault_id = ? ORDER BY id',
      parameters
    ),
    token: await readSignInToken(real),
    blob: getStoredVault(device.server)
  }
}

async function pairDecoy(device: SimulatedDevice, decoy: VaultSession) {
  device.server.grantPremium(DECOY_EMAIL)
  await writeSignInToken(decoy, device.server.issueToken(DECOY_EMAIL))
  await decoy.updateDocument(SYNC_STATE, () =>
    createPairedState(DECOY_EMAIL, generateSyncKey(decoy.device.crypto))
  )
  return createSyncServer(device.services)
}

const DESTRUCTIVE_ACTIONS: Record<
  string,
  (vaults: Vaults) => Promise<unknown>
> = {
  async 'purging an item with a real item’s id'({ decoy, realItemId }) {
    await addItem(decoy, { ...buildTestOtpItem(), id: realItemId })
    await trashItem(decoy, realItemId)
    await purgeTrashedItems(decoy, [realItemId])
  },
  'changing the master password': ({ decoy }) =>
    setMasterPassword(decoy, OTHER_PASSWORD, TEST_PROMPT),
  'choosing the real vault’s password': ({ decoy }) =>
    setMasterPassword(decoy, SAMPLE_PASSWORD, TEST_PROMPT),
  async 'switching biometrics on and off'({ decoy }) {
    await enableBiometricUnlock(decoy, TEST_PROMPT)
    await disableBiometricUnlock(decoy)
  },
  async 'removing the master password'({ decoy }) {
    await enableBiometricUnlock(decoy, TEST_PROMPT)
    await removeMasterPassword(decoy, TEST_PROMPT)
  },
  'setting a decoy password': ({ decoy }) => addDecoy(decoy, OTHER_PASSWORD),
  'removing the decoy': ({ decoy }) => eraseVaultsAbove(decoy),
  async 'switching the location lock on and off'({ decoy }) {
    await enableSampleLocationLock(decoy)
    await disableLocationLock(decoy)
  },
  async 'entering travel mode'({ device, decoy, realItemId }) {
    await addItem(decoy, { ...buildTestOtpItem(), id: realItemId })
    await runSync(decoy, await pairDecoy(device, decoy), {
      travelTransition: 'enter'
    })
  },
  async 'signing out'({ device, decoy }) {
    await pairDecoy(device, decoy)
    await signOut(decoy)
  },
  'deleting the sync account': async ({ device, decoy }) =>
    deleteAccount(decoy, await pairDecoy(device, decoy), 'en')
}

describe('inside the decoy', () => {
  it.each(Object.entries(DESTRUCTIVE_ACTIONS))(
    '%s leaves the real vault unchanged',
    async (_name, runAction) => {
      const vaults = await createVaults()
      const expected = await readRealVault(vaults)

      await runAction(vaults)

      expect(await readRealVault(vaults)).toEqual(expected)
    }
  )

  it('accepts the real vault’s password for a further decoy, and the real vault still opens', async () => {
    const { device, decoy } = await createVaults()

    expect(await addDecoy(decoy, SAMPLE_PASSWORD)).toBe('success')
    expect(
      (await openVault(device, SAMPLE_PASSWORD)).getHeader().vaultIndex
    ).toBe(0)
  })

  it('removing the master password also removes the password field from the lock screen', async () => {
    const { decoy } = await createVaults()

    await enableBiometricUnlock(decoy, TEST_PROMPT)
    await removeMasterPassword(decoy, TEST_PROMPT)

    expect(await readUnlockMethods(decoy.device)).toEqual({
      hasPassword: false,
      hasBiometrics: true
    })
  })
})

describe('inside the real vault', () => {
  const tryDecoyPassword = async ({ device }: VaultSession) =>
    (await unlockWithPassword(device, SAMPLE_DECOY_PASSWORD)).status

  it('setting a decoy switches biometric unlock off', async () => {
    const { real } = await createVaults()

    expect(await readUnlockMethods(real.device)).toEqual({
      hasPassword: true,
      hasBiometrics: false
    })
  })

  it('refuses its own password for the decoy', async () => {
    const { real } = await createVaults()

    expect(await addDecoy(real, SAMPLE_PASSWORD)).toBe('samePassword')
  })

  it('a new decoy replaces the previous one', async () => {
    const { real } = await createVaults()

    await addDecoy(real, OTHER_PASSWORD)

    expect(await tryDecoyPassword(real)).toBe('wrongPassword')
  })

  it('removing the master password erases the decoy', async () => {
    const { real } = await createVaults()
    await enableBiometricUnlock(real, TEST_PROMPT)

    await removeMasterPassword(real, TEST_PROMPT)

    expect(await tryDecoyPassword(real)).toBe('wrongPassword')
  })

  it('a cancelled removal of the master password keeps the decoy', async () => {
    const { device, real } = await createVaults()
    await enableBiometricUnlock(real, TEST_PROMPT)
    device.biometrics.setOutcome('cancelled')

    await removeMasterPassword(real, TEST_PROMPT)

    expect(await tryDecoyPassword(real)).toBe('success')
  })
})

it('opens the decoy with biometrics when both vaults have them on', async () => {
  const { real, decoy } = await createVaults()
  await enableBiometricUnlock(decoy, TEST_PROMPT)
  await enableBiometricUnlock(real, TEST_PROMPT)

  const session = getSession(
    await unlockWithBiometrics(real.device, TEST_PROMPT)
  )

  expect(session.getHeader().id).toBe(decoy.getHeader().id)
})
