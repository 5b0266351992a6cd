import type { RouteComponents } from './routeComponents'

export type SyncRouteParams = {}

export const syncRoutes: RouteComponents<SyncRouteParams> = {}
