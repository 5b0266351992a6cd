import { useLingui } from '@lingui/react/macro'
import { useState, type ReactNode } from 'react'
import { ConfirmSheet } from '../../components/ConfirmSheet'
import { useVaultNavigation } from '../../navigation/vaultNavigation'
import { useUnlockMethods } from '../../stores/vaultHooks'
import { useRequirePremium } from '../premium/useRequirePremium'

interface ProtectionGate {
  /** True with premium and a master password. Otherwise it opens the paywall or `gateSheet`. */
  passGate: () => boolean
  /** Render it anywhere in the screen. */
  gateSheet: ReactNode
}

/** The conditions that the decoy, travel mode and the location lock share. `passwordReason` is shown to the user. */
export function useProtectionGate(passwordReason: string): ProtectionGate {
  const { t } = useLingui()
  const navigation = useVaultNavigation()
  const requirePremium = useRequirePremium()
  const { hasPassword } = useUnlockMethods()
  const [isSheetOpen, setIsSheetOpen] = useState(false)

  function openPasswordSetup() {
    setIsSheetOpen(false)
    navigation.navigate('MasterPassword')
  }

  return {
    passGate() {
      if (!requirePremium()) return false
      setIsSheetOpen(!hasPassword)
      return hasPassword
    },
    gateSheet: (
      <ConfirmSheet
        isOpen={isSheetOpen}
        title={t`Set a master password first`}
        message={passwordReason}
        confirmLabel={t`Set a master password`}
        cancelLabel={t`Not now`}
        onConfirm={openPasswordSetup}
        onClose={() => setIsSheetOpen(false)}
      />
    )
  }
}
