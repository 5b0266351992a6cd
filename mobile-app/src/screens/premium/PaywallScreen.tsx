import { useIsFocused } from '@react-navigation/native'
import { useEffect } from 'react'
import { useVaultNavigation } from '../../navigation/vaultNavigation'
import { useIsPremium } from '../../stores/premiumStore'
import { Paywall } from './Paywall'

export function PaywallScreen() {
  const navigation = useVaultNavigation()
  const isPremium = useIsPremium()
  const isFocused = useIsFocused()

  useEffect(() => {
    if (isPremium && isFocused) navigation.goBack()
  }, [isPremium, isFocused, navigation])

  return <Paywall onClose={navigation.goBack} />
}
