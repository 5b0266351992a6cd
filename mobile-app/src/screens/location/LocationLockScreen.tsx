import { useLingui } from '@lingui/react/macro'
import {
  disableLocationLock,
  enableLocationLock
} from '@sixfold/vault-core/location/locationLock'
import {
  SAFE_ZONES,
  type SafeZone,
  type ZoneVerdict
} from '@sixfold/vault-core/location/safeZones'
import { disableWidgets } from '@sixfold/vault-core/widgets/widgetSettings'
import { useState } from 'react'
import { Button } from '../../components/Button'
import { ConfirmSheet } from '../../components/ConfirmSheet'
import { IconTile } from '../../components/IconTile'
import { ListRow } from '../../components/ListRow'
import { PageIntro } from '../../components/PageIntro'
import { Screen } from '../../components/Screen'
import { Section } from '../../components/Section'
import { showToast } from '../../components/Toast'
import { useAsyncAction } from '../../components/useAsyncAction'
import { useVaultNavigation } from '../../navigation/vaultNavigation'
import { useIdentityChecks } from '../../stores/identityStore'
import { useSessionScope } from '../../stores/scopes'
import { useDocument, useVaultSettings } from '../../stores/vaultHooks'
import { ProtectionLimits } from '../settings/ProtectionLimits'
import { useProtectionGate } from '../settings/useProtectionGate'
import { formatRadius } from './locationLabels'
import { VerdictBanner } from './VerdictBanner'

export function LocationLockScreen() {
  const { t } = useLingui()
  const navigation = useVaultNavigation()
  const { services, session } = useSessionScope()
  const isOn = useVaultSettings().locationLock
  const { zones } = useDocument(SAFE_ZONES)
  const { confirmMasterPassword } = useIdentityChecks()
  const { passGate, gateSheet } = useProtectionGate(
    t`When your phone can’t find its location, only a master password opens your vault.`
  )
  const [isConfirming, setIsConfirming] = useState(false)
  const [verdict, setVerdict] = useState<ZoneVerdict | null>(null)

  function openZone(id?: string) {
    setVerdict(null)
    navigation.navigate('SafeZone', { id })
  }

  const [turnOn, isTurningOn] = useAsyncAction(async () => {
    setIsConfirming(false)
    setVerdict(null)
    if (!(await confirmMasterPassword(t`Enter your master password`))) return
    const result = await enableLocationLock(session)
    setVerdict(result)
    if (result !== 'inside') return
    await disableWidgets(session, services.widgets)
    showToast(t`Location lock is on`)
  })

  const [turnOff] = useAsyncAction(async () => {
    if (!(await confirmMasterPassword(t`Enter your master password`))) return
    await disableLocationLock(session)
    showToast(t`Location lock is off`)
  })

  function renderMainButton() {
    if (isOn)
      return (
        <Button
          variant="secondary"
          label={t`Turn off location lock`}
          onPress={turnOff}
        />
      )
    if (zones.length === 0)
      return (
        <Button
          label={t`Add a safe zone`}
          onPress={() => passGate() && openZone()}
        />
      )
    return (
      <Button
        label={t`Turn on location lock`}
        isLoading={isTurningOn}
        onPress={() => setIsConfirming(passGate())}
      />
    )
  }

  return (
    <Screen
      title={t`Location lock`}
      onBack={navigation.goBack}
      footer={
        <>
          <VerdictBanner verdict={verdict} />
          {renderMainButton()}
        </>
      }
    >
      <PageIntro
        picture={<IconTile icon="map-marker-radius-outline" size={56} />}
        title={
          isOn ? t`Location lock is on` : t`Unlock only in places you trust`
        }
        message={t`Outside your safe zones, your vault stays closed. Your zones and location never leave this phone.`}
      />
      {zones.length > 0 && <ZoneSection zones={zones} onOpen={openZone} />}
      <ProtectionLimits
        protection={t`Someone who takes you or your phone elsewhere and uses your face or finger.`}
        limit={t`Someone with your master password who turns location off. The password alone then opens your vault.`}
      />
      {gateSheet}
      <ConfirmSheet
        isOpen={isConfirming}
        title={t`Turn on location lock?`}
        message={t`Your vault won’t open outside your safe zones, even with your master password, and that includes your 2FA codes. Widgets and the watch are turned off, because they would bypass it.`}
        confirmLabel={t`Turn on`}
        onConfirm={turnOn}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  )
}

interface ZoneSectionProps {
  zones: SafeZone[]
  /** Without `id`, it adds a zone. */
  onOpen: (id?: string) => void
}

function ZoneSection({ zones, onOpen }: ZoneSectionProps) {
  const { t } = useLingui()
  return (
    <Section label={t`Safe zones`}>
      {zones.map(({ id, name, radiusM }) => (
        <ListRow
          key={id}
          icon="map-marker-outline"
          title={name}
          value={formatRadius(radiusM)}
          isSingleLine
          onPress={() => onOpen(id)}
        />
      ))}
      <ListRow
        icon="plus"
        title={t`Add a safe zone`}
        hasChevron={false}
        onPress={() => onOpen()}
      />
    </Section>
  )
}
