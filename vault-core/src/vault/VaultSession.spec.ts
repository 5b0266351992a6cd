import {
  buildTestOtpItem,
  createTestVault,
  reopenVault,
  TEST_PROMPT
} from '../../../test/support/testVault'
import { createVault } from '../unlock/createVault'
import { createLoginContent } from './itemContent'
import {
  addItem,
  addItems,
  editItems,
  purgeTrashedItems,
  trashItem
} from './itemOperations'
import type { ItemContent } from './items'
import { incrementCounter } from './otpOperations'
import { VAULT_SETTINGS } from './settings'
import type { VaultSession } from './VaultSession'

const listIssuers = (session: VaultSession) =>
  session.items.listItems('otp').map((entry) => entry.issuer)

describe('the database file', () => {
  it.each([
    'Wintermute',
    'ann@example.com',
    'JBSWY3DPEHPK3PXP',
    'Hello!',
    'hunter2-password',
    'bank.example',
    'autoLockSec'
  ])('does not contain %s', async (plaintext) => {
    const { device, session } = await createTestVault()
    await addItems(session, [
      // The secret's bytes start with "Hello!".
      buildTestOtpItem({
        issuer: 'Wintermute',
        label: 'ann@example.com',
        secret: 'JBSWY3DPEHPK3PXP'
      }),
      {
        content: createLoginContent({
          title: 'Bank',
          password: 'hunter2-password',
          urls: ['bank.example'],
          createdAt: 0
        })
      }
    ])
    await session.updateDocument(VAULT_SETTINGS, () => ({ autoLockSec: 30 }))

    expect(Buffer.from(device.database.exportFile()).includes(plaintext)).toBe(
      false
    )
  })

  it('keeps no ciphertext of a purged item', async () => {
    const { device, session } = await createTestVault()
    const id = await addItem(session, buildTestOtpItem())
    await trashItem(session, id)
    const [row] = await device.services.database.execute(
      'SELECT envelope FROM records'
    )

    await purgeTrashedItems(session, [id])

    const ciphertextSample = (row!.envelope as Uint8Array).subarray(40, 72)
    expect(
      Buffer.from(device.database.exportFile()).includes(
        Buffer.from(ciphertextSample)
      )
    ).toBe(false)
  })
})

describe('a damaged record', () => {
  async function createDamagedVault() {
    const { device, session } = await createTestVault()
    const [damagedId] = await addItems(session, [
      buildTestOtpItem({ issuer: 'Damaged' }),
      buildTestOtpItem({ issuer: 'Whole' })
    ])
    await device.services.database.execute(
      'UPDATE records SET envelope = randomblob(90) WHERE id = ?',
      [damagedId!]
    )
    return { device, session: await reopenVault(device) }
  }

  it('does not stop the others from opening', async () => {
    expect(listIssuers((await createDamagedVault()).session)).toEqual(['Whole'])
  })

  it('is kept and reported after later writes', async () => {
    const { device, session } = await createDamagedVault()

    await addItem(session, buildTestOtpItem())

    expect((await reopenVault(device)).getDamagedRecordCount()).toBe(1)
  })

  it('includes an envelope that was moved to another row', async () => {
    const { device, session } = await createTestVault()
    await addItem(session, buildTestOtpItem())

    await device.services.database.execute(
      "UPDATE records SET id = 'another-id'"
    )

    expect(listIssuers(await reopenVault(device))).toEqual([])
  })
})

describe('commit', () => {
  const manyItems = Array.from({ length: 600 }, () =>
    buildTestOtpItem({ issuer: 'Unsaved' })
  )

  it.each([0, 1, 2, 3])(
    'stores nothing when the disk fills after %i statements',
    async (statementCount) => {
      const { device, session } = await createTestVault()
      await addItem(session, buildTestOtpItem({ issuer: 'Saved' }))
      device.database.fillDisk(statementCount)

      await expect(addItems(session, manyItems)).rejects.toThrow('disk is full')

      expect([
        listIssuers(session),
        listIssuers(await reopenVault(device))
      ]).toEqual([['Saved'], ['Saved']])
    }
  )

  it('works again once the disk has space', async () => {
    const { device, session } = await createTestVault()
    device.database.fillDisk()
    await expect(addItem(session, buildTestOtpItem())).rejects.toThrow(
      'disk is full'
    )
    device.database.freeDisk()

    await addItem(session, buildTestOtpItem({ issuer: 'Saved' }))

    expect(listIssuers(await reopenVault(device))).toEqual(['Saved'])
  })

  it('keeps what was saved when the process is killed before COMMIT', async () => {
    const { device, session } = await createTestVault()
    const id = await addItem(session, buildTestOtpItem({ issuer: 'Saved' }))
    const { database } = device.services
    const execute = database.execute
    jest.spyOn(database, 'execute').mockImplementation((sql, parameters) => {
      if (sql === 'COMMIT') device.database.reopen()
      return execute(sql, parameters)
    })

    await expect(
      editItems(session, [id], { issuer: 'Unsaved' })
    ).rejects.toThrow('no transaction')
    jest.restoreAllMocks()

    expect(listIssuers(await reopenVault(device))).toEqual(['Saved'])
  })

  it('applies concurrent changes one after another', async () => {
    const { session } = await createTestVault()
    const id = await addItem(session, buildTestOtpItem({ otpType: 'hotp' }))

    await Promise.all([1, 2, 3].map(() => incrementCounter(session, id)))

    expect(session.items.getItem(id)?.counter).toBe(3)
  })

  it('builds on what another session has written', async () => {
    const { device, session } = await createTestVault()
    const id = await addItem(session, buildTestOtpItem())
    await editItems(await reopenVault(device), [id], {
      issuer: 'From the other session'
    })

    await editItems(session, [id], { label: 'from this session' })

    expect((await reopenVault(device)).items.getItem(id)).toMatchObject({
      issuer: 'From the other session',
      label: 'from this session'
    })
  })

  it('fails when another session has replaced the vault', async () => {
    const { session } = await createTestVault()
    await createVault(session.device, {
      biometricPrompt: TEST_PROMPT,
      replacesExisting: true
    })

    await expect(addItem(session, buildTestOtpItem())).rejects.toMatchObject({
      code: 'vault_erased'
    })
  })
})

describe('data from a later release', () => {
  it('keeps an unknown field through an edit', async () => {
    const { device, session } = await createTestVault()
    const id = await addItem(session, {
      content: { ...buildTestOtpItem().content, colour: 'teal' } as ItemContent
    })

    await editItems(session, [id], { issuer: 'Edited' })

    expect((await reopenVault(device)).items.getItem(id)).toMatchObject({
      issuer: 'Edited',
      colour: 'teal'
    })
  })

  it('keeps the record of an unknown item type without listing it', async () => {
    const { device, session } = await createTestVault()
    const id = await addItem(session, {
      content: { type: 'card' } as unknown as ItemContent
    })

    const reopened = await reopenVault(device)

    expect([reopened.getRecord(id)?.id, reopened.items.getItem(id)]).toEqual([
      id,
      undefined
    ])
  })
})

describe('lock', () => {
  it('forgets every item', async () => {
    const { session } = await createTestVault()
    await addItem(session, buildTestOtpItem())

    session.lock()

    expect(listIssuers(session)).toEqual([])
  })

  it('zeroes the vault key', async () => {
    const { device } = await createTestVault()
    const readKey = jest.spyOn(device.services.keystore, 'readKey')
    const session = await reopenVault(device)

    session.lock()

    expect((await readKey.mock.results[0]!.value).key).toEqual(
      new Uint8Array(32)
    )
  })

  it('rejects a write that was still waiting', async () => {
    const { session } = await createTestVault()
    const pendingWrite = addItem(session, buildTestOtpItem())

    session.lock()

    await expect(pendingWrite).rejects.toMatchObject({ code: 'locked' })
  })
})
