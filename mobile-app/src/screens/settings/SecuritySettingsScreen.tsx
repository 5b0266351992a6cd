import { useLingui } from '@lingui/react/macro'
import { Screen } from '../../components/Screen'
import { useVaultNavigation } from '../../navigation/vaultNavigation'
import { PrivacySection } from './PrivacySection'
import { RiskSection } from './RiskSection'
import { UnlockSection } from './UnlockSection'

export function SecuritySettingsScreen() {
  const { t } = useLingui()
  return (
    <Screen title={t`Security`} onBack={useVaultNavigation().goBack}>
      <UnlockSection />
      <PrivacySection />
      <RiskSection />
    </Screen>
  )
}
