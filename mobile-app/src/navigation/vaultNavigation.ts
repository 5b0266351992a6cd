import {
  useNavigation,
  useRoute,
  type RouteProp
} from '@react-navigation/native'
import type { NativeStackNavigationProp } from '@react-navigation/native-stack'
import type { AutofillRouteParams } from './autofillRoutes'
import type { CodeRouteParams } from './codeRoutes'
import type { DuressRouteParams } from './duressRoutes'
import type { LoginRouteParams } from './loginRoutes'
import type { NoteRouteParams } from './noteRoutes'
import type { PremiumRouteParams } from './premiumRoutes'
import type { SettingsRouteParams } from './settingsRoutes'
import type { SyncRouteParams } from './syncRoutes'
import type { TransferRouteParams } from './transferRoutes'
import type { WidgetRouteParams } from './widgetRoutes'

/** Parameters are ids and options, never decrypted items. */
export type VaultRouteParams = AutofillRouteParams &
  CodeRouteParams &
  DuressRouteParams &
  LoginRouteParams &
  NoteRouteParams &
  PremiumRouteParams &
  SyncRouteParams &
  SettingsRouteParams &
  TransferRouteParams &
  WidgetRouteParams

export type VaultNavigation = NativeStackNavigationProp<VaultRouteParams>

export function useVaultNavigation(): VaultNavigation {
  return useNavigation<VaultNavigation>()
}

export function useRouteParams<
  Name extends keyof VaultRouteParams
>(): VaultRouteParams[Name] {
  return useRoute<RouteProp<VaultRouteParams, Name>>()
    .params as VaultRouteParams[Name]
}
