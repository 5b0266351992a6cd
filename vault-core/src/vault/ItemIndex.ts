import { foldText } from './foldText'
import { ITEM_TYPES, type Item, type ItemOfType, type ItemType } from './items'
import { getItemVersion, getRecordItem, type VaultRecord } from './records'
import { SortedItemList } from './SortedItemList'

/** Above this many changed records, sorting again is cheaper than inserting each. */
const MAX_INCREMENTAL_UPDATE_COUNT = 100

/** The items of a session, by id and by type. Each item and list is built on first use, and keeps its identity until it changes. */
export class ItemIndex {
  private recordsById = new Map<string, VaultRecord>()
  private readonly itemsById = new Map<string, Item>()
  private readonly listsByType = new Map<ItemType, SortedItemList>()
  private activeRecords: VaultRecord[] | null = null
  private trashedItems: Item[] | null = null

  /** Includes items in "Recently deleted". */
  getItem(id: string): Item | undefined {
    const existingItem = this.itemsById.get(id)
    if (existingItem) return existingItem
    const record = this.recordsById.get(id)
    const item = record && getRecordItem(record)
    if (item) this.itemsById.set(id, item)
    return item ?? undefined
  }

  /** In name order, without the items in "Recently deleted". */
  listItems<Type extends ItemType>(type: Type): readonly ItemOfType<Type>[] {
    return this.getList(type).items as readonly ItemOfType<Type>[]
  }

  /** The records of the items outside "Recently deleted", in no order. */
  listActiveRecords(): readonly VaultRecord[] {
    this.activeRecords ??= [...this.recordsById.values()].filter(
      (record) => getItemVersion(record)?.trashedAt === null
    )
    return this.activeRecords
  }

  /** Most recently deleted first. */
  listTrashedItems(): readonly Item[] {
    this.trashedItems ??= [...this.recordsById.values()]
      .filter(isTrashed)
      .map(({ id }) => this.getItem(id)!)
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
    for (const record of records) {
      this.removeRecord(record.id)
      this.insertRecord(record)
    }
    for (const id of removedRecordIds) this.removeRecord(id)
  }

  /** Replaces the whole content. */
  reset(recordsById: ReadonlyMap<string, VaultRecord>): void {
    this.recordsById = new Map(recordsById)
    this.itemsById.clear()
    this.listsByType.clear()
    this.activeRecords = null
    this.trashedItems = null
  }

  private insertRecord(record: VaultRecord): void {
    this.recordsById.set(record.id, record)
    this.findList(record)?.insertItem(this.getItem(record.id)!)
    this.invalidateArrays(record)
  }

  private removeRecord(id: string): void {
    const record = this.recordsById.get(id)
    if (!record) return
    this.findList(record)?.removeItem(this.getItem(id)!)
    this.invalidateArrays(record)
    this.recordsById.delete(id)
    this.itemsById.delete(id)
  }

  private invalidateArrays(changedRecord: VaultRecord): void {
    this.activeRecords = null
    if (isTrashed(changedRecord)) this.trashedItems = null
  }

  /** The list that holds the record's item, if that list has been built. */
  private findList(record: VaultRecord): SortedItemList | undefined {
    const version = getItemVersion(record)
    return version?.trashedAt === null
      ? this.listsByType.get(version.type)
      : undefined
  }

  private getList(type: ItemType): SortedItemList {
    const existingList = this.listsByType.get(type)
    if (existingList) return existingList
    const list = new SortedItemList(
      this.listActiveRecords()
        .filter((record) => getItemVersion(record)?.type === type)
        .map(({ id }) => this.getItem(id)!)
    )
    this.listsByType.set(type, list)
    return list
  }
}

function isTrashed(record: VaultRecord): boolean {
  return typeof getItemVersion(record)?.trashedAt === 'number'
}
