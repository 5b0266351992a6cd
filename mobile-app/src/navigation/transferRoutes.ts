import type { RouteComponents } from './routeComponents'

export type TransferRouteParams = {}

export const transferRoutes: RouteComponents<TransferRouteParams> = {}
