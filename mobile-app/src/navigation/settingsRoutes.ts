import type { RouteComponents } from './routeComponents'

export type SettingsRouteParams = {}

export const settingsRoutes: RouteComponents<SettingsRouteParams> = {}
