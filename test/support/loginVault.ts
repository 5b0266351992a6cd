import { addItems } from '@sixfold/vault-core/vault/itemOperations'
import type { Login, LoginContent } from '@sixfold/vault-core/vault/items'
import type { VaultSession } from '@sixfold/vault-core/vault/VaultSession'
import { buildLoginItem } from '../../dev/sample-vault/sampleLogins'
import { createTestVault } from './testVault'

/** An unlocked vault with one login for each entry of `logins`. Their ids are `login-0`, `login-1` and so on. */
export async function createLoginVault(...logins: Partial<LoginContent>[]) {
  const vault = await createTestVault()
  await addItems(
    vault.session,
    logins.map((fields, index) => ({
      ...buildLoginItem(fields),
      id: `login-${index}`
    }))
  )
  return vault
}

export function getLogin(session: VaultSession, id = 'login-0'): Login {
  const item = session.items.getItem(id)
  if (item?.type !== 'login') throw new Error(`item ${id} is not a login`)
  return item
}
