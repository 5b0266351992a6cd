import { useLingui } from '@lingui/react/macro'
import { useState } from 'react'
import { Button } from '../../components/Button'
import { ConfirmSheet } from '../../components/ConfirmSheet'
import { useVaultNavigation } from '../../navigation/vaultNavigation'
import {
  useSyncActivity,
  useSyncEngine,
  useSyncStatus
} from '../../stores/syncStore'
import { useIsTravelModeOn } from '../travel/useTravelMode'
import { useSetSyncProvider } from './useSetSyncProvider'

/** The button that resolves the current status. */
export function StatusAction() {
  const { t } = useLingui()
  const navigation = useVaultNavigation()
  const engine = useSyncEngine()
  const status = useSyncStatus()
  const { isSyncing, problem } = useSyncActivity()
  const setProvider = useSetSyncProvider()

  if (status === 'off') {
    return (
      <Button label={t`Turn on sync`} onPress={() => setProvider('sixfold')} />
    )
  }
  switch (problem) {
    case 'sign_in_required':
      return (
        <Button
          label={t`Sign in`}
          isLoading={isSyncing}
          onPress={() => navigation.navigate('SignIn')}
        />
      )
    case 'premium_required':
      return (
        <Button
          label={t`Renew Premium`}
          isLoading={isSyncing}
          onPress={() => navigation.navigate('Paywall')}
        />
      )
    case 'wrong_key':
    case 'wrong_key_or_account':
      return (
        <>
          <Button
            label={t`Enter sync key`}
            isLoading={isSyncing}
            onPress={() => navigation.navigate('EnterSyncKey')}
          />
          {problem === 'wrong_key_or_account' && (
            <Button
              variant="text"
              label={t`Sign in`}
              onPress={() => navigation.navigate('SignIn')}
            />
          )}
        </>
      )
    case 'damaged_blob':
      return <RepairButton />
    default:
      return (
        <Button
          variant="secondary"
          label={problem ? t`Try now` : t`Sync now`}
          isLoading={isSyncing}
          onPress={() => engine.requestSync()}
        />
      )
  }
}

function RepairButton() {
  const { t } = useLingui()
  const engine = useSyncEngine()
  const { isSyncing } = useSyncActivity()
  const isTravelling = useIsTravelModeOn()
  const [isConfirming, setIsConfirming] = useState(false)

  function repairBlob() {
    setIsConfirming(false)
    void engine.syncNow({ overwritesDamagedBlob: true })
  }

  // Only a device with the whole vault may replace the blob.
  if (isTravelling) {
    return (
      <Button
        variant="secondary"
        label={t`Try now`}
        isLoading={isSyncing}
        onPress={() => engine.requestSync()}
      />
    )
  }
  return (
    <>
      <Button
        label={t`Repair synced copy`}
        isLoading={isSyncing}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title={t`Replace the damaged copy?`}
        message={t`This phone’s vault takes its place. Your other devices add anything newer the next time they sync.`}
        confirmLabel={t`Upload this phone’s vault`}
        onConfirm={repairBlob}
        onClose={() => setIsConfirming(false)}
      />
    </>
  )
}
