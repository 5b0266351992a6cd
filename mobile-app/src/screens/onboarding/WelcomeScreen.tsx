import { useLingui } from '@lingui/react/macro'
import { StyleSheet, View } from 'react-native'
import { Button } from '../../components/Button'
import { FeatureRow } from '../../components/FeatureRow'
import { Logo } from '../../components/Logo'
import { Screen } from '../../components/Screen'
import { Text } from '../../components/Text'
import { useAccessNavigation } from '../../navigation/accessNavigation'
import { usePendingContent } from '../../stores/pendingContent'
import { spacing } from '../../theme'

export function WelcomeScreen() {
  const { t } = useLingui()
  const navigation = useAccessNavigation()
  const pendingContent = usePendingContent()

  function startEmptyVault() {
    pendingContent.set({})
    navigation.navigate('ChooseProtection')
  }

  return (
    <Screen
      footer={
        <>
          <Button label={t`Create my vault`} onPress={startEmptyVault} />
          <Button
            variant="text"
            label={t`I already have a vault`}
            onPress={() => navigation.navigate('ExistingVault')}
          />
        </>
      }
    >
      <View style={styles.topSpace} />
      <View style={styles.intro}>
        <Logo size={84} />
        <Text role="heading" variant="display" style={styles.title}>
          {t`Every sign-in,\nin one vault.`}
        </Text>
        <Text variant="bodyLarge" color="textMuted">
          {t`Sixfold keeps your codes, passwords and passkeys encrypted on this phone.`}
        </Text>
      </View>
      <FeatureRow
        icon="wifi-off"
        title={t`Works offline`}
        text={t`No account needed, ever, for your codes.`}
      />
      <FeatureRow
        icon="key-outline"
        title={t`Only you hold the key`}
        text={t`Nothing leaves this phone unencrypted.`}
      />
      <FeatureRow
        icon="eye-off-outline"
        title={t`No ads, no tracking`}
        text={t`2FA codes are free and unlimited.`}
      />
      <View style={styles.bottomSpace} />
    </Screen>
  )
}

const styles = StyleSheet.create({
  topSpace: { flexGrow: 1 },
  intro: {
    gap: spacing.md,
    paddingHorizontal: spacing.xs,
    paddingBottom: spacing.lg
  },
  title: { marginTop: spacing.md },
  bottomSpace: { flexGrow: 3 }
})
