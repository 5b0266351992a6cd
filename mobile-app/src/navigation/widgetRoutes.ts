import type { RouteComponents } from './routeComponents'

export type WidgetRouteParams = {}

export const widgetRoutes: RouteComponents<WidgetRouteParams> = {}
