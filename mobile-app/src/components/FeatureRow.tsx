import { StyleSheet, View } from 'react-native'
import { spacing, type Tone } from '../theme'
import type { IconName } from './Icon'
import { IconTile } from './IconTile'
import { Text } from './Text'

interface FeatureRowProps {
  icon: IconName
  title: string
  text: string
  tone?: Tone
}

export function FeatureRow({ icon, title, text, tone }: FeatureRowProps) {
  return (
    <View accessible style={styles.row}>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.text}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption" color="textMuted">
          {text}
        </Text>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    padding: spacing.xs
  },
  text: { flex: 1, gap: 1 }
})
