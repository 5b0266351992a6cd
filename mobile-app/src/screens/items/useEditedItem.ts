import type { ItemOfType, ItemType } from '@sixfold/vault-core/vault/items'
import { revivePurgedItem } from '@sixfold/vault-core/vault/revivePurgedItem'
import { useState } from 'react'
import { useSession } from '../../stores/scopes'
import { useItemOfType, useSessionValue } from '../../stores/vaultHooks'

/**
 * The item of an edit form. If another device purges it, the form keeps the item as it opened, and `reviveItem`
 * stores that again before the save. An item that travel mode removes is undefined, as it must leave the screen too.
 */
export function useEditedItem<Type extends ItemType>(
  type: Type,
  id: string | undefined
): { item: ItemOfType<Type> | undefined; reviveItem: () => Promise<void> } {
  const session = useSession()
  const currentItem = useItemOfType(type, id)
  const [initialItem] = useState(currentItem)
  const hasRecord = useSessionValue(
    () => id !== undefined && session.getRecord(id) !== undefined
  )

  return {
    item: currentItem ?? (hasRecord ? initialItem : undefined),
    reviveItem: async () => {
      if (initialItem) await revivePurgedItem(session, initialItem)
    }
  }
}
