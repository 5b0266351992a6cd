import { useLingui } from '@lingui/react/macro'
import { generateUuid } from '@sixfold/vault-core/crypto/generateId'
import {
  deleteZone,
  saveZone,
  type ZoneChangeResult
} from '@sixfold/vault-core/location/locationLock'
import {
  SAFE_ZONES,
  ZONE_RADIUS_OPTIONS_M
} from '@sixfold/vault-core/location/safeZones'
import { MAX_ZONE_NAME_LENGTH } from '@sixfold/vault-core/location/zoneForm'
import { useState } from 'react'
import { useController } from 'react-hook-form'
import { Button } from '../../components/Button'
import { ConfirmSheet } from '../../components/ConfirmSheet'
import { FormTextField } from '../../components/FormField'
import { ListRow } from '../../components/ListRow'
import { PickerRow } from '../../components/PickerRow'
import { Screen } from '../../components/Screen'
import { Section } from '../../components/Section'
import { useAsyncAction } from '../../components/useAsyncAction'
import { useDiscardGuard } from '../../components/useDiscardGuard'
import {
  useRouteParams,
  useVaultNavigation
} from '../../navigation/vaultNavigation'
import { useIdentityChecks } from '../../stores/identityStore'
import { useSession } from '../../stores/scopes'
import { useDocument, useVaultSettings } from '../../stores/vaultHooks'
import { formatRadius } from './locationLabels'
import { useZoneForm } from './useZoneForm'
import { VerdictBanner } from './VerdictBanner'

export function SafeZoneScreen() {
  const { t } = useLingui()
  const navigation = useVaultNavigation()
  const session = useSession()
  const { id } = useRouteParams<'SafeZone'>()
  const { zones } = useDocument(SAFE_ZONES)
  const [zone] = useState(zones.find((candidate) => candidate.id === id))
  const isLockOn = useVaultSettings().locationLock
  const { confirmMasterPassword } = useIdentityChecks()
  const {
    form,
    hasChanges,
    verdict,
    setVerdict,
    fillCurrentPosition,
    isLocating
  } = useZoneForm(zone)
  const radius = useController({ control: form.control, name: 'radiusM' }).field
  const { discardSheet, allowLeaving } = useDiscardGuard(hasChanges)

  const [applyChange, isSaving] = useAsyncAction(
    async (change: () => Promise<ZoneChangeResult>) => {
      setVerdict(null)
      if (
        isLockOn &&
        !(await confirmMasterPassword(t`Enter your master password`))
      )
        return
      if ((await change()) === 'outside') return setVerdict('outside')
      allowLeaving()
      navigation.goBack()
    }
  )
  const submit = form.handleSubmit(({ name, coordinates, radiusM }) => {
    const zoneId = id ?? generateUuid(session.device.crypto)
    applyChange(() =>
      saveZone(session, { id: zoneId, name, ...coordinates, radiusM })
    )
  })

  return (
    <Screen
      title={zone ? t`Edit safe zone` : t`New safe zone`}
      onBack={navigation.goBack}
      footer={
        <>
          <VerdictBanner verdict={verdict} />
          <Button
            label={t`Save zone`}
            isLoading={isSaving}
            onPress={() => void submit()}
          />
        </>
      }
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t`Name`}
        placeholder={t`Home`}
        maxLength={MAX_ZONE_NAME_LENGTH}
        autoCapitalize="words"
        returnKeyType="done"
        formatError={() => t`Give this zone a name.`}
      />
      <FormTextField
        control={form.control}
        name="coordinates"
        label={t`Coordinates`}
        placeholder="48.85837, 2.29448"
        hint={t`Latitude, then longitude, as a map app copies them.`}
        isMonospace
        keyboardType="numbers-and-punctuation"
        returnKeyType="done"
        formatError={() =>
          t`Enter latitude and longitude in decimal degrees, like 48.85837, 2.29448.`
        }
      />
      <Button
        variant="secondary"
        icon="crosshairs-gps"
        label={t`Use my current location`}
        isLoading={isLocating}
        onPress={fillCurrentPosition}
      />
      <Section
        footnote={t`Indoors, a phone’s location can be off by 100 m or more.`}
      >
        <PickerRow
          icon="radius-outline"
          title={t`Radius`}
          options={ZONE_RADIUS_OPTIONS_M.map((value) => ({
            value,
            label: formatRadius(value)
          }))}
          value={radius.value}
          onChange={radius.onChange}
        />
      </Section>
      {zone && (
        <DeleteZoneSection
          name={zone.name}
          endsLock={isLockOn && zones.length === 1}
          onDelete={() => applyChange(() => deleteZone(session, zone.id))}
        />
      )}
      {discardSheet}
    </Screen>
  )
}

interface DeleteZoneSectionProps {
  name: string
  endsLock: boolean
  onDelete: () => void
}

function DeleteZoneSection({
  name,
  endsLock,
  onDelete
}: DeleteZoneSectionProps) {
  const { t } = useLingui()
  const [isConfirming, setIsConfirming] = useState(false)

  function confirmDeletion() {
    setIsConfirming(false)
    onDelete()
  }

  return (
    <>
      <Section>
        <ListRow
          isDanger
          icon="trash-can-outline"
          title={t`Delete zone`}
          onPress={() => setIsConfirming(true)}
        />
      </Section>
      <ConfirmSheet
        isOpen={isConfirming}
        isDanger
        title={t`Delete ${name}?`}
        message={
          endsLock
            ? t`It’s your only safe zone, so location lock will be turned off.`
            : t`With location lock on, your vault won’t open there.`
        }
        confirmLabel={t`Delete`}
        onConfirm={confirmDeletion}
        onClose={() => setIsConfirming(false)}
      />
    </>
  )
}
