import { useLingui } from '@lingui/react/macro'
import type { ComponentType } from 'react'
import { Button } from '../../components/Button'
import { EmptyState } from '../../components/EmptyState'
import { Screen } from '../../components/Screen'
import { useVaultNavigation } from '../../navigation/vaultNavigation'
import { useIsTravelModeOn } from './useTravelMode'

/** Wraps a route's screen, so that no path to it gets past the block. */
export function blockInTravelMode(BlockedScreen: ComponentType): ComponentType {
  return function TravelGuard() {
    return useIsTravelModeOn() ? <TravelBlockScreen /> : <BlockedScreen />
  }
}

export function TravelBlockScreen() {
  const { t } = useLingui()
  const navigation = useVaultNavigation()
  return (
    <Screen onBack={navigation.goBack}>
      <EmptyState
        icon="airplane"
        title={t`Not while you’re travelling`}
        message={t`This phone holds only part of your vault right now. Turn off travel mode to use this again.`}
      >
        <Button
          variant="secondary"
          label={t`Open travel mode`}
          onPress={() => navigation.replace('TravelMode')}
        />
      </EmptyState>
    </Screen>
  )
}
