import {
  findUnusualSettings,
  getOtpDuplicateKey,
  type UnusualSetting
} from '../otp/otpAccount'
import {
  getItemTitle,
  type Item,
  type ItemContent,
  type NewItem
} from '../vault/items'
import { forEachInBatches } from './batches'
import { getHost } from './getHost'

/** Only `new` is selected by default, and `premium` cannot be selected. */
export type PlannedStatus = 'new' | 'unusual' | 'duplicate' | 'premium'

export interface PlannedItem {
  item: NewItem
  status: PlannedStatus
  unusualSettings: UnusualSetting[]
  /** What a duplicate repeats: an item of the vault, or an earlier one of the same list. */
  original?: { id: string | undefined; isInVault: boolean }
}

export interface PlanOptions {
  /** Leaves out logins and passkeys, as for a free user. Their codes stay. */
  excludesPremiumItems?: boolean
  /** Names an item that has no name. */
  fallbackTitle?: string
}

/** Classifies each new item against the vault's items and the new items before it. It keeps their order. */
export async function planImport(
  newItems: readonly NewItem[],
  existingItems: readonly Item[],
  { excludesPremiumItems = false, fallbackTitle = '' }: PlanOptions = {}
): Promise<PlannedItem[]> {
  const originals = new Map<string, PlannedItem['original']>()
  await forEachInBatches(existingItems, (item) => {
    if (item.trashedAt !== null) return
    const original = { id: item.id, isInVault: true }
    for (const key of getDuplicateKeys(item)) originals.set(key, original)
  })

  const plan: PlannedItem[] = []
  await forEachInBatches(newItems, (newItem) => {
    const content = applyFallbackTitle(newItem.content, fallbackTitle)
    const keys = getDuplicateKeys(content)
    const original = keys.map((key) => originals.get(key)).find(Boolean)
    const unusualSettings =
      content.type === 'otp' ? findUnusualSettings(content) : []
    const isExcluded =
      excludesPremiumItems &&
      (content.type === 'login' || content.type === 'passkey')

    let status: PlannedStatus = 'new'
    if (isExcluded) status = 'premium'
    else if (original) status = 'duplicate'
    else if (unusualSettings.length > 0) status = 'unusual'
    plan.push({
      item: { ...newItem, content },
      status,
      unusualSettings,
      original
    })

    if (original) return
    for (const key of keys)
      originals.set(key, { id: newItem.id, isInVault: false })
  })
  return plan
}

export function getDefaultSelection(plan: readonly PlannedItem[]): Set<number> {
  return new Set(
    [...plan.keys()].filter((index) => plan[index]!.status === 'new')
  )
}

/** The items to save. A link to a code that is left out moves to that code's original, or is removed. */
export function getSelectedItems(
  plan: readonly PlannedItem[],
  selectedIndexes: ReadonlySet<number>
): NewItem[] {
  const items = plan
    .filter(
      ({ status }, index) => status !== 'premium' && selectedIndexes.has(index)
    )
    .map(({ item }) => item)
  const savedIds = new Set(items.map(({ id }) => id))
  const originalsById = new Map(
    plan.map(({ item, original }) => [item.id, original])
  )

  function resolveLink(otpEntryId: string): string | null {
    if (savedIds.has(otpEntryId)) return otpEntryId
    const original = originalsById.get(otpEntryId)
    return original?.id && (original.isInVault || savedIds.has(original.id))
      ? original.id
      : null
  }

  return items.map((item) => {
    const { content } = item
    if (!('otpEntryId' in content) || content.otpEntryId === null) return item
    return {
      ...item,
      content: { ...content, otpEntryId: resolveLink(content.otpEntryId) }
    }
  })
}

/** Two items are duplicates when they share a key. */
function getDuplicateKeys(content: ItemContent): string[] {
  const createKey = (...parts: string[]) =>
    JSON.stringify([content.type, ...parts])
  switch (content.type) {
    case 'otp':
      return [createKey(getOtpDuplicateKey(content))]
    case 'passkey':
      return [createKey(content.rpId, content.credentialId)]
    case 'note':
      return [
        createKey(
          content.title,
          content.body,
          ...content.codes.map(({ value }) => value)
        )
      ]
    case 'login': {
      const { urls, title, username, password, notes } = content
      // Without a host, equal credentials do not show that two logins are for the same service.
      if (urls.length === 0)
        return [createKey(title, notes, username, password)]
      return urls.map((url) => createKey(getHost(url), username, password))
    }
  }
}

function applyFallbackTitle(content: ItemContent, title: string): ItemContent {
  if (getItemTitle(content) !== '' || content.type === 'passkey') return content
  return content.type === 'otp'
    ? { ...content, issuer: title }
    : { ...content, title }
}
