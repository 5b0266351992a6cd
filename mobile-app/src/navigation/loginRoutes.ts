import type { RouteComponents } from './routeComponents'

export type LoginRouteParams = {}

export const loginRoutes: RouteComponents<LoginRouteParams> = {}
