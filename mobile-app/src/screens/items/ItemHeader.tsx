import { useLingui } from '@lingui/react/macro'
import { useIsFocused } from '@react-navigation/native'
import { restoreTrashedItem } from '@sixfold/vault-core/vault/itemOperations'
import {
  getItemSubtitle,
  getItemTitle,
  type Item
} from '@sixfold/vault-core/vault/items'
import { Banner } from '../../components/Banner'
import { DetailHeader } from '../../components/DetailHeader'
import { ItemIcon } from '../../components/ItemIcon'
import { useAsyncAction } from '../../components/useAsyncAction'
import { useSession } from '../../stores/scopes'
import { getItemIconProps } from './ItemRow'

interface ItemHeaderProps {
  item: Item
  /** Replaces the item's own subtitle. */
  subtitle?: string
}

/** The top of a detail screen. It also says when the item has been deleted, as another device can do. */
export function ItemHeader({ item, subtitle }: ItemHeaderProps) {
  const { t } = useLingui()
  const session = useSession()
  const isFocused = useIsFocused()
  const [restoreItem] = useAsyncAction(() =>
    restoreTrashedItem(session, item.id)
  )
  return (
    <>
      <DetailHeader
        icon={<ItemIcon {...getItemIconProps(item)} size={56} />}
        title={getItemTitle(item)}
        subtitle={subtitle ?? getItemSubtitle(item)}
      />
      {item.trashedAt !== null && isFocused && (
        <Banner
          tone="warning"
          icon="trash-can-outline"
          message={t`This item is in Recently deleted.`}
          action={{ label: t`Restore`, onPress: restoreItem }}
        />
      )}
    </>
  )
}
