import type {
  WatchState,
  WidgetHost
} from '@sixfold/vault-core/widgets/widgetHost'
import { PermissionsAndroid, Platform } from 'react-native'
import NativeWidgets from '../../specs/NativeWidgets'

const NOTIFICATION_PERMISSION_API_LEVEL = 33

export const widgetsAdapter: WidgetHost = {
  publish: (payload) => NativeWidgets.publish(payload),
  withdraw: () => NativeWidgets.withdraw(),
  getWatchState: () => NativeWidgets.getWatchState() as Promise<WatchState>,

  async requestLiveActivityPermission() {
    if (
      Platform.OS === 'android' &&
      Platform.Version >= NOTIFICATION_PERMISSION_API_LEVEL
    )
      await PermissionsAndroid.request('android.permission.POST_NOTIFICATIONS')
    return NativeWidgets.isLiveActivityAllowed()
  },

  startLiveActivity: ({ issuer, code, nextCode, expiresAt, period }) =>
    NativeWidgets.startLiveActivity(issuer, code, nextCode, expiresAt, period),
  endLiveActivity: () => NativeWidgets.endLiveActivity()
}
