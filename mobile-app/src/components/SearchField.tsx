import { useLingui } from '@lingui/react/macro'
import { useState } from 'react'
import { TextInput, View } from 'react-native'
import { createThemedStyles, fonts, radii, sizes, spacing } from '../theme'
import { ALLOW_FONT_SCALING, MAX_FONT_SCALE } from './fontScaling'
import { typography, useTheme } from '../theme'
import { Icon } from './Icon'
import { IconButton } from './IconButton'

interface SearchFieldProps {
  /** The placeholder, and what a screen reader announces. */
  label: string
  value: string
  onChangeText: (text: string) => void
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps) {
  const { t } = useLingui()
  const styles = useStyles()
  const { colors, scheme } = useTheme()
  const [isFocused, setIsFocused] = useState(false)
  return (
    <View style={[styles.box, isFocused && styles.focused]}>
      <Icon name="magnify" />
      <TextInput
        allowFontScaling={ALLOW_FONT_SCALING}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        enterKeyHint="search"
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.primary}
        style={styles.input}
      />
      {value !== '' && (
        <View style={styles.clearButton}>
          <IconButton
            icon="close-circle"
            iconSize={18}
            label={t`Clear search`}
            onPress={() => onChangeText('')}
          />
        </View>
      )}
    </View>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: spacing.md,
    borderWidth: 1,
    borderRadius: radii.control,
    borderColor: colors.border,
    backgroundColor: colors.surface
  },
  focused: { borderColor: colors.primary },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    marginVertical: -1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
    color: colors.text,
    textAlign: 'start',
    outlineStyle: 'solid',
    outlineWidth: 0
  },
  clearButton: { marginVertical: -1 }
}))
