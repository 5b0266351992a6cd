import { useLingui } from '@lingui/react/macro'
import Slider from '@react-native-community/slider'
import type { IntegerRange } from '@sixfold/vault-core/passwords/generatorOptions'
import { StyleSheet, View } from 'react-native'
import { IconButton } from '../../components/IconButton'
import { Text } from '../../components/Text'
import { sizes, spacing, useTheme } from '../../theme'

interface SliderRowProps {
  label: string
  range: IntegerRange
  value: number
  onChange: (value: number) => void
}

/** The buttons reach an exact value, which a thumb cannot on a long range. */
export function SliderRow({ label, range, value, onChange }: SliderRowProps) {
  const { t } = useLingui()
  const { colors } = useTheme()
  return (
    <View style={styles.row}>
      <View style={styles.header}>
        <Text style={styles.label}>{label}</Text>
        <IconButton
          icon="minus"
          iconSize={20}
          label={t`Decrease ${label}`}
          isDisabled={value <= range.min}
          onPress={() => onChange(value - 1)}
        />
        <Text variant="bodyStrong" isCentered style={styles.value}>
          {value}
        </Text>
        <IconButton
          icon="plus"
          iconSize={20}
          label={t`Increase ${label}`}
          isDisabled={value >= range.max}
          onPress={() => onChange(value + 1)}
        />
      </View>
      <Slider
        aria-label={label}
        aria-valuemin={range.min}
        aria-valuemax={range.max}
        aria-valuenow={value}
        minimumValue={range.min}
        maximumValue={range.max}
        step={1}
        tapToSeek
        value={value}
        onValueChange={(newValue) => {
          if (Math.round(newValue) !== value) onChange(Math.round(newValue))
        }}
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.border}
        thumbTintColor={colors.primary}
        style={styles.slider}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 14, paddingVertical: spacing.xs },
  header: { flexDirection: 'row', alignItems: 'center', marginEnd: -10 },
  label: { flex: 1 },
  value: { minWidth: 30, fontVariant: ['tabular-nums'] },
  slider: { height: sizes.touchTarget }
})
