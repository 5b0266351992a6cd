import { useState, type ComponentRef, type ReactNode, type Ref } from 'react'
import { TextInput, View, type TextInputProps } from 'react-native'
import { createThemedStyles, fonts, radii, sizes, spacing } from '../theme'
import { ALLOW_FONT_SCALING, MAX_FONT_SCALE } from './fontScaling'
import { typography, useTheme } from '../theme'
import { FieldError } from './FieldError'
import { Text } from './Text'

export type TextFieldRef = ComponentRef<typeof TextInput>

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string
  error?: string
  /** Shown under the field while there is no error. */
  hint?: string
  /** An IconButton or an ItemIcon, inside the field. */
  trailing?: ReactNode
  isMonospace?: boolean
  /** The height of a multiline field before it grows. */
  minHeight?: number
  ref?: Ref<TextFieldRef>
}

/** Autocorrect and system autofill are off by default, because the keyboard would learn vault content. */
export function TextField({
  label,
  error,
  hint,
  trailing,
  isMonospace = false,
  minHeight = 112,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles()
  const { colors, scheme } = useTheme()
  const [isFocused, setIsFocused] = useState(false)

  return (
    <View style={styles.field}>
      <Text aria-hidden variant="label" style={styles.inset}>
        {label}
      </Text>
      <View style={styles.box}>
        <View
          style={[
            styles.outline,
            isFocused && styles.focusedOutline,
            Boolean(error) && styles.errorOutline
          ]}
        />
        <TextInput
          allowFontScaling={ALLOW_FONT_SCALING}
          aria-label={label}
          accessibilityHint={error ?? hint}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          importantForAutofill="no"
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.primary}
          onFocus={(event) => {
            setIsFocused(true)
            onFocus?.(event)
          }}
          onBlur={(event) => {
            setIsFocused(false)
            onBlur?.(event)
          }}
          style={[
            styles.input,
            isMonospace && styles.monospace,
            inputProps.multiline && [styles.multiline, { minHeight }]
          ]}
          {...inputProps}
        />
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? (
        <Text variant="caption" color="textMuted" style={styles.inset}>
          {hint}
        </Text>
      ) : null}
    </View>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: spacing.sm },
  inset: { paddingHorizontal: spacing.xs },
  box: { flexDirection: 'row', alignItems: 'center' },
  // A separate layer, so that a thicker border does not move the text.
  outline: {
    position: 'absolute',
    inset: 0,
    borderWidth: 1,
    borderRadius: radii.control,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface
  },
  focusedOutline: { borderWidth: 2, borderColor: colors.primary },
  errorOutline: { borderWidth: 2, borderColor: colors.danger },
  input: {
    position: 'relative',
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    fontFamily: fonts.regular,
    fontSize: typography.bodyLarge.fontSize,
    color: colors.text,
    textAlign: 'start',
    outlineStyle: 'solid',
    outlineWidth: 0
  },
  monospace: {
    fontFamily: fonts.mono,
    fontVariant: typography.mono.fontVariant,
    writingDirection: 'ltr'
  },
  multiline: {
    paddingVertical: 14,
    lineHeight: typography.bodyLarge.lineHeight,
    textAlignVertical: 'top'
  },
  trailing: {
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    justifyContent: 'center',
    marginStart: -spacing.md,
    marginEnd: spacing.xs
  }
}))
