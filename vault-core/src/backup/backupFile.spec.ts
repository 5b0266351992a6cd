import { readFileSync } from 'node:fs'
import path from 'node:path'
import { TRANSFER_ITEMS } from '../../../test/fixtures/transferItems'
import { nodeCrypto } from '../../../test/support/nodeCrypto'
import { createRecord, getRecordItem } from '../vault/records'
import { createBackupFile, openBackupFile } from './backupFile'

const PASSPHRASE = 'café lantern orbit fig'
const BACKUP = {
  createdAt: 5,
  records: TRANSFER_ITEMS.map((item) => createRecord(nodeCrypto, item, 1))
}

/** Written by the first release. Never regenerate it: users hold files like it. */
const FROZEN_BACKUP = readFileSync(
  path.join(__dirname, '../../../test/fixtures/backup-v1.sixfold')
)

function setUint32(offset: number, value: number): Buffer {
  const bytes = Buffer.from(FROZEN_BACKUP)
  bytes.writeUInt32BE(value, offset)
  return bytes
}

it('opens what it has written', async () => {
  const { bytes } = await createBackupFile(nodeCrypto, BACKUP, PASSPHRASE)

  expect(await openBackupFile(nodeCrypto, bytes, PASSPHRASE)).toEqual(BACKUP)
})

it('opens a version 1 file', async () => {
  const { records } = await openBackupFile(
    nodeCrypto,
    FROZEN_BACKUP,
    PASSPHRASE
  )

  expect(records).toHaveLength(10)
  expect(getRecordItem(records[1]!)).toMatchObject({
    issuer: 'Bank',
    secret: 'JBSWY3DPEHPK3PXP',
    counter: 2 ** 40
  })
})

it('accepts the passphrase in another Unicode form', async () => {
  await expect(
    openBackupFile(nodeCrypto, FROZEN_BACKUP, PASSPHRASE.normalize('NFD'))
  ).resolves.toBeDefined()
})

it('derives the key with 64 MiB, 3 passes and parallelism 1', async () => {
  const deriveArgon2id = jest.fn(async () => new Uint8Array(32))

  await createBackupFile({ ...nodeCrypto, deriveArgon2id }, BACKUP, PASSPHRASE)

  expect(deriveArgon2id).toHaveBeenCalledWith(
    expect.objectContaining({ memoryKiB: 65_536, passes: 3, parallelism: 1 })
  )
})

it('rejects a wrong passphrase', async () => {
  await expect(
    openBackupFile(nodeCrypto, FROZEN_BACKUP, 'wrong')
  ).rejects.toMatchObject({ code: 'wrong_password' })
})

it.each([
  ['a foreign file', 'not_backup', Buffer.from('name,url')],
  ['a truncated header', 'damaged_file', FROZEN_BACKUP.subarray(0, 20)],
  ['a truncated body', 'damaged_file', FROZEN_BACKUP.subarray(0, -1)],
  ['a later version', 'newer_version', setUint32(8, 2)],
  ['an absurd memory cost', 'kdf_cost_too_high', setUint32(12, 2 ** 31)]
])('rejects %s with %s before deriving a key', async (_name, code, bytes) => {
  const deriveArgon2id = jest.fn()

  await expect(
    openBackupFile({ ...nodeCrypto, deriveArgon2id }, bytes, PASSPHRASE)
  ).rejects.toMatchObject({ code })
  expect(deriveArgon2id).not.toHaveBeenCalled()
})

it('fails verification when the written file differs', async () => {
  const { verify } = await createBackupFile(nodeCrypto, BACKUP, PASSPHRASE)

  await expect(verify(FROZEN_BACKUP)).rejects.toMatchObject({
    code: 'damaged_file'
  })
})
