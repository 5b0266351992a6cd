import { useLingui } from '@lingui/react/macro'
import type { SyncError } from '@sixfold/vault-core/sync/syncError'
import { Banner } from '../../components/Banner'
import { useVaultNavigation } from '../../navigation/vaultNavigation'
import { describeTravelError, needsSyncScreen } from './describeTravelError'

export function TravelErrorBanner({
  title,
  error
}: {
  title: string
  error: SyncError
}) {
  const { t } = useLingui()
  const navigation = useVaultNavigation()
  const openSync = {
    label: t`Open Sync`,
    onPress: () => navigation.navigate('Sync')
  }
  return (
    <Banner
      tone="danger"
      title={title}
      message={describeTravelError(error)}
      action={needsSyncScreen(error) ? openSync : undefined}
    />
  )
}
