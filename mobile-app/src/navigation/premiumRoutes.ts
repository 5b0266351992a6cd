import { PaywallScreen } from '../screens/premium/PaywallScreen'
import { SubscriptionScreen } from '../screens/premium/SubscriptionScreen'
import type { RouteComponents } from './routeComponents'

export type PremiumRouteParams = {
  Paywall: undefined
  Subscription: undefined
}

export const premiumRoutes: RouteComponents<PremiumRouteParams> = {
  Paywall: PaywallScreen,
  Subscription: SubscriptionScreen
}
