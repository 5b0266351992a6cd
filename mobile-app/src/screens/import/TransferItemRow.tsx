import { useLingui } from '@lingui/react/macro'
import {
  getItemSubtitle,
  getItemTitle,
  type ItemContent
} from '@sixfold/vault-core/vault/items'
import type { ReactNode } from 'react'
import { ItemIcon } from '../../components/ItemIcon'
import { ChoiceRow, ListRow } from '../../components/ListRow'
import { getItemIconProps } from '../items/ItemRow'
import { ITEM_TYPE_LABELS } from '../items/itemTypeLabels'

interface TransferItemRowProps {
  item: ItemContent
  /** A login and its code share a name, so a mixed list also shows the type. */
  showsType?: boolean
  /** Shown in full, under the item's names. */
  reasons?: string[]
  trailing?: ReactNode
  /** Makes the row a checkbox. */
  selection?: { isSelected: boolean; onPress: () => void }
}

/** An item in the preview of an import, a restore or an export. */
export function TransferItemRow({
  item,
  showsType = true,
  reasons = [],
  trailing,
  selection
}: TransferItemRowProps) {
  const { t } = useLingui()
  const names = [
    showsType && t(ITEM_TYPE_LABELS[item.type].singular),
    getItemSubtitle(item)
  ]
  const content = {
    leading: <ItemIcon {...getItemIconProps(item)} size={40} />,
    title: getItemTitle(item),
    subtitle: [names.filter(Boolean).join(' · '), ...reasons]
      .filter(Boolean)
      .join('\n'),
    isSingleLine: reasons.length === 0,
    trailing
  }
  return selection ? (
    <ChoiceRow role="checkbox" {...content} {...selection} />
  ) : (
    <ListRow {...content} />
  )
}
