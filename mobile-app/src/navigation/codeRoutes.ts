import type { RouteComponents } from './routeComponents'

export type CodeRouteParams = {}

export const codeRoutes: RouteComponents<CodeRouteParams> = {}
