import { useLingui } from '@lingui/react/macro'
import { MAX_CLOCK_OFFSET_MS } from '@sixfold/vault-core/sync/clockOffset'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import { Banner } from '../../components/Banner'
import { getBootTime, getServerBootTimeStore } from '../../stores/apiClient'
import { useServices } from '../../stores/scopes'
import { useLifecycleState } from '../../stores/useLifecycleState'
import { spacing } from '../../theme'

export function ClockWarning() {
  const { t } = useLingui()
  const services = useServices()
  const serverBootTime = useStore(getServerBootTimeStore(services))
  // Renders again when the user returns from the phone's settings.
  useLifecycleState()
  if (serverBootTime === null) return null
  const offsetMs = getBootTime(services) - serverBootTime
  if (Math.abs(offsetMs) <= MAX_CLOCK_OFFSET_MS) return null

  return (
    <View style={styles.banner}>
      <Banner
        tone="warning"
        icon="clock-alert-outline"
        title={
          offsetMs > 0
            ? t`This phone’s clock is ahead`
            : t`This phone’s clock is behind`
        }
        message={
          services.deviceInfo.platform === 'ios'
            ? t`Your codes may be rejected. In the Settings app, open General, then Date & Time, and turn on Set Automatically.`
            : t`Your codes may be rejected. In the Settings app, open Date & time, and turn on automatic date and time.`
        }
      />
    </View>
  )
}

const styles = StyleSheet.create({ banner: { marginBottom: spacing.sm } })
