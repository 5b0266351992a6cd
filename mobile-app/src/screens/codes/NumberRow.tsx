import { useController } from 'react-hook-form'
import { TextInput, View } from 'react-native'
import { FieldError } from '../../components/FieldError'
import { Text } from '../../components/Text'
import {
  createThemedStyles,
  fonts,
  radii,
  sizes,
  spacing,
  typography,
  useTheme
} from '../../theme'
import { formatOtpFormError } from './formatOtpFormError'
import type { OtpForm } from './useOtpForm'

interface NumberRowProps {
  control: OtpForm['control']
  name: 'period' | 'counter'
  label: string
}

/** A row of a card with a short numeric field at its end. */
export function NumberRow({ control, name, label }: NumberRowProps) {
  const styles = useStyles()
  const { colors, scheme } = useTheme()
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error }
  } = useController({ control, name })
  const errorMessage = error?.message && formatOtpFormError(error.message)

  return (
    <View style={styles.cell}>
      <View style={styles.row}>
        <Text aria-hidden style={styles.label}>
          {label}
        </Text>
        <TextInput
          ref={ref}
          aria-label={label}
          accessibilityHint={errorMessage}
          value={value}
          onChangeText={onChange}
          onBlur={onBlur}
          keyboardType="number-pad"
          returnKeyType="done"
          selectTextOnFocus
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={2}
          cursorColor={colors.primary}
          style={[styles.input, error && styles.invalidInput]}
        />
      </View>
      {errorMessage ? <FieldError message={errorMessage} /> : null}
    </View>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  cell: { gap: spacing.xs, paddingHorizontal: 14, paddingVertical: 6 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
  input: {
    width: 104,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.tile,
    borderColor: colors.inputBorder,
    fontFamily: fonts.regular,
    fontSize: typography.bodyLarge.fontSize,
    color: colors.text,
    textAlign: 'center'
  },
  invalidInput: { borderWidth: 2, borderColor: colors.danger }
}))
