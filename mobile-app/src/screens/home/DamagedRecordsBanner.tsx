import { plural } from '@lingui/core/macro'
import { useLingui } from '@lingui/react/macro'
import { StyleSheet, View } from 'react-native'
import { Banner } from '../../components/Banner'
import { useSessionValue } from '../../stores/vaultHooks'
import { spacing } from '../../theme'

export function DamagedRecordsBanner() {
  const { t } = useLingui()
  const count = useSessionValue((session) => session.getDamagedRecordCount())
  if (count === 0) return null
  return (
    <View style={styles.banner}>
      <Banner
        tone="warning"
        title={plural(count, {
          one: '# item can’t be opened',
          other: '# items can’t be opened'
        })}
        message={t`Part of the data on this phone is damaged. Everything else is safe, and restoring a backup repairs it.`}
      />
    </View>
  )
}

const styles = StyleSheet.create({ banner: { marginBottom: spacing.sm } })
