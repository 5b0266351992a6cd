import { useLingui } from '@lingui/react/macro'
import type { PairingCode } from '@sixfold/vault-core/sync/syncKey'
import { downloadVaultContent } from '@sixfold/vault-core/sync/syncSetup'
import { useState } from 'react'
import { Button } from '../../components/Button'
import { FeatureRow } from '../../components/FeatureRow'
import { Sheet } from '../../components/Sheet'
import { useAccessNavigation } from '../../navigation/accessNavigation'
import { usePendingContent } from '../../stores/pendingContent'
import { useSyncServer } from '../../stores/syncServer'
import { LostKeyAdvice } from './LostKeyAdvice'
import { SyncKeyForm } from './SyncKeyForm'

/** For onboarding and recovery. The download becomes the first content of the vault that the next screens create. */
export function RestoreFromSyncScreen() {
  const { t } = useLingui()
  const navigation = useAccessNavigation()
  const server = useSyncServer()
  const pendingContent = usePendingContent()
  const [isAdviceOpen, setIsAdviceOpen] = useState(false)
  const closeAdvice = () => setIsAdviceOpen(false)

  async function restoreVault(pairingCode: PairingCode) {
    const content = await downloadVaultContent(server, pairingCode)
    // The user may have gone back during the download.
    if (!navigation.isFocused()) return
    pendingContent.set(content)
    navigation.navigate('ChooseProtection')
  }

  return (
    <>
      <SyncKeyForm
        title={t`Restore from sync`}
        message={t`Your email address and sync key are enough. You don’t need access to your mailbox.`}
        onSubmit={restoreVault}
        onKeyLost={() => setIsAdviceOpen(true)}
        onBack={navigation.goBack}
      />
      <Sheet
        isOpen={isAdviceOpen}
        title={t`Find your sync key`}
        message={t`Only the key opens your synced vault. We never had it, so we can’t reset it.`}
        onClose={closeAdvice}
      >
        <LostKeyAdvice />
        <FeatureRow
          icon="file-lock-outline"
          tone="warning"
          title={t`If it’s gone for good`}
          text={t`Restore a backup or create a new vault. You can then delete the old account from Settings, Sync.`}
        />
        <Button variant="secondary" label={t`Got it`} onPress={closeAdvice} />
      </Sheet>
    </>
  )
}
