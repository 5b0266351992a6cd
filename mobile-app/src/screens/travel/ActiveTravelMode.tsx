import { useLingui } from '@lingui/react/macro'
import type { SyncError } from '@sixfold/vault-core/sync/syncError'
import { SYNC_STATE } from '@sixfold/vault-core/sync/syncState'
import { leaveTravelMode } from '@sixfold/vault-core/travel/travelMode'
import { useState } from 'react'
import { Button } from '../../components/Button'
import { FeatureRow } from '../../components/FeatureRow'
import { IconTile } from '../../components/IconTile'
import { PageIntro } from '../../components/PageIntro'
import { Screen } from '../../components/Screen'
import { showToast } from '../../components/Toast'
import { useAsyncAction } from '../../components/useAsyncAction'
import { useVaultNavigation } from '../../navigation/vaultNavigation'
import { useIdentityChecks } from '../../stores/identityStore'
import { useSession } from '../../stores/scopes'
import { useSyncEngine } from '../../stores/syncStore'
import { TravelErrorBanner } from './TravelErrorBanner'

export function ActiveTravelMode() {
  const { t } = useLingui()
  const navigation = useVaultNavigation()
  const session = useSession()
  const engine = useSyncEngine()
  const { confirmMasterPassword } = useIdentityChecks()
  const [error, setError] = useState<SyncError | null>(null)

  const [leave, isLeaving] = useAsyncAction(async () => {
    setError(null)
    if (!(await confirmMasterPassword(t`Enter your master password`))) return
    const failure = await leaveTravelMode(session, engine)
    if (failure) setError(failure)
    else if (session.getDocument(SYNC_STATE).wasRolledBack)
      showToast(
        t`Travel mode is off, but the server had an older copy. If items are missing, sync another device or restore a backup.`,
        'error'
      )
    else showToast(t`Travel mode is off. Your items are back.`)
  })

  return (
    <Screen
      title={t`Travel mode`}
      onBack={navigation.goBack}
      footer={
        <>
          {error && (
            <TravelErrorBanner
              title={t`Travel mode is still on`}
              error={error}
            />
          )}
          <Button
            label={t`Turn off travel mode`}
            isLoading={isLeaving}
            onPress={leave}
          />
        </>
      }
    >
      <PageIntro
        picture={<IconTile icon="airplane-check" size={56} />}
        title={t`Travel mode is on`}
        message={t`This phone keeps only travel-safe items. Your other devices aren’t affected.`}
      />
      <FeatureRow
        icon="cloud-sync-outline"
        title={t`Sync carries on`}
        text={t`Anything you add here is travel-safe.`}
      />
      <FeatureRow
        icon="pause"
        title={t`Some things wait`}
        text={t`Backups, export, your sync key and signing out are unavailable.`}
      />
      <FeatureRow
        icon="key-outline"
        title={t`To turn it off`}
        text={t`You need your master password and a connection.`}
      />
    </Screen>
  )
}
