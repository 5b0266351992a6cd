import { t } from '@lingui/core/macro'
import { splitCode } from '@sixfold/vault-core/otp/formatCode'
import { Fragment } from 'react'
import { Text as NativeText } from 'react-native'
import { typography, type ColorName } from '../../theme'
import { Text } from '../Text'

/** Unlike a plain space, it keeps the groups on one line and in order in a right-to-left layout. */
const NO_BREAK_SPACE = '\u00a0'

/** Separates the characters, so that a screen reader does not read the code as a number. */
export function getSpokenCode(code: string | null): string {
  return code === null ? t`Hidden` : code.split('').join(' ')
}

interface CodeTextProps {
  /** Null shows `length` dots. */
  code: string | null
  length: number
  color?: ColorName
  fontSize?: number
}

export function CodeText({
  code,
  length,
  color = 'primary',
  fontSize = typography.code.fontSize
}: CodeTextProps) {
  const groups = splitCode(code ?? '•'.repeat(length))
  return (
    <Text
      variant="code"
      color={color}
      aria-label={getSpokenCode(code)}
      style={{ fontSize, lineHeight: Math.round(fontSize * 1.24) }}
    >
      {groups.map((group, index) => (
        <Fragment key={index}>
          {index > 0 && (
            <NativeText style={{ letterSpacing: -0.28 * fontSize }}>
              {NO_BREAK_SPACE}
            </NativeText>
          )}
          {group}
        </Fragment>
      ))}
    </Text>
  )
}
