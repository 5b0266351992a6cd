import { useLingui } from '@lingui/react/macro'
import {
  completePairing,
  planPairing,
  type Pairing
} from '@sixfold/vault-core/sync/pairing'
import type { PairingCode } from '@sixfold/vault-core/sync/syncKey'
import {
  downloadWithSyncKey,
  setSyncKey
} from '@sixfold/vault-core/sync/syncSetup'
import { SYNC_STATE } from '@sixfold/vault-core/sync/syncState'
import { useState } from 'react'
import { useVaultNavigation } from '../../navigation/vaultNavigation'
import { useSession } from '../../stores/scopes'
import { useSyncServer } from '../../stores/syncServer'
import { useSyncEngine } from '../../stores/syncStore'
import { useDocument } from '../../stores/vaultHooks'
import { PairingReview } from './PairingReview'
import { SyncKeyForm } from './SyncKeyForm'

export function EnterSyncKeyScreen() {
  const { t } = useLingui()
  const navigation = useVaultNavigation()
  const session = useSession()
  const server = useSyncServer()
  const engine = useSyncEngine()
  const state = useDocument(SYNC_STATE)
  const email = state.email ?? ''
  const [pairing, setPairing] = useState<Pairing | null>(null)

  async function submitKey({ syncKey }: PairingCode) {
    const { payload } = await downloadWithSyncKey(session, server, syncKey)
    // A device that has synced before only needs the key that replaced its own.
    if (state.checkpoint === null) {
      const planned = await planPairing(session, syncKey, payload.records)
      if (planned.plan.length > 0) return setPairing(planned)
    }
    await setSyncKey(session, syncKey)
    finishSetup()
  }

  function finishSetup() {
    engine.requestSync()
    navigation.popTo('Sync')
  }

  if (pairing) {
    return (
      <PairingReview
        plan={pairing.plan}
        onConfirm={(selectedIndexes) =>
          completePairing(session, pairing, selectedIndexes).then(finishSetup)
        }
        onBack={() => setPairing(null)}
      />
    )
  }
  return (
    <SyncKeyForm
      title={t`Enter your sync key`}
      message={t`${email} has a synced vault. Its key is on your other device, under Settings, Sync, “Add a device”.`}
      accountEmail={email}
      onSubmit={submitKey}
      onKeyLost={() => navigation.navigate('LostSyncKey')}
      onBack={navigation.goBack}
    />
  )
}
