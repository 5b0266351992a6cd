import type { RouteComponents } from './routeComponents'

export type AutofillRouteParams = {}

export const autofillRoutes: RouteComponents<AutofillRouteParams> = {}
