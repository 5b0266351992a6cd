import { useLingui } from '@lingui/react/macro'
import type { ZoneVerdict } from '@sixfold/vault-core/location/safeZones'
import { Banner } from '../../components/Banner'
import { reportError } from '../../components/reportError'
import { useServices } from '../../stores/scopes'
import { describeVerdict } from './locationLabels'

/** Renders nothing without a problem. */
export function VerdictBanner({ verdict }: { verdict: ZoneVerdict | null }) {
  const { t } = useLingui()
  const { links } = useServices()
  if (verdict === null || verdict === 'inside') return null

  const openSettings = {
    label: t`Open settings`,
    onPress: () => void links.openAppSettings().catch(reportError)
  }
  const isPermissionIssue = verdict === 'denied' || verdict === 'inaccurate'
  return (
    <Banner
      tone="danger"
      message={describeVerdict(verdict)}
      action={isPermissionIssue ? openSettings : undefined}
    />
  )
}
