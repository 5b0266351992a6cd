import { ITEM_TYPES, type Item, type Login } from '../vault/items'
import type { VaultSession } from '../vault/VaultSession'

export interface TravelPlan {
  /** Grouped by type. Includes those in "Recently deleted", which stay on the device too. */
  stayingItems: Item[]
  leavingCount: number
  /** Logins that stay while their linked code leaves. */
  loginsWithoutCode: Login[]
}

export function planTravel({ items }: VaultSession): TravelPlan {
  const allItems = [
    ...ITEM_TYPES.flatMap((type) => items.listItems(type)),
    ...items.listTrashedItems()
  ]
  const stayingItems = allItems.filter((item) => item.travelSafe)
  return {
    stayingItems,
    leavingCount: allItems.length - stayingItems.length,
    loginsWithoutCode: items.listItems('login').filter((login) => {
      const entry = login.otpEntryId
        ? items.getItem(login.otpEntryId)
        : undefined
      return login.travelSafe && entry?.trashedAt === null && !entry.travelSafe
    })
  }
}
