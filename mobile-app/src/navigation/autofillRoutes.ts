import { AutofillSettingsScreen } from '../screens/autofill/AutofillSettingsScreen'
import { PasskeyDetailScreen } from '../screens/passkeys/PasskeyDetailScreen'
import type { RouteComponents } from './routeComponents'

export type AutofillRouteParams = {
  AutofillSettings: undefined
  PasskeyDetail: { id: string }
}

export const autofillRoutes: RouteComponents<AutofillRouteParams> = {
  AutofillSettings: AutofillSettingsScreen,
  PasskeyDetail: PasskeyDetailScreen
}
