import { useLingui } from '@lingui/react/macro'
import { useState } from 'react'
import { Platform } from 'react-native'
import { IconButton } from './IconButton'
import { TextField, type TextFieldProps } from './TextField'

/** Android keyboards learn from any other visible text, and iOS would replace its quotes and dashes with typographic ones. */
const REVEALED_KEYBOARD_TYPE =
  Platform.OS === 'android' ? 'visible-password' : 'ascii-capable'

export interface SecretFieldProps extends TextFieldProps {
  isInitiallyRevealed?: boolean
  /** Guards a stored secret: the text is revealed only when this resolves to true. */
  confirmReveal?: () => Promise<boolean>
}

export function SecretField({
  isInitiallyRevealed = false,
  confirmReveal,
  trailing,
  ...props
}: SecretFieldProps) {
  const { t } = useLingui()
  const [isRevealed, setIsRevealed] = useState(isInitiallyRevealed)
  const { label } = props

  async function toggleReveal() {
    if (!isRevealed && confirmReveal && !(await confirmReveal())) return
    setIsRevealed(!isRevealed)
  }

  return (
    <TextField
      isMonospace={Boolean(props.value)}
      secureTextEntry={!isRevealed}
      keyboardType={isRevealed ? REVEALED_KEYBOARD_TYPE : 'default'}
      smartInsertDelete={false}
      trailing={
        <>
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={isRevealed ? t`Hide ${label}` : t`Show ${label}`}
            onPress={toggleReveal}
          />
          {trailing}
        </>
      }
      {...props}
    />
  )
}
