import { open } from '@op-engineering/op-sqlite'
import NativeDevice from '../../specs/NativeDevice'
import { createDatabaseAdapter } from './databaseAdapter'

export const vaultDatabase = createDatabaseAdapter(async () =>
  open({
    name: 'vault.sqlite',
    location: await NativeDevice.createVaultDirectory()
  })
)
