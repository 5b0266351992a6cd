import type { RouteComponents } from './routeComponents'

export type PremiumRouteParams = {}

export const premiumRoutes: RouteComponents<PremiumRouteParams> = {}
