import type { MessageDescriptor } from '@lingui/core'
import { msg } from '@lingui/core/macro'
import { useLingui } from '@lingui/react/macro'
import type { LocationProblem } from '@sixfold/vault-core/location/safeZones'
import type { LocationRefusal } from '@sixfold/vault-core/unlock/unlockVault'
import { useEffect } from 'react'
import { Banner } from '../../components/Banner'
import { useLockActions } from '../../stores/lockStore'
import { useLifecycleState } from '../../stores/useLifecycleState'

const PROBLEM_MESSAGES: Record<LocationProblem, MessageDescriptor> = {
  denied: msg`Sixfold isn’t allowed to use your location, so biometrics can’t open it.`,
  noFix: msg`Your phone couldn’t find its location, so biometrics can’t open Sixfold.`,
  inaccurate: msg`Your location isn’t precise enough, so biometrics can’t open Sixfold.`,
  mocked: msg`An app is simulating your location, so biometrics can’t open Sixfold.`
}

/** Why the location lock refused the latest unlock. It is shown until the user leaves the app. */
export function LocationBanner({ reason }: Pick<LocationRefusal, 'reason'>) {
  const { t } = useLingui()
  const { clearLocationRefusal } = useLockActions()
  const lifecycleState = useLifecycleState()
  useEffect(() => {
    if (lifecycleState === 'background') clearLocationRefusal()
  }, [lifecycleState, clearLocationRefusal])

  return reason === 'outside' ? (
    <Banner
      tone="danger"
      icon="map-marker-off-outline"
      title={t`You’re outside your safe zones`}
      message={t`Location lock keeps your vault closed here. Try again inside a safe zone.`}
    />
  ) : (
    <Banner
      tone="warning"
      icon="map-marker-question-outline"
      title={t`Use your master password`}
      message={t(PROBLEM_MESSAGES[reason])}
    />
  )
}
