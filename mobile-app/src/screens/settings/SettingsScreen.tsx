import { useLingui } from '@lingui/react/macro'
import { ListRow } from '../../components/ListRow'
import { Screen } from '../../components/Screen'
import { Section } from '../../components/Section'
import { useVaultNavigation } from '../../navigation/vaultNavigation'
import { useTrashedItems } from '../../stores/vaultHooks'
import { AppearanceSection } from './AppearanceSection'

export function SettingsScreen() {
  const { t } = useLingui()
  const navigation = useVaultNavigation()
  const trashedCount = useTrashedItems().length

  return (
    <Screen title={t`Settings`} onBack={navigation.goBack}>
      <Section>
        <ListRow
          icon="shield-lock-outline"
          title={t`Security`}
          subtitle={t`Unlock, auto-lock and privacy`}
          onPress={() => navigation.navigate('SecuritySettings')}
        />
      </Section>
      <Section label={t`Your data`}>
        <ListRow
          icon="delete-clock-outline"
          title={t`Recently deleted`}
          value={trashedCount > 0 ? String(trashedCount) : undefined}
          onPress={() => navigation.navigate('RecentlyDeleted')}
        />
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
