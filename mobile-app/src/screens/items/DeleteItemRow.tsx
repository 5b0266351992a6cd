import { useLingui } from '@lingui/react/macro'
import {
  TRASH_RETENTION_DAYS,
  trashItem
} from '@sixfold/vault-core/vault/itemOperations'
import { getItemTitle, type Item } from '@sixfold/vault-core/vault/items'
import { useState } from 'react'
import { Banner } from '../../components/Banner'
import { ConfirmSheet } from '../../components/ConfirmSheet'
import { ListRow } from '../../components/ListRow'
import { showToast } from '../../components/Toast'
import { useAsyncAction } from '../../components/useAsyncAction'
import { useVaultNavigation } from '../../navigation/vaultNavigation'
import { useSession } from '../../stores/scopes'

interface DeleteItemRowProps {
  item: Item
  /** What the user could lose by deleting an item of this type. */
  warning?: string
}

/** Confirms, moves the item to "Recently deleted" and leaves its screen. */
export function DeleteItemRow({ item, warning }: DeleteItemRowProps) {
  const { t } = useLingui()
  const navigation = useVaultNavigation()
  const session = useSession()
  const [isConfirming, setIsConfirming] = useState(false)
  const title = getItemTitle(item)
  const dayCount = TRASH_RETENTION_DAYS

  const [deleteItem, isDeleting] = useAsyncAction(async () => {
    await trashItem(session, item.id)
    setIsConfirming(false)
    navigation.goBack()
    showToast(t`Moved to Recently deleted`)
  })

  return (
    <>
      <ListRow
        isDanger
        icon="trash-can-outline"
        title={t`Delete`}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        isDanger
        title={t`Delete ${title}?`}
        message={t`You can restore it from Recently deleted in Settings for ${dayCount} days.`}
        confirmLabel={t`Delete`}
        isLoading={isDeleting}
        onConfirm={deleteItem}
        onClose={() => setIsConfirming(false)}
      >
        {warning ? <Banner tone="warning" message={warning} /> : null}
      </ConfirmSheet>
    </>
  )
}
