import { createTestDevice } from '../../../test/support/testDevice'
import { createTestVault } from '../../../test/support/testVault'
import { openVaultDevice } from './vaultDevice'

describe('openVaultDevice', () => {
  it('clears the keychain that an earlier installation left', async () => {
    const { services } = await createTestDevice()
    await services.keystore.writeSecret('token', 'stale')

    await openVaultDevice(services)

    expect(await services.keystore.readSecret('token')).toBeNull()
  })

  it('refuses a newer schema and changes nothing', async () => {
    const { device } = await createTestVault()
    await device.services.database.execute('PRAGMA user_version = 99')
    const fileBefore = device.database.exportFile()

    await expect(openVaultDevice(device.services)).rejects.toMatchObject({
      code: 'newer_format'
    })

    expect(device.database.exportFile()).toEqual(fileBefore)
  })

  it('keeps the keystore when the file is unreadable', async () => {
    const { device } = await createTestVault()
    device.database.reopen(new Uint8Array(4096).fill(7))

    await expect(openVaultDevice(device.services)).rejects.toThrow(
      'not a database'
    )

    expect(device.keystore.getSnapshot().keys.size).toBe(1)
  })
})
