import type { UnlockMethods } from '@sixfold/vault-core/unlock/unlockVault'
import type { DocumentDefinition } from '@sixfold/vault-core/vault/documents'
import type {
  Item,
  ItemOfType,
  ItemType
} from '@sixfold/vault-core/vault/items'
import type { VaultRecord } from '@sixfold/vault-core/vault/records'
import {
  VAULT_SETTINGS,
  type VaultSettings
} from '@sixfold/vault-core/vault/settings'
import type { VaultSession } from '@sixfold/vault-core/vault/VaultSession'
import { useSyncExternalStore } from 'react'
import { useSession } from './scopes'

/** Re-renders when the selected value changes identity, so `selector` must not build a new object. */
export function useSessionValue<Value>(
  selector: (session: VaultSession) => Value
): Value {
  const session = useSession()
  return useSyncExternalStore(session.subscribe, () => selector(session))
}

/** In name order, without the items in "Recently deleted". */
export function useItems<Type extends ItemType>(
  type: Type
): readonly ItemOfType<Type>[] {
  return useSessionValue((session) => session.items.listItems(type))
}

/** Includes an item in "Recently deleted". Undefined once it is purged or has left the device. */
export function useItem(id: string | null | undefined): Item | undefined {
  return useSessionValue((session) =>
    id ? session.items.getItem(id) : undefined
  )
}

export function useItemOfType<Type extends ItemType>(
  type: Type,
  id: string | null | undefined
): ItemOfType<Type> | undefined {
  const item = useItem(id)
  return item?.type === type ? (item as ItemOfType<Type>) : undefined
}

export function useTrashedItems(): readonly Item[] {
  return useSessionValue((session) => session.items.listTrashedItems())
}

export function useRecord(id: string): VaultRecord | undefined {
  return useSessionValue((session) => session.getRecord(id))
}

export function useDocument<Value extends object>(
  definition: DocumentDefinition<Value>
): Value {
  return useSessionValue((session) => session.getDocument(definition))
}

export function useVaultSettings(): VaultSettings {
  return useDocument(VAULT_SETTINGS)
}

export function useUpdateVaultSettings(): (
  patch: Partial<VaultSettings>
) => Promise<void> {
  const session = useSession()
  return (patch) => session.updateDocument(VAULT_SETTINGS, () => patch)
}

/** The open vault's own methods. */
export function useUnlockMethods(): UnlockMethods {
  return {
    hasPassword: useSessionValue(
      (session) => session.getHeader().passwordWrap !== null
    ),
    hasBiometrics: useSessionValue(
      (session) => session.getHeader().keystoreSlot !== null
    )
  }
}
