import { ActivityIndicator, StyleSheet, View } from 'react-native'
import { spacing, useTheme } from '../theme'
import { Text } from './Text'

export function LoadingState({ message }: { message: string }) {
  const { colors } = useTheme()
  return (
    <View style={styles.container}>
      <ActivityIndicator
        aria-label={message}
        size="large"
        color={colors.primary}
      />
      <Text aria-hidden color="textMuted" isCentered>
        {message}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xxl
  }
})
