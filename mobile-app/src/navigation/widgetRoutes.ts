import { WidgetsScreen } from '../screens/widgets/WidgetsScreen'
import type { RouteComponents } from './routeComponents'

export type WidgetRouteParams = {
  Widgets: undefined
}

export const widgetRoutes: RouteComponents<WidgetRouteParams> = {
  Widgets: WidgetsScreen
}
