import { useLingui } from '@lingui/react/macro'
import type { WidgetBlocker } from '@sixfold/vault-core/widgets/widgetSettings'
import { Banner } from '../../components/Banner'
import { useVaultNavigation } from '../../navigation/vaultNavigation'
import { useBiometryLabels } from '../unlock/useBiometryLabels'

export function BlockerBanner({ blocker }: { blocker: WidgetBlocker }) {
  const { t } = useLingui()
  const navigation = useVaultNavigation()
  const { revealLabel } = useBiometryLabels()
  const reasons: Record<WidgetBlocker, string> = {
    revealNeedsBiometric: t`“${revealLabel}” is on, and widgets and a watch would show your codes without that check.`,
    locationLock: t`The location lock is on, and widgets and a watch would show your codes outside your safe zones.`
  }

  return (
    <Banner
      tone="warning"
      icon="shield-lock-outline"
      title={t`Switched off for your security`}
      message={reasons[blocker]}
      action={{
        label: t`Security settings`,
        onPress: () => navigation.navigate('SecuritySettings')
      }}
    />
  )
}
