import { PaywallScreen } from '../screens/premium/PaywallScreen'
import type { RouteComponents } from './routeComponents'

export type PremiumRouteParams = {
  Paywall: undefined
}

export const premiumRoutes: RouteComponents<PremiumRouteParams> = {
  Paywall: PaywallScreen
}
