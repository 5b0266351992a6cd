import { useLingui } from '@lingui/react/macro'
import { useNavigation, usePreventRemove } from '@react-navigation/native'
import type { NavigationAction } from '@react-navigation/native'
import { useRef, useState, type ReactNode } from 'react'
import { ConfirmSheet } from './ConfirmSheet'

interface DiscardGuard {
  /** Render it anywhere in the screen. */
  discardSheet: ReactNode
  /** Call after a successful save, before navigating away. */
  allowLeaving: () => void
}

/** Asks before any navigation, swipe and Android's back button included, removes a screen that `hasChanges`. */
export function useDiscardGuard(hasChanges: boolean): DiscardGuard {
  const { t } = useLingui()
  const navigation = useNavigation()
  const isLeavingAllowed = useRef(false)
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null
  )

  usePreventRemove(hasChanges, ({ data }) => {
    if (isLeavingAllowed.current) navigation.dispatch(data.action)
    else setBlockedAction(data.action)
  })

  function discardChanges() {
    setBlockedAction(null)
    if (blockedAction) navigation.dispatch(blockedAction)
  }

  return {
    allowLeaving: () => {
      isLeavingAllowed.current = true
    },
    discardSheet: (
      <ConfirmSheet
        isOpen={blockedAction !== null}
        isDanger
        title={t`Discard your changes?`}
        message={t`What you entered here hasn’t been saved.`}
        confirmLabel={t`Discard`}
        cancelLabel={t`Keep editing`}
        onConfirm={discardChanges}
        onClose={() => setBlockedAction(null)}
      />
    )
  }
}
