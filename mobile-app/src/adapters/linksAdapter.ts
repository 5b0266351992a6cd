import { Linking } from 'react-native'
import type { Links } from '../services/links'

export const linksAdapter: Links = {
  getInitialUrl: async () => (await Linking.getInitialURL()) ?? null,
  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) =>
      listener(url)
    )
    return () => subscription.remove()
  },
  openUrl: (url) => Linking.openURL(url),
  openAppSettings: () => Linking.openSettings()
}
