import {
  useNavigation,
  useRoute,
  type RouteProp
} from '@react-navigation/native'
import type { NativeStackNavigationProp } from '@react-navigation/native-stack'

/** The routes that exist while no vault is open. */
export type AccessRouteParams = {
  Welcome: undefined
  ExistingVault: undefined
  RestoreFirstVault: undefined
  RestoreFromSync: undefined
  ChooseProtection: undefined
  CreatePassword: { usesBiometrics: boolean }
  Unlock: undefined
  Recovery: undefined
}

export function useAccessNavigation(): NativeStackNavigationProp<AccessRouteParams> {
  return useNavigation<NativeStackNavigationProp<AccessRouteParams>>()
}

export function useAccessRouteParams<
  Name extends keyof AccessRouteParams
>(): AccessRouteParams[Name] {
  return useRoute<RouteProp<AccessRouteParams, Name>>()
    .params as AccessRouteParams[Name]
}
