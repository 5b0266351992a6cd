import { foldText } from './foldText'
import { getItemSubtitle, getItemTitle, type Item } from './items'

interface ListEntry {
  item: Item
  sortKey: string
}

/** Items in name order. An edit costs a binary search and an array copy, never a sort. */
export class SortedItemList {
  /** Replaced on each change, so that views can compare by identity. */
  items: readonly Item[]
  private readonly sortKeys: string[]
  /** Parallel to `items`. Built by the first search. */
  private searchTexts: string[] | null = null

  constructor(items: Item[]) {
    const entries: ListEntry[] = items.map((item) => ({
      item,
      sortKey: getSortKey(item)
    }))
    entries.sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
    this.items = entries.map((entry) => entry.item)
    this.sortKeys = entries.map((entry) => entry.sortKey)
  }

  insertItem(item: Item): void {
    const sortKey = getSortKey(item)
    const index = this.findSortedIndex(sortKey)
    const items = this.items.slice()
    items.splice(index, 0, item)
    this.items = items
    this.sortKeys.splice(index, 0, sortKey)
    this.searchTexts?.splice(index, 0, getSearchText(item))
  }

  removeItem(item: Item): void {
    const index = this.findSortedIndex(getSortKey(item))
    const items = this.items.slice()
    items.splice(index, 1)
    this.items = items
    this.sortKeys.splice(index, 1)
    this.searchTexts?.splice(index, 1)
  }

  /** `terms` are folded. An item matches when it contains all of them. */
  searchItems([firstTerm = '', ...otherTerms]: string[]): Item[] {
    const searchTexts = (this.searchTexts ??= this.items.map(getSearchText))
    return this.items.filter((_, index) => {
      const text = searchTexts[index]!
      return (
        text.includes(firstTerm) &&
        (otherTerms.length === 0 || containsAllTerms(text, otherTerms))
      )
    })
  }

  private findSortedIndex(sortKey: string): number {
    let low = 0
    let high = this.sortKeys.length
    while (low < high) {
      const middle = (low + high) >>> 1
      if (this.sortKeys[middle]! < sortKey) low = middle + 1
      else high = middle
    }
    return low
  }
}

function containsAllTerms(text: string, terms: string[]): boolean {
  return terms.every((term) => text.includes(term))
}

/** The id makes each key unique. */
function getSortKey(item: Item): string {
  return [
    foldText(getItemTitle(item)),
    foldText(getItemSubtitle(item)),
    item.id
  ].join('\0')
}

/** Secrets and note text are left out: search results would disclose them without the reveal check. */
function getSearchText(item: Item): string {
  const urls = item.type === 'login' ? item.urls : []
  return foldText(
    [getItemTitle(item), getItemSubtitle(item), ...item.tags, ...urls].join(' ')
  )
}
