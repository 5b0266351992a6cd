import { useLingui } from '@lingui/react/macro'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { spacing } from '../theme'
import { Text } from './Text'

interface DetailRowProps {
  label: string
  value?: string
  /** Custom content in place of `value`. */
  children?: ReactNode
  isMonospace?: boolean
  /** Shows a fixed number of dots. `value` is not rendered. */
  isMasked?: boolean
  /** IconButtons. */
  actions?: ReactNode
}

export function DetailRow({
  label,
  value,
  children,
  isMonospace = false,
  isMasked = false,
  actions
}: DetailRowProps) {
  const { t } = useLingui()
  return (
    <View style={styles.row}>
      <View accessible style={styles.text}>
        <Text variant="caption" color="textMuted">
          {label}
        </Text>
        {isMasked ? (
          <Text
            variant="mono"
            aria-label={t`Hidden`}
            numberOfLines={1}
            ellipsizeMode="clip"
          >
            ••••••••••••
          </Text>
        ) : (
          (children ?? (
            <Text variant={isMonospace ? 'mono' : 'bodyLarge'}>{value}</Text>
          ))
        )}
      </View>
      {actions ? <View style={styles.actions}>{actions}</View> : null}
    </View>
  )
}

const styles = StyleSheet.create({
  row: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: 10
  },
  text: { flex: 1, gap: 2 },
  actions: { flexDirection: 'row', alignItems: 'center', marginEnd: -10 }
})
