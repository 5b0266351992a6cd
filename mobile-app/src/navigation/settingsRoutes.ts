import { AboutScreen } from '../screens/settings/AboutScreen'
import { LicencesScreen } from '../screens/settings/LicencesScreen'
import { MasterPasswordScreen } from '../screens/settings/MasterPasswordScreen'
import { SecuritySettingsScreen } from '../screens/settings/SecuritySettingsScreen'
import { SettingsScreen } from '../screens/settings/SettingsScreen'
import type { RouteComponents } from './routeComponents'

export type SettingsRouteParams = {
  Settings: undefined
  SecuritySettings: undefined
  MasterPassword: undefined
  About: undefined
  Licences: undefined
}

export const settingsRoutes: RouteComponents<SettingsRouteParams> = {
  Settings: SettingsScreen,
  SecuritySettings: SecuritySettingsScreen,
  MasterPassword: MasterPasswordScreen,
  About: AboutScreen,
  Licences: LicencesScreen
}
