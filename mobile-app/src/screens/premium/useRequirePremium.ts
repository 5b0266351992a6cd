import { useVaultNavigation } from '../../navigation/vaultNavigation'
import { isPremium } from '../../stores/premiumStore'
import { useAppScope } from '../../stores/scopes'

/** The gate of every premium action. The function returns true with premium, and otherwise opens the paywall. */
export function useRequirePremium(): () => boolean {
  const app = useAppScope()
  const navigation = useVaultNavigation()
  return () => {
    if (isPremium(app)) return true
    navigation.navigate('Paywall')
    return false
  }
}
