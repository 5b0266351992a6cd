import { useLingui } from '@lingui/react/macro'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { spacing } from '../theme'
import { Button } from './Button'
import { Sheet } from './Sheet'

interface ConfirmSheetProps {
  isOpen: boolean
  title: string
  message: string
  confirmLabel: string
  cancelLabel?: string
  isDanger?: boolean
  isLoading?: boolean
  /** The caller closes the sheet. */
  onConfirm: () => void
  onClose: () => void
  /** Shown above the buttons. */
  children?: ReactNode
}

export function ConfirmSheet({
  confirmLabel,
  cancelLabel,
  isDanger = false,
  isLoading = false,
  onConfirm,
  children,
  ...sheet
}: ConfirmSheetProps) {
  const { t } = useLingui()
  return (
    <Sheet {...sheet}>
      {children}
      <View style={styles.buttons}>
        <Button
          variant={isDanger ? 'danger' : 'primary'}
          label={confirmLabel}
          isLoading={isLoading}
          onPress={onConfirm}
        />
        <Button
          variant="secondary"
          label={cancelLabel ?? t`Cancel`}
          onPress={sheet.onClose}
        />
      </View>
    </Sheet>
  )
}

const styles = StyleSheet.create({ buttons: { gap: spacing.sm } })
