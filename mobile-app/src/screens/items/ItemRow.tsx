import { getItemSubtitle, getItemTitle } from '@sixfold/vault-core/vault/items'
import type { ItemContent } from '@sixfold/vault-core/vault/items'
import type { ReactNode } from 'react'
import { ItemIcon } from '../../components/ItemIcon'
import { ListRow } from '../../components/ListRow'

export function getItemIconProps(item: ItemContent) {
  return {
    name: getItemTitle(item),
    domain: item.type === 'login' ? item.urls[0] : undefined
  }
}

interface ItemRowProps {
  item: ItemContent
  /** Replaces the item's own subtitle. */
  subtitle?: string
  trailing?: ReactNode
  onPress?: () => void
}

/** An item of any type, by its icon and names. */
export function ItemRow({ item, subtitle, trailing, onPress }: ItemRowProps) {
  return (
    <ListRow
      leading={<ItemIcon {...getItemIconProps(item)} />}
      title={getItemTitle(item)}
      subtitle={subtitle ?? getItemSubtitle(item)}
      trailing={trailing}
      isSingleLine
      hasChevron={false}
      onPress={onPress}
    />
  )
}
