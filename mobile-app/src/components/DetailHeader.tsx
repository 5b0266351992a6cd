import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { spacing } from '../theme'
import { Text } from './Text'

interface DetailHeaderProps {
  /** An ItemIcon of size 56. */
  icon: ReactNode
  title: string
  subtitle?: string
}

export function DetailHeader({ icon, title, subtitle }: DetailHeaderProps) {
  return (
    <View style={styles.header}>
      {icon}
      <View style={styles.text}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        {subtitle ? <Text color="textMuted">{subtitle}</Text> : null}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: spacing.xs
  },
  text: { flex: 1, gap: 2 }
})
