import { useLingui } from '@lingui/react/macro'
import { generateSyncKey, type SyncKey } from '@sixfold/vault-core/sync/syncKey'
import {
  beginKeyReplacement,
  setSyncKey
} from '@sixfold/vault-core/sync/syncSetup'
import { useState } from 'react'
import { Button } from '../../components/Button'
import { PageIntro } from '../../components/PageIntro'
import { Screen } from '../../components/Screen'
import {
  useRouteParams,
  useVaultNavigation
} from '../../navigation/vaultNavigation'
import { useDraftSource, useRestoredDraft } from '../../stores/draftStore'
import { useSessionScope } from '../../stores/scopes'
import { useSyncEngine } from '../../stores/syncStore'
import { ConfirmSyncKeyStep } from './ConfirmSyncKeyStep'
import { KeySecrecyBanner } from './KeySecrecyBanner'
import { SyncKeyCard } from './SyncKeyCard'

const DRAFT_KEY = 'new-sync-key'

export function NewSyncKeyScreen() {
  const { t } = useLingui()
  const navigation = useVaultNavigation()
  const { isReplacement } = useRouteParams<'NewSyncKey'>()
  const { services, session } = useSessionScope()
  const engine = useSyncEngine()
  const [isConfirming, setIsConfirming] = useState(false)
  // The vault may lock while the user saves the key in another app.
  const restoredKey = useRestoredDraft<SyncKey>(DRAFT_KEY)
  const [syncKey] = useState(
    () => restoredKey ?? generateSyncKey(services.crypto)
  )
  useDraftSource(DRAFT_KEY, () => syncKey)

  async function saveKey() {
    if (isReplacement) await beginKeyReplacement(session, syncKey)
    else await setSyncKey(session, syncKey)
    engine.requestSync()
    navigation.popTo('Sync')
  }

  if (isConfirming) {
    return (
      <ConfirmSyncKeyStep
        syncKey={syncKey}
        confirmLabel={isReplacement ? t`Replace sync key` : t`Start syncing`}
        onConfirmed={saveKey}
        onBack={() => setIsConfirming(false)}
      />
    )
  }
  return (
    <Screen
      onBack={navigation.goBack}
      footer={
        <Button
          label={t`I’ve saved it`}
          onPress={() => setIsConfirming(true)}
        />
      }
    >
      <PageIntro
        title={isReplacement ? t`Save your new key` : t`Save your sync key`}
        message={t`Write it down and keep it away from this phone. We don’t have a copy, so we can’t reset it.`}
      />
      <SyncKeyCard syncKey={syncKey} />
      <KeySecrecyBanner />
    </Screen>
  )
}
