import { useLingui } from '@lingui/react/macro'
import { isSyncEnabled, SYNC_STATE } from '@sixfold/vault-core/sync/syncState'
import { useState } from 'react'
import { Button } from '../../components/Button'
import { ConfirmSheet } from '../../components/ConfirmSheet'
import { IconTile } from '../../components/IconTile'
import { ListRow } from '../../components/ListRow'
import { PageIntro } from '../../components/PageIntro'
import { Screen } from '../../components/Screen'
import { Section } from '../../components/Section'
import { useVaultNavigation } from '../../navigation/vaultNavigation'
import { useDocument } from '../../stores/vaultHooks'
import { useRequirePremium } from '../premium/useRequirePremium'
import { ProtectionLimits } from '../settings/ProtectionLimits'
import { useProtectionGate } from '../settings/useProtectionGate'
import { useTravelPlan } from './useTravelMode'

export function TravelSetup() {
  const { t } = useLingui()
  const navigation = useVaultNavigation()
  const hasSync = isSyncEnabled(useDocument(SYNC_STATE))
  const requirePremium = useRequirePremium()
  const { passGate, gateSheet } = useProtectionGate(
    t`Only your master password ends travel mode, so that your face or finger can’t bring your items back.`
  )
  const { stayingItems, leavingCount } = useTravelPlan()
  const stayingCount = stayingItems.length
  const totalCount = stayingCount + leavingCount
  const [isBlocked, setIsBlocked] = useState(false)

  function requestTravelMode() {
    if (!requirePremium()) return
    if (!hasSync) setIsBlocked(true)
    else if (passGate()) navigation.navigate('ConfirmTravel')
  }

  function openSync() {
    setIsBlocked(false)
    navigation.navigate('Sync')
  }

  return (
    <Screen
      title={t`Travel mode`}
      onBack={navigation.goBack}
      footer={
        <Button label={t`Turn on travel mode`} onPress={requestTravelMode} />
      }
    >
      <PageIntro
        picture={<IconTile icon="airplane" size={56} />}
        title={t`Take only what you need`}
        message={t`Travel-safe items stay. The rest leave this phone, and come back from sync when you turn travel mode off.`}
      />
      <Section>
        <ListRow
          icon="bag-suitcase-outline"
          title={t`Travel-safe items`}
          value={t`${stayingCount} of ${totalCount}`}
          onPress={() => requirePremium() && navigation.navigate('TravelItems')}
        />
        <ListRow
          icon="cloud-sync-outline"
          title={t`Sync`}
          value={hasSync ? t`On` : t`Needed`}
          onPress={openSync}
        />
      </Section>
      <ProtectionLimits
        protection={t`A search of this phone, even unlocked. The other items aren’t on it.`}
        limit={t`Being forced to give your master password while online, which brings everything back.`}
      />
      {gateSheet}
      <ConfirmSheet
        isOpen={isBlocked}
        title={t`Travel mode needs sync`}
        message={t`It removes items from this phone and brings them back from your synced copy. Without sync, they would be gone for good.`}
        confirmLabel={t`Set up sync`}
        cancelLabel={t`Not now`}
        onConfirm={openSync}
        onClose={() => setIsBlocked(false)}
      />
    </Screen>
  )
}
