import type { RouteComponents } from './routeComponents'

export type DuressRouteParams = {}

export const duressRoutes: RouteComponents<DuressRouteParams> = {}
