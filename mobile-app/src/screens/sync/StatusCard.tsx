import { StyleSheet, View } from 'react-native'
import { Card } from '../../components/Card'
import { IconTile } from '../../components/IconTile'
import { Text } from '../../components/Text'
import { useChangeAnnouncement } from '../../components/useAnnouncement'
import { useSyncActivity, useSyncStatus } from '../../stores/syncStore'
import { spacing } from '../../theme'
import { describeSyncStatus } from './describeSyncStatus'
import { StatusAction } from './StatusAction'

export function StatusCard() {
  const { problem } = useSyncActivity()
  const { icon, tone, title, message } = describeSyncStatus(
    useSyncStatus(),
    problem
  )
  useChangeAnnouncement(title)
  return (
    <Card isPadded style={styles.card}>
      <View style={styles.summary}>
        <IconTile icon={icon} tone={tone} size={56} />
        <Text role="heading" variant="header" isCentered style={styles.title}>
          {title}
        </Text>
        <Text color="textMuted" isCentered>
          {message}
        </Text>
      </View>
      <StatusAction />
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: 20, paddingTop: spacing.xl },
  summary: { alignItems: 'center', gap: spacing.xs },
  title: { paddingTop: spacing.sm }
})
