import { useLingui } from '@lingui/react/macro'
import { SYNC_STATE } from '@sixfold/vault-core/sync/syncState'
import { useState } from 'react'
import { ConfirmSheet } from '../../components/ConfirmSheet'
import { ListRow } from '../../components/ListRow'
import { Screen } from '../../components/Screen'
import { Section } from '../../components/Section'
import { useVaultNavigation } from '../../navigation/vaultNavigation'
import { useDocument } from '../../stores/vaultHooks'
import { useRequirePremium } from '../premium/useRequirePremium'
import { KeySecrecyBanner } from './KeySecrecyBanner'
import { SyncKeyCard } from './SyncKeyCard'

export function SyncKeyScreen() {
  const { t } = useLingui()
  const navigation = useVaultNavigation()
  const { syncKey, pendingSyncKey } = useDocument(SYNC_STATE)
  const requirePremium = useRequirePremium()
  const [isConfirming, setIsConfirming] = useState(false)

  function startReplacement() {
    setIsConfirming(false)
    navigation.replace('NewSyncKey', { isReplacement: true })
  }

  return (
    <Screen title={t`Sync key`} onBack={navigation.goBack}>
      {syncKey && <SyncKeyCard syncKey={syncKey} />}
      <KeySecrecyBanner />
      <Section label={t`Lost a phone?`}>
        <ListRow
          icon="key-change"
          title={t`Replace sync key`}
          subtitle={
            pendingSyncKey === null
              ? t`Stops every device that has this key from syncing`
              : t`Your new key takes over at the next sync`
          }
          isDisabled={pendingSyncKey !== null}
          // The replacement is an upload.
          onPress={() => setIsConfirming(requirePremium())}
        />
      </Section>
      <ConfirmSheet
        isOpen={isConfirming}
        title={t`Replace your sync key?`}
        message={t`The old key stops working, and your other devices ask for the new one. A lost phone keeps what it already has, behind its own lock.`}
        confirmLabel={t`Create a new key`}
        onConfirm={startReplacement}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  )
}
