import { useLingui } from '@lingui/react/macro'
import { SYNC_STATE } from '@sixfold/vault-core/sync/syncState'
import { FeatureRow } from '../../components/FeatureRow'
import { Screen } from '../../components/Screen'
import { useVaultNavigation } from '../../navigation/vaultNavigation'
import { useDocument } from '../../stores/vaultHooks'
import { KeySecrecyBanner } from './KeySecrecyBanner'
import { SyncKeyCard } from './SyncKeyCard'

export function AddDeviceScreen() {
  const { t } = useLingui()
  const navigation = useVaultNavigation()
  const { syncKey } = useDocument(SYNC_STATE)

  return (
    <Screen title={t`Add a device`} onBack={navigation.goBack}>
      {syncKey && <SyncKeyCard syncKey={syncKey} qrCodeSize={188} />}
      <FeatureRow
        icon="cellphone-arrow-down"
        title={t`On a new phone`}
        text={t`Choose “I already have a vault”, then “Restore from sync”, and scan this code.`}
      />
      <FeatureRow
        icon="cellphone-link"
        title={t`On a phone that has its own vault`}
        text={t`Open Settings, then Sync. Sign in with the same email, and scan this code.`}
      />
      <KeySecrecyBanner />
    </Screen>
  )
}
