import { useLingui } from '@lingui/react/macro'
import { Banner } from '../../components/Banner'
import { useAsyncAction } from '../../components/useAsyncAction'
import { useServices } from '../../stores/scopes'
import type { CameraProblem } from './addFlow'

export function CameraProblemBanner({ problem }: { problem: CameraProblem }) {
  const { t } = useLingui()
  const { links } = useServices()
  const [openSettings] = useAsyncAction(() => links.openAppSettings())

  if (problem === 'unavailable')
    return (
      <Banner
        tone="warning"
        icon="camera-off-outline"
        title={t`The camera didn’t start`}
        message={t`Use a photo of the QR code, or enter the setup key below.`}
      />
    )
  return (
    <Banner
      tone="warning"
      icon="camera-off-outline"
      title={t`Camera access is off`}
      message={t`Allow it to scan QR codes, or enter the setup key below.`}
      action={{ label: t`Open settings`, onPress: openSettings }}
    />
  )
}
