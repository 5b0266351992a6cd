import { StyleSheet, View } from 'react-native'
import { spacing } from '../theme'
import { Icon } from './Icon'
import { Text } from './Text'
import { useAnnouncement } from './useAnnouncement'

export function FieldError({ message }: { message: string }) {
  useAnnouncement(message)

  return (
    <View style={styles.row}>
      <Icon name="alert-circle-outline" size={17} color="danger" />
      <Text role="alert" variant="caption" color="danger" style={styles.text}>
        {message}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6, paddingHorizontal: spacing.xs },
  text: { flex: 1 }
})
