import { foldText } from '@sixfold/vault-core/vault/foldText'
import type { Item } from '@sixfold/vault-core/vault/items'

export interface TagGroup<TaggedItem> {
  /** The same for spellings that differ only in case or accents. */
  key: string
  name: string
  items: TaggedItem[]
}

/** The most used tag comes first. Each group keeps the order of `items`. */
export function groupByTag<TaggedItem extends Item>(
  items: readonly TaggedItem[]
): TagGroup<TaggedItem>[] {
  const groupsByKey = new Map<string, TagGroup<TaggedItem>>()
  for (const item of items) {
    for (const name of item.tags) {
      const key = foldText(name)
      const group = groupsByKey.get(key) ?? { key, name, items: [] }
      if (group.items.at(-1) !== item) group.items.push(item)
      groupsByKey.set(key, group)
    }
  }
  return [...groupsByKey.values()].sort(
    (first, second) =>
      second.items.length - first.items.length ||
      (first.key < second.key ? -1 : 1)
  )
}
