import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { spacing } from '../theme'
import { Text } from './Text'

interface PageIntroProps {
  /** A Logo or an IconTile. */
  picture?: ReactNode
  title: string
  message: string
}

/** The large heading and explanation that open a step of a flow. */
export function PageIntro({ picture, title, message }: PageIntroProps) {
  return (
    <View style={styles.intro}>
      {picture ? <View style={styles.picture}>{picture}</View> : null}
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text variant="bodyLarge" color="textMuted">
        {message}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  intro: {
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingBottom: spacing.sm
  },
  picture: { alignSelf: 'flex-start', paddingBottom: spacing.sm }
})
