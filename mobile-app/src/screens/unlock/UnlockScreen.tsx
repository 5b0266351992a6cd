import { useLingui } from '@lingui/react/macro'
import { StyleSheet, View } from 'react-native'
import { Button } from '../../components/Button'
import { Screen } from '../../components/Screen'
import { useAccessNavigation } from '../../navigation/accessNavigation'
import { useLockPhase } from '../../stores/lockStore'
import { UnlockPanel } from './UnlockPanel'

export function UnlockScreen() {
  const { t } = useLingui()
  const navigation = useAccessNavigation()
  const phase = useLockPhase()
  if (phase.name !== 'locked') return null

  const openRecovery = () => navigation.navigate('Recovery')
  return (
    <Screen>
      <View style={styles.topSpace} />
      <UnlockPanel
        methods={phase.methods}
        isLockedByUser={phase.isLockedByUser}
        onRecover={openRecovery}
      />
      <View style={styles.bottomSpace} />
      <Button
        variant="text"
        isCompact
        label={
          phase.methods.hasPassword ? t`Forgot password?` : t`Can’t unlock?`
        }
        onPress={openRecovery}
      />
    </Screen>
  )
}

const styles = StyleSheet.create({
  topSpace: { flexGrow: 1 },
  bottomSpace: { flexGrow: 2 }
})
