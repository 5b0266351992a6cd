import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { spacing } from '../theme'
import { Card } from './Card'
import { Text } from './Text'

interface SectionProps {
  label?: string
  footnote?: string
  /** Rows. */
  children: ReactNode
}

export function Section({ label, footnote, children }: SectionProps) {
  return (
    <View style={styles.section}>
      {label ? <GroupLabel>{label}</GroupLabel> : null}
      <Card>{children}</Card>
      {footnote ? (
        <Text variant="caption" color="textMuted" style={styles.inset}>
          {footnote}
        </Text>
      ) : null}
    </View>
  )
}

export function GroupLabel({ children }: { children: ReactNode }) {
  return (
    <Text
      role="heading"
      variant="groupLabel"
      color="textMuted"
      style={[styles.inset, styles.label]}
    >
      {children}
    </Text>
  )
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  inset: { paddingHorizontal: spacing.xs },
  label: { paddingTop: spacing.xs }
})
