import { useLingui } from '@lingui/react/macro'
import { ListRow } from '../../components/ListRow'
import { Screen } from '../../components/Screen'
import { Section } from '../../components/Section'
import { useVaultNavigation } from '../../navigation/vaultNavigation'
import { useTrashedItems } from '../../stores/vaultHooks'
import { PremiumRow } from '../premium/PremiumRow'
import { useRequirePremium } from '../premium/useRequirePremium'
import { SyncSettingsRow } from '../sync/SyncSettingsRow'
import { WidgetsSettingsRow } from '../widgets/WidgetsSettingsRow'
import { AppearanceSection } from './AppearanceSection'

export function SettingsScreen() {
  const { t } = useLingui()
  const navigation = useVaultNavigation()
  const requirePremium = useRequirePremium()
  const trashedCount = useTrashedItems().length

  return (
    <Screen title={t`Settings`} onBack={navigation.goBack}>
      <Section>
        <PremiumRow />
      </Section>
      <Section label={t`Protection`}>
        <ListRow
          icon="shield-lock-outline"
          title={t`Security`}
          subtitle={t`Unlock, auto-lock and privacy`}
          onPress={() => navigation.navigate('SecuritySettings')}
        />
        <ListRow
          icon="shield-check-outline"
          title={t`Security centre`}
          onPress={() => navigation.navigate('SecurityCentre')}
        />
        <ListRow
          icon="dice-5-outline"
          title={t`Password generator`}
          onPress={() => requirePremium() && navigation.navigate('Generator')}
        />
      </Section>
      <Section label={t`Your data`}>
        <SyncSettingsRow />
        <ListRow
          icon="file-lock-outline"
          title={t`Backup`}
          onPress={() => navigation.navigate('Backup')}
        />
        <ListRow
          icon="tray-arrow-down"
          title={t`Import`}
          onPress={() => navigation.navigate('Import')}
        />
        <ListRow
          icon="tray-arrow-up"
          title={t`Export`}
          onPress={() => navigation.navigate('Export')}
        />
        <ListRow
          icon="delete-clock-outline"
          title={t`Recently deleted`}
          value={trashedCount > 0 ? String(trashedCount) : undefined}
          onPress={() => navigation.navigate('RecentlyDeleted')}
        />
      </Section>
      <Section label={t`Outside the app`}>
        <ListRow
          icon="form-textbox-password"
          title={t`AutoFill and passkeys`}
          onPress={() => navigation.navigate('AutofillSettings')}
        />
        <WidgetsSettingsRow />
      </Section>
      <AppearanceSection />
      <Section>
        <ListRow
          icon="information-outline"
          title={t`About Sixfold`}
          onPress={() => navigation.navigate('About')}
        />
      </Section>
    </Screen>
  )
}
