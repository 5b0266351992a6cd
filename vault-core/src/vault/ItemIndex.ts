import { foldText } from './foldText'
import { ITEM_TYPES, type Item, type ItemOfType, type ItemType } from './items'
import { getRecordItem, type VaultRecord } from './records'
import { SortedItemList } from './SortedItemList'

/** Above this many changed records, sorting again is cheaper than inserting each. */
const MAX_INCREMENTAL_UPDATE_COUNT = 100

/** The items of a session, by id and by type. Each list is built on first use and keeps its identity until it changes. */
export class ItemIndex {
  private readonly itemsById = new Map<string, Item>()
  private readonly listsByType = new Map<ItemType, SortedItemList>()
  private trashedItems: Item[] | null = null

  /** Includes items in "Recently deleted". */
  getItem(id: string): Item | undefined {
    return this.itemsById.get(id)
  }

  /** In name order, without the items in "Recently deleted". */
  listItems<Type extends ItemType>(type: Type): readonly ItemOfType<Type>[] {
    return this.getList(type).items as readonly ItemOfType<Type>[]
  }

  /** Most recently deleted first. */
  listTrashedItems(): readonly Item[] {
    this.trashedItems ??= [...this.itemsById.values()]
      .filter((item) => item.trashedAt !== null)
      .sort((first, second) => second.trashedAt! - first.trashedAt!)
    return this.trashedItems
  }

  /** Items whose names, tags or URLs contain every word of `query`, ignoring case and accents. Grouped by type. */
  searchItems(query: string, types: readonly ItemType[] = ITEM_TYPES): Item[] {
    const terms = foldText(query).trim().split(/\s+/)
    const matchesByType = types.map((type) =>
      this.getList(type).searchItems(terms)
    )
    return ([] as Item[]).concat(...matchesByType)
  }

  update(records: VaultRecord[], removedRecordIds: string[]): void {
    if (records.length + removedRecordIds.length > MAX_INCREMENTAL_UPDATE_COUNT)
      this.listsByType.clear()
    for (const record of records)
      this.replaceItem(record.id, getRecordItem(record))
    for (const id of removedRecordIds) this.replaceItem(id, null)
  }

  clear(): void {
    this.itemsById.clear()
    this.listsByType.clear()
    this.trashedItems = null
  }

  private replaceItem(id: string, item: Item | null): void {
    const previousItem = this.itemsById.get(id)
    if (previousItem?.trashedAt === null)
      this.listsByType.get(previousItem.type)?.removeItem(previousItem)
    else if (previousItem) this.trashedItems = null

    if (item?.trashedAt === null)
      this.listsByType.get(item.type)?.insertItem(item)
    else if (item) this.trashedItems = null

    if (item) this.itemsById.set(id, item)
    else this.itemsById.delete(id)
  }

  private getList(type: ItemType): SortedItemList {
    const existingList = this.listsByType.get(type)
    if (existingList) return existingList
    const list = new SortedItemList(
      [...this.itemsById.values()].filter(
        (item) => item.type === type && item.trashedAt === null
      )
    )
    this.listsByType.set(type, list)
    return list
  }
}
