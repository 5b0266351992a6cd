import { deleteVaults } from '../vault/storage/vaultTable'
import type { VaultSession } from '../vault/VaultSession'
import { discardVaultSecrets } from './keystoreSlots'

/** Erases the decoys of the open vault. The result does not say whether there were any. */
export async function eraseVaultsAbove(session: VaultSession): Promise<void> {
  session.cipher.assertUsable()
  const { device } = session
  const erasedHeaders = await device.connection.runWriteTransaction(
    (transaction) =>
      deleteVaults(transaction, session.getHeader().vaultIndex + 1)
  )
  await discardVaultSecrets(device, erasedHeaders)
}
