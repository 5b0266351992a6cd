import { useLingui } from '@lingui/react/macro'
import type { OtpEntry } from '@sixfold/vault-core/vault/items'
import {
  areWidgetsEnabled,
  selectWidgetEntries
} from '@sixfold/vault-core/widgets/widgetSettings'
import { useState } from 'react'
import { ConfirmSheet } from '../../components/ConfirmSheet'
import { ListRow } from '../../components/ListRow'
import { showToast } from '../../components/Toast'
import { useAsyncAction } from '../../components/useAsyncAction'
import { useVaultNavigation } from '../../navigation/vaultNavigation'
import { useServices } from '../../stores/scopes'
import { useItems, useSessionValue } from '../../stores/vaultHooks'
import { useWidgetPublisher } from '../../stores/widgetStore'

/** Starts the iOS live activity, or its Android counterpart, an ongoing notification. */
export function LiveActivityRow({ entry }: { entry: OtpEntry }) {
  const { t } = useLingui()
  const navigation = useVaultNavigation()
  const { deviceInfo, links, widgets } = useServices()
  const publisher = useWidgetPublisher()
  const isEnabled = useSessionValue(areWidgetsEnabled)
  const isWithinLimit = selectWidgetEntries(useItems('otp')).some(
    ({ id }) => id === entry.id
  )
  const [isDenied, setIsDenied] = useState(false)

  const labels =
    deviceInfo.platform === 'ios'
      ? {
          action: t`Start Live Activity`,
          started: t`The code is on your Lock Screen`,
          deniedTitle: t`Live Activities are off`,
          deniedMessage: t`Allow Live Activities for Sixfold in Settings, then try again.`
        }
      : {
          action: t`Show in a notification`,
          started: t`The code is in your notifications`,
          deniedTitle: t`Notifications are off`,
          deniedMessage: t`Allow notifications for Sixfold in Settings, then try again.`
        }

  const [startLiveActivity] = useAsyncAction(async () => {
    if (!(await widgets.requestLiveActivityPermission()))
      return setIsDenied(true)
    await publisher.startLiveActivity(entry.id)
    showToast(labels.started, 'success')
  })
  const [openSettings] = useAsyncAction(() => {
    setIsDenied(false)
    return links.openAppSettings()
  })

  return (
    <>
      <ListRow
        icon="timer-play-outline"
        title={labels.action}
        subtitle={
          isEnabled
            ? t`See this code and the next in other apps`
            : t`Needs “Widgets and watch” to be on`
        }
        hasChevron={!isEnabled}
        isDisabled={!isWithinLimit}
        onPress={
          isEnabled ? startLiveActivity : () => navigation.navigate('Widgets')
        }
      />
      <ConfirmSheet
        isOpen={isDenied}
        title={labels.deniedTitle}
        message={labels.deniedMessage}
        confirmLabel={t`Open Settings`}
        onConfirm={openSettings}
        onClose={() => setIsDenied(false)}
      />
    </>
  )
}
