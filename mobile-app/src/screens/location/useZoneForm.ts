import { zodResolver } from '@hookform/resolvers/zod'
import {
  readPosition,
  SETUP_FIX_TIMEOUT_MS
} from '@sixfold/vault-core/location/checkZones'
import {
  ZONE_RADIUS_OPTIONS_M,
  type SafeZone,
  type ZoneVerdict
} from '@sixfold/vault-core/location/safeZones'
import {
  formatCoordinates,
  zoneFormSchema,
  type ZoneFormValues
} from '@sixfold/vault-core/location/zoneForm'
import { useState } from 'react'
import { useForm } from 'react-hook-form'
import { useAsyncAction } from '../../components/useAsyncAction'
import { useDraftSource, useRestoredDraft } from '../../stores/draftStore'
import { useServices } from '../../stores/scopes'

const DRAFT_KEY = 'safe-zone'
const DEFAULT_RADIUS_M = 250

/** The form of a zone. It survives a lock while the user copies coordinates from a map. */
export function useZoneForm(zone: SafeZone | undefined) {
  const { location } = useServices()
  const draft = useRestoredDraft<ZoneFormValues>(DRAFT_KEY)
  const form = useForm({
    resolver: zodResolver(zoneFormSchema),
    defaultValues: draft ?? {
      name: zone?.name ?? '',
      coordinates: zone ? formatCoordinates(zone) : '',
      radiusM: zone?.radiusM ?? DEFAULT_RADIUS_M
    }
  })
  const hasChanges = form.formState.isDirty || draft !== undefined
  useDraftSource(DRAFT_KEY, () => (hasChanges ? form.getValues() : null))
  const [verdict, setVerdict] = useState<ZoneVerdict | null>(null)

  const [fillCurrentPosition, isLocating] = useAsyncAction(async () => {
    setVerdict(null)
    const result = await readPosition(location, {
      timeoutMs: SETUP_FIX_TIMEOUT_MS,
      desiredAccuracyM: ZONE_RADIUS_OPTIONS_M[0]!
    })
    if (result.status !== 'success') return setVerdict(result.status)
    const { position } = result
    if (position.isMocked) return setVerdict('mocked')
    if (position.accuracyM > form.getValues('radiusM'))
      return setVerdict('inaccurate')
    form.setValue('coordinates', formatCoordinates(position), {
      shouldDirty: true,
      shouldValidate: true
    })
  })

  return {
    form,
    hasChanges,
    verdict,
    setVerdict,
    fillCurrentPosition,
    isLocating
  }
}
