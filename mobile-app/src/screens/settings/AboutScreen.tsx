import { useLingui } from '@lingui/react/macro'
import { StyleSheet, View } from 'react-native'
import { ListRow } from '../../components/ListRow'
import { Logo } from '../../components/Logo'
import { reportError } from '../../components/reportError'
import { Screen } from '../../components/Screen'
import { Section } from '../../components/Section'
import { Text } from '../../components/Text'
import { useVaultNavigation } from '../../navigation/vaultNavigation'
import { useServices } from '../../stores/scopes'
import { spacing } from '../../theme'
import { getPrivacyPolicyUrl } from './privacyPolicy'

export function AboutScreen() {
  const { t } = useLingui()
  const navigation = useVaultNavigation()
  const { deviceInfo, links } = useServices()
  const { appVersion } = deviceInfo

  return (
    <Screen title={t`About Sixfold`} onBack={navigation.goBack}>
      <View style={styles.identity}>
        <Logo size={72} />
        <Text variant="heading">Sixfold</Text>
        <Text color="textMuted">{t`Version ${appVersion}`}</Text>
      </View>
      <Section
        label={t`How your vault is protected`}
        footnote={t`Sixfold shows no ads and does no tracking.`}
      >
        <ListRow
          icon="lock-outline"
          title={t`Every item`}
          value="AES-256-GCM"
        />
        <ListRow
          icon="key-outline"
          title={t`Master password`}
          value="PBKDF2-SHA256"
        />
        <ListRow icon="file-lock-outline" title={t`Backups`} value="Argon2id" />
      </Section>
      <Section>
        <ListRow
          icon="shield-account-outline"
          title={t`Privacy policy`}
          onPress={() =>
            void links
              .openUrl(getPrivacyPolicyUrl(deviceInfo))
              .catch(reportError)
          }
        />
        <ListRow
          icon="scale-balance"
          title={t`Open-source licences`}
          onPress={() => navigation.navigate('Licences')}
        />
      </Section>
    </Screen>
  )
}

const styles = StyleSheet.create({
  identity: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.lg
  }
})
