import { useLingui } from '@lingui/react/macro'
import { StyleSheet, View } from 'react-native'
import { IconButton } from '../../components/IconButton'
import { Text } from '../../components/Text'
import { useVaultNavigation } from '../../navigation/vaultNavigation'
import { useAppStore } from '../../stores/defineStore'
import { getLockStore } from '../../stores/lockStore'
import { sizes, spacing } from '../../theme'

export function TabHeader({ title }: { title: string }) {
  const { t } = useLingui()
  const navigation = useVaultNavigation()
  const lock = useAppStore(getLockStore, (state) => state.lock)
  return (
    <View style={styles.header}>
      <Text
        role="heading"
        variant="title"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.title}
      >
        {title}
      </Text>
      <IconButton
        icon="shield-check-outline"
        label={t`Security centre`}
        onPress={() => navigation.navigate('SecurityCentre')}
      />
      <IconButton
        icon="lock-outline"
        label={t`Lock`}
        onPress={() => lock('user')}
      />
      <IconButton
        icon="cog-outline"
        label={t`Settings`}
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: spacing.sm
  },
  title: { flex: 1, paddingStart: spacing.xs }
})
