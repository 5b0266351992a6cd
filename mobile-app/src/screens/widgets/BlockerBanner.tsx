import { useLingui } from '@lingui/react/macro'
import type { WidgetBlocker } from '@sixfold/vault-core/widgets/widgetSettings'
import { Banner } from '../../components/Banner'
import { useVaultNavigation } from '../../navigation/vaultNavigation'
import { useBiometryLabels } from '../unlock/useBiometryLabels'

export function BlockerBanner({ blocker }: { blocker: WidgetBlocker }) {
  const { t } = useLingui()
  const navigation = useVaultNavigation()
  const { revealLabel } = useBiometryLabels()
  const reasons: Record<WidgetBlocker, { title: string; message: string }> = {
    revealNeedsBiometric: {
      title: t`Off while “${revealLabel}” is on`,
      message: t`Widgets and a watch would show your codes without that check.`
    },
    locationLock: {
      title: t`Off while the location lock is on`,
      message: t`Widgets and a watch would show your codes outside your safe zones.`
    }
  }

  return (
    <Banner
      tone="warning"
      icon="shield-lock-outline"
      {...reasons[blocker]}
      action={{
        label: t`Security settings`,
        onPress: () => navigation.navigate('SecuritySettings')
      }}
    />
  )
}
