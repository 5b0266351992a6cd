import { useVaultNavigation } from '../../navigation/vaultNavigation'
import { Paywall } from './Paywall'

export function PaywallScreen() {
  return <Paywall onClose={useVaultNavigation().goBack} />
}
