import { useEffect } from 'react'
import { AccessibilityInfo, StyleSheet, View } from 'react-native'
import { spacing } from '../theme'
import { Icon } from './Icon'
import { Text } from './Text'

export function FieldError({ message }: { message: string }) {
  // The alert role alone is not announced on a phone.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message)
  }, [message])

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
