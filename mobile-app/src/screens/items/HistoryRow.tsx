import { useLingui } from '@lingui/react/macro'
import type { Item } from '@sixfold/vault-core/vault/items'
import { ListRow } from '../../components/ListRow'
import { useVaultNavigation } from '../../navigation/vaultNavigation'

export function HistoryRow({ item: { id } }: { item: Item }) {
  const { t } = useLingui()
  const navigation = useVaultNavigation()
  return (
    <ListRow
      icon="history"
      title={t`History`}
      onPress={() => navigation.navigate('ItemHistory', { id })}
    />
  )
}
