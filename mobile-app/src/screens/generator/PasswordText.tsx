import { StyleSheet, Text as NativeText } from 'react-native'
import { Text } from '../../components/Text'
import { useTheme } from '../../theme'

const MAX_LARGE_TEXT_LENGTH = 48
const CHARACTER_RUN_PATTERN = /\d+|[a-z]+|[^a-z\d]+/gi
const ZERO_WIDTH_SPACE = '\u200b'

interface PasswordTextProps {
  password: string
  /** Fills each line. Otherwise a line ends between words. */
  canBreakAnywhere: boolean
}

/** Digits and symbols are coloured, so that 0 and O, or 1 and l, are told apart. */
export function PasswordText({
  password,
  canBreakAnywhere
}: PasswordTextProps) {
  const { colors } = useTheme()

  function getRunColor(run: string): string {
    if (/\d/.test(run)) return colors.primary
    return /[a-z]/i.test(run) ? colors.text : colors.warning
  }

  return (
    <Text
      variant="mono"
      aria-label={password}
      // Android's default strategy may add a hyphen or break early.
      textBreakStrategy="simple"
      style={password.length <= MAX_LARGE_TEXT_LENGTH && styles.large}
    >
      {password.match(CHARACTER_RUN_PATTERN)?.map((run, index) => (
        <NativeText key={index} style={{ color: getRunColor(run) }}>
          {canBreakAnywhere ? run.replace(/./g, `$&${ZERO_WIDTH_SPACE}`) : run}
        </NativeText>
      ))}
    </Text>
  )
}

const styles = StyleSheet.create({
  large: { fontSize: 21, lineHeight: 28 }
})
