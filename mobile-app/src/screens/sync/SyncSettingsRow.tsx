import { useLingui } from '@lingui/react/macro'
import { ListRow } from '../../components/ListRow'
import { useVaultNavigation } from '../../navigation/vaultNavigation'
import { useSyncActivity, useSyncStatus } from '../../stores/syncStore'
import { describeSyncStatus } from './describeSyncStatus'

export function SyncSettingsRow() {
  const { t } = useLingui()
  const navigation = useVaultNavigation()
  const status = useSyncStatus()
  const { problem } = useSyncActivity()
  return (
    <ListRow
      icon="cloud-sync-outline"
      title={t`Sync`}
      subtitle={
        status === 'off'
          ? t`One vault on all your devices`
          : describeSyncStatus(status, problem).title
      }
      onPress={() => navigation.navigate('Sync')}
    />
  )
}
