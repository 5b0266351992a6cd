import { useLingui } from '@lingui/react/macro'
import type * as Planning from '@sixfold/vault-core/importers/planImport'
import { ITEM_TYPES, type NewItem } from '@sixfold/vault-core/vault/items'
import { useEffect, useState } from 'react'
import { reportError } from '../../components/reportError'
import { useSession } from '../../stores/scopes'

export interface ImportPlan {
  plannedItems: Planning.PlannedItem[]
  defaultSelection: Set<number>
  getSelectedItems(selectedIndexes: ReadonlySet<number>): NewItem[]
}

/** Compares `items` with the vault. Null until the comparison for these arguments has finished. */
export function useImportPlan(
  items: NewItem[] | null,
  excludesPremiumItems: boolean
): ImportPlan | null {
  const { t } = useLingui()
  const session = useSession()
  const [plan, setPlan] = useState<ImportPlan | null>(null)
  const fallbackTitle = t`Unnamed`

  useEffect(() => {
    if (!items) return undefined
    let isCurrent = true
    async function createPlan(newItems: NewItem[]) {
      const { planImport, getDefaultSelection, getSelectedItems } =
        await import('@sixfold/vault-core/importers/planImport')
      const existingItems = ITEM_TYPES.flatMap((type) =>
        session.items.listItems(type)
      )
      const plannedItems = await planImport(newItems, existingItems, {
        excludesPremiumItems,
        fallbackTitle
      })
      if (!isCurrent) return
      setPlan({
        plannedItems,
        defaultSelection: getDefaultSelection(plannedItems),
        getSelectedItems: (selectedIndexes) =>
          getSelectedItems(plannedItems, selectedIndexes)
      })
    }
    createPlan(items).catch(reportError)
    return () => {
      isCurrent = false
      setPlan(null)
    }
  }, [items, excludesPremiumItems, fallbackTitle, session])

  return plan
}
